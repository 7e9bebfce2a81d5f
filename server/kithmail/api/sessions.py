from kithmail.api.blueprint import ApiBlueprint
from kithmail.api.schemas import derive_schema
from kithmail.authentication import get_bearer_token
from kithmail.rate_limits import limit_failed_logins
from kithmail.records.sessions import Session, VendorLogin
from kithmail.vendor_server.accounts import sessions
from kithmail.vendor_server.accounts.addresses import normalize_address

blueprint = ApiBlueprint("sessions", __name__, url_prefix="/session")


@blueprint.post("")
@blueprint.doc(security=[])
@blueprint.arguments(derive_schema(VendorLogin))
@blueprint.response(200, derive_schema(Session))
def create_session(login: VendorLogin) -> Session:
    """Exchange the password of a vendor server account for a session token."""
    with limit_failed_logins(f"vendor:{normalize_address(login.email)}"):
        return sessions.create_session(login)


@blueprint.post("/renewal")
@blueprint.response(200, derive_schema(Session))
def renew_session() -> Session:
    """Get a token that expires later. The old token stays valid until it expires."""
    return sessions.renew_session(get_bearer_token())


@blueprint.delete("")
@blueprint.response(204)
def delete_session() -> None:
    """Revoke every token of the session."""
    sessions.revoke_session(get_bearer_token())
