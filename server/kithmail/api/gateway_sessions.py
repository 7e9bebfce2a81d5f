from flask import current_app

from kithmail.api.blueprint import ApiBlueprint
from kithmail.api.schemas import derive_schema
from kithmail.rate_limits import FAILED_GATEWAY_SESSIONS_PER_CLIENT, limiter
from kithmail.records.gateway import GatewayLogin
from kithmail.records.sessions import Session

blueprint = ApiBlueprint("gateway_sessions", __name__)


@blueprint.post("/gateway/session")
@limiter.limit(
    str(FAILED_GATEWAY_SESSIONS_PER_CLIENT), deduct_when=lambda response: response.status_code >= 400
)
@blueprint.doc(security=[])
@blueprint.arguments(derive_schema(GatewayLogin))
@blueprint.response(200, derive_schema(Session))
def create_gateway_session(login: GatewayLogin) -> Session:
    """Test IMAP, SMTP or DAV credentials, and get a short-lived encrypted token that contains them."""
    session: Session = current_app.extensions["gateway"].create_session(login)
    return session
