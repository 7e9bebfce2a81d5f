from kithmail.api.blueprint import ApiBlueprint
from kithmail.api.schemas import derive_schema
from kithmail.gateway.autoconfig import discovery
from kithmail.gateway.network import get_outbound_network
from kithmail.rate_limits import DISCOVERIES_PER_CLIENT, limiter
from kithmail.records.autoconfig import AutoconfigQuery, DiscoveredSettings

blueprint = ApiBlueprint("autoconfig", __name__, url_prefix="/gateway/autoconfig")


@blueprint.post("")
@limiter.limit(str(DISCOVERIES_PER_CLIENT))
@blueprint.doc(security=[])
@blueprint.arguments(derive_schema(AutoconfigQuery))
@blueprint.response(200, derive_schema(DiscoveredSettings))
def discover_settings(query: AutoconfigQuery) -> DiscoveredSettings:
    """Find the IMAP and SMTP settings of an address within five seconds."""
    return discovery.discover_settings(get_outbound_network(), query.email)
