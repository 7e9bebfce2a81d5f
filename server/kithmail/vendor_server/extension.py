from flask import Flask

from kithmail.authentication import register_store_provider
from kithmail.settings import Settings
from kithmail.vendor_server.accounts.commands import users_group
from kithmail.vendor_server.accounts.sessions import TOKEN_PREFIX
from kithmail.vendor_server.accounts.signing_keys import init_signing_keys
from kithmail.vendor_server.blob_storage import create_blob_storage
from kithmail.vendor_server.commands import finish_restore, reparse_messages, run_lmtp
from kithmail.vendor_server.provider import VendorStoreProvider
from kithmail.vendor_server.tasks import init_tasks


def init_vendor_server(app: Flask, settings: Settings) -> None:
    app.extensions["vendor_server_settings"] = settings
    if settings.blob_storage_url:
        app.extensions["blob_storage"] = create_blob_storage(settings.blob_storage_url)
    init_signing_keys(app, settings)
    init_tasks(app, settings)
    register_store_provider(app, TOKEN_PREFIX, VendorStoreProvider())
    for command in (users_group, run_lmtp, reparse_messages, finish_restore):
        app.cli.add_command(command)
