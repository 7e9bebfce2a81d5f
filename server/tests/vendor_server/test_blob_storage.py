from datetime import UTC, datetime

import boto3
import pytest
from moto import mock_aws
from sqlalchemy import update

from kithmail.database import db
from kithmail.vendor_server.accounts.users import delete_user
from kithmail.vendor_server.mail.contents import (
    UNREFERENCED_CONTENT_AGE,
    delete_unreferenced_contents,
    store_content,
)
from kithmail.vendor_server.mail.models import ContentRow
from tests.contract.mail.factories import build_outgoing_message, build_raw_message
from tests.vendor_server.fixtures import run_in_app


@pytest.fixture
def bucket():
    with mock_aws():
        yield boto3.resource("s3", region_name="us-east-1").create_bucket(Bucket="mail")


@pytest.fixture(params=["disk", "s3"])
def app(request, create_configured_app, bucket, tmp_path, relay):
    url = f"s3://{bucket.name}/raw" if request.param == "s3" else tmp_path.as_uri()
    return create_configured_app(blob_storage_url=url, **relay.get_settings())


@pytest.fixture
def count_blobs(bucket, tmp_path):
    return lambda: len([*bucket.objects.filter(Prefix="raw/"), *tmp_path.iterdir()])


def run_later_cleanup(app):
    with app.app_context():
        db.session.execute(
            update(ContentRow).values(created_at=datetime.now(UTC) - 2 * UNREFERENCED_CONTENT_AGE)
        )
        delete_unreferenced_contents()


def test_source_and_attachment_are_read_from_the_blob(account):
    raw = build_raw_message(attachments=[("data.bin", bytes(range(256)) * 2000)])

    [uid] = account.add_messages(raw)

    assert account.download_content("source", uid=uid).data == raw
    assert account.download_content("attachment", uid=uid, partId="2").data == bytes(range(256)) * 2000


def test_cleanup_deletes_the_blobs_of_a_deleted_user(app, account, count_blobs):
    account.deliver_message(build_raw_message())
    run_in_app(app, delete_user, account.email)

    run_later_cleanup(app)

    assert count_blobs() == 0


@pytest.mark.parametrize("is_local", [True, False], ids=["delivered", "queued"])
def test_cleanup_keeps_a_message_that_only_its_sender_deleted(app, account, recipient, count_blobs, is_local):
    account.send_message(
        build_outgoing_message(account.email, recipient.email if is_local else "anna@elsewhere.example")
    )
    account.post_to_mailbox("expunge", "sent", uids=[1])

    run_later_cleanup(app)

    assert count_blobs() == 1


def test_cleanup_keeps_the_blob_of_a_delivery_in_progress(app, count_blobs):
    run_in_app(app, store_content, build_raw_message())

    run_in_app(app, delete_unreferenced_contents)

    assert count_blobs() == 1
