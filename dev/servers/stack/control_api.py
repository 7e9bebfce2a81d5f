"""The HTTP API through which tests prepare and observe a stack. It listens on loopback only."""

from typing import Any

from flask import Blueprint, Flask

from dev.servers.ports import LOOPBACK_HOST
from dev.servers.stack import control_mail
from dev.servers.stack.control_requests import NO_CONTENT, get_arguments, get_stack
from dev.servers.stack.running_stack import RunningStack
from kithmail.api.error_responses import register_error_handlers

blueprint = Blueprint("stack", __name__)


@blueprint.get("/")
def describe_servers() -> dict[str, Any]:
    return get_stack().describe_servers()


@blueprint.post("/imap-accounts")
def create_imap_account() -> dict[str, Any]:
    return get_stack().imap_accounts.create_account(**get_arguments())


@blueprint.post("/vendor-accounts")
def create_vendor_account() -> dict[str, Any]:
    return get_stack().vendor_accounts.create_account(**get_arguments())


@blueprint.post("/vendor-stand-ins")
def start_vendor_stand_in() -> dict[str, str]:
    """Start a stand-in for a new account, so that its faults affect no other test."""
    account = get_stack().vendor_accounts.create_account()
    return {**account, "serverUrl": get_stack().start_vendor_stand_in(account["email"])}


@blueprint.post("/dav-accounts")
def create_dav_account() -> dict[str, str]:
    return get_stack().create_dav_account(**get_arguments())


@blueprint.put("/dav-accounts/<username>/password")
def set_dav_password(username: str) -> tuple[str, int]:
    get_stack().dav.set_password(username, **get_arguments())
    return NO_CONTENT


@blueprint.get("/dav-accounts/<username>/collections/<collection>")
def list_dav_objects(username: str, collection: str) -> dict[str, str]:
    return get_stack().dav.list_objects(username, collection)


@blueprint.put("/dav-accounts/<username>/collections/<collection>/<name>")
def put_dav_object(username: str, collection: str, name: str) -> tuple[str, int]:
    get_stack().dav.put_object(username, collection, name, **get_arguments())
    return NO_CONTENT


@blueprint.delete("/dav-accounts/<username>/collections/<collection>/<name>")
def delete_dav_object(username: str, collection: str, name: str) -> tuple[str, int]:
    get_stack().dav.delete_object(username, collection, name)
    return NO_CONTENT


@blueprint.get("/image-requests")
def list_image_requests() -> list[str]:
    return get_stack().image_requests


@blueprint.get("/unsubscribe-requests")
def list_unsubscribe_requests() -> list[str]:
    return [unsubscribe_request.url for unsubscribe_request in get_stack().autoconfig.unsubscribe_requests]


@blueprint.get("/server-log")
def read_server_log() -> dict[str, str]:
    return {"text": get_stack().config.log_path.read_text()}


def create_control_app(stack: RunningStack) -> Flask:
    app = Flask(__name__, static_folder=None)
    # Refuses a web page whose own host name resolves to loopback.
    app.config["TRUSTED_HOSTS"] = [LOOPBACK_HOST, "localhost"]
    app.extensions["stack"] = stack
    app.register_blueprint(blueprint)
    app.register_blueprint(control_mail.blueprint)
    register_error_handlers(app)
    return app
