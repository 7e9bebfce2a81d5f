from flask import current_app

from kithmail.settings import VendorServerSettings


def get_settings() -> VendorServerSettings:
    settings: VendorServerSettings = current_app.extensions["vendor_server_settings"]
    return settings
