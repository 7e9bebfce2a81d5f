from dataclasses import dataclass, field

from marshmallow import validate

from kithmail.api.blueprint import ApiBlueprint
from kithmail.api.schemas import derive_schema
from kithmail.authentication import open_mail_store
from kithmail.gateway.network import get_outbound_network
from kithmail.gateway.unsubscribe import send_unsubscribe_request
from kithmail.rate_limits import UNSUBSCRIPTIONS_PER_CLIENT, limiter
from kithmail.records.fields import SINGLE_LINE

blueprint = ApiBlueprint("unsubscribe", __name__, url_prefix="/unsubscribe")


@dataclass(frozen=True)
class UnsubscribeRequest:
    # RFC 9110 section 4.1 recommends support for URLs of 8,000 octets.
    url: str = field(metadata={"validate": [validate.Length(1, 8000), SINGLE_LINE]})


@blueprint.post("")
@limiter.limit(str(UNSUBSCRIPTIONS_PER_CLIENT))
@blueprint.arguments(derive_schema(UnsubscribeRequest))
@blueprint.response(204)
def post_unsubscribe(request: UnsubscribeRequest) -> None:
    """Send the one-click POST to the HTTPS URL of a List-Unsubscribe header."""
    # Opening the store validates the bearer token.
    open_mail_store()
    send_unsubscribe_request(get_outbound_network(), request.url)
