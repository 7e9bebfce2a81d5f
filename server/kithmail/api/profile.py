from kithmail.api.blueprint import ApiBlueprint
from kithmail.api.schemas import derive_schema
from kithmail.authentication import open_mail_store
from kithmail.records.sessions import AccountProfile

blueprint = ApiBlueprint("profile", __name__)


@blueprint.get("/profile")
@blueprint.response(200, derive_schema(AccountProfile))
def get_profile() -> AccountProfile:
    """Get the display name and the addresses of the account."""
    return open_mail_store().get_profile()
