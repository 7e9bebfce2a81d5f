from kithmail.api.blueprint import ApiBlueprint
from kithmail.api.schemas import derive_list_schema, derive_schema
from kithmail.authentication import open_mail_store
from kithmail.records.mailboxes import Mailbox, MailboxCreation

blueprint = ApiBlueprint("mailboxes", __name__)


@blueprint.get("/mailboxes")
@blueprint.response(200, derive_list_schema(Mailbox))
def list_mailboxes() -> list[Mailbox]:
    """List the selectable mailboxes with their counters."""
    return open_mail_store().list_mailboxes()


@blueprint.post("/mailboxes")
@blueprint.arguments(derive_schema(MailboxCreation))
@blueprint.response(200, derive_schema(Mailbox))
def ensure_mailbox(creation: MailboxCreation) -> Mailbox:
    """Get the mailbox that has a role, and create it when there is none."""
    return open_mail_store().ensure_mailbox(creation.role)
