import io
import json
import uuid

from kithmail.records.fields import MAX_UID

DRAFT_TIMESTAMP = 1_700_000_000


def read_json(response):
    assert response.status_code == 200, response.text
    return response.json


def expand_ranges(ranges):
    return [uid for uid_range in ranges for uid in range(uid_range["first"], uid_range["last"] + 1)]


class MailAccount:
    """Calls the API as one signed-in user. `deliver_message(raw)` returns once `raw` is in the Inbox."""

    def __init__(self, client, email, token, deliver_message):
        self.client = client
        self.email = email
        self.token = token
        self.deliver_message = deliver_message

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        return self.client.open(path, method=method, headers=headers, buffered=True, **options)

    def post(self, path, **body):
        return self.request("POST", path, json=body)

    def list_mailboxes(self):
        return read_json(self.request("GET", "/mailboxes"))

    def get_mailbox(self, role="inbox"):
        return read_json(self.post("/mailboxes", role=role))

    def get_reference(self, role="inbox"):
        mailbox = self.get_mailbox(role)
        return {"mailbox": mailbox["name"], "uidValidity": mailbox["uidValidity"]}

    def post_to_mailbox(self, operation, role="inbox", **body):
        return self.post(f"/messages/{operation}", **(self.get_reference(role) | body))

    def fetch_page(self, role="inbox", min_uid=1, max_uid=MAX_UID, limit=100):
        return read_json(self.post_to_mailbox("summaries", role, minUid=min_uid, maxUid=max_uid, limit=limit))

    def list_summaries(self, role="inbox"):
        """Return the summaries in ascending UID order."""
        return self.fetch_page(role)["summaries"][::-1]

    def list_subjects(self, role="inbox"):
        return [summary["headers"]["subject"] for summary in self.list_summaries(role)]

    def add_messages(self, *raw_messages):
        """Deliver `raw_messages` and return their UIDs."""
        for raw in raw_messages:
            self.deliver_message(raw)
        return [summary["uid"] for summary in self.list_summaries()][-len(raw_messages) :]

    def fetch_changes(self, since_modseq=None):
        changes = read_json(self.post_to_mailbox("changes", sinceModseq=since_modseq))
        return {name: expand_ranges(ranges) for name, ranges in changes.items()}

    def fetch_body(self, uid, role="inbox"):
        return read_json(self.post_to_mailbox("bodies", role, uids=[uid]))[0]["body"]

    def download_content(self, resource, role="inbox", **query):
        return self.request("GET", f"/messages/{resource}", query_string=self.get_reference(role) | query)

    def set_flag(self, uids, flag, value=True):
        return read_json(self.post_to_mailbox("flags", uids=uids, flag=flag, value=value))

    def move_messages(self, uids, role):
        return read_json(self.post_to_mailbox("move", uids=uids, destination=self.get_mailbox(role)["name"]))

    def send_message(self, message, files=(), idempotency_key=None):
        query = {"idempotencyKey": idempotency_key or uuid.uuid4().hex}
        return self.request("POST", "/outbox", query_string=query, data=build_form(message, files))

    def post_draft(self, message, files=()):
        draft = {"timestamp": DRAFT_TIMESTAMP, "replacedVersions": []} | message
        return self.request("POST", "/drafts", data=build_form(draft, files))

    def save_draft(self, message, files=()):
        return read_json(self.post_draft(message, files))


def build_form(message, files):
    return {"message": json.dumps(message), "files": [(io.BytesIO(content), "file") for content in files]}
