import pytest
from sqlalchemy import update

from dev.servers.databases import create_temporary_database
from kithmail.database import db
from kithmail.settings import DatabaseSettings
from kithmail.vendor_server.mail.models import ContentRow
from tests.contract.mail.factories import build_raw_message
from tests.vendor_server.fixtures import PASSWORD, generate_email, post_login, sign_in


@pytest.fixture(scope="module")
def app(create_configured_app):
    """Has its own database, because some commands change every user."""
    with create_temporary_database() as url:
        yield create_configured_app(database_url=DatabaseSettings(database_url=url).database_url)


@pytest.fixture
def run_command(app):
    return lambda *arguments, password=PASSWORD: app.test_cli_runner().invoke(
        args=arguments, input=f"{password}\n"
    )


def test_created_user_has_its_name_and_aliases(app, run_command):
    email, alias = generate_email(), generate_email()

    run_command("users", "create", email.upper(), "--name", "Jörg Berg")
    run_command("users", "add-alias", email, alias)

    profile = sign_in(app, email).request("GET", "/profile").json
    assert profile == {"displayName": "Jörg Berg", "addresses": [email, alias]}


@pytest.mark.parametrize(
    ("email", "password", "expected_message"),
    [("vera", PASSWORD, "name@example.org"), ("vera@kithmail.example", "short", "8 to 1000 characters")],
)
def test_invalid_user_is_refused_with_the_cause(run_command, email, password, expected_message):
    result = run_command("users", "create", email, "--name", "Vera", password=password)

    assert result.exit_code == 1
    assert expected_message in result.output


def test_address_of_another_user_cannot_become_an_alias(run_command, account, recipient):
    assert "already exists" in run_command("users", "add-alias", account.email, recipient.email).output


def test_remove_alias_keeps_the_primary_address(run_command, account):
    alias = generate_email()
    run_command("users", "add-alias", account.email, alias)

    run_command("users", "remove-alias", alias)
    run_command("users", "remove-alias", account.email)

    assert f"Vera Novak\t{account.email}\n" in run_command("users", "list").output


def test_set_password_reads_standard_input(run_command, client, account):
    run_command("users", "set-password", account.email, password="another password")

    assert post_login(client, account.email, "another password").status_code == 200


def test_deleted_user_is_not_listed(run_command, account):
    run_command("users", "delete", account.email, "--yes")

    assert account.email not in run_command("users", "list").output


def test_user_cannot_be_deleted_through_an_alias(run_command, account):
    alias = generate_email()
    run_command("users", "add-alias", account.email, alias)

    assert "is an alias" in run_command("users", "delete", alias, "--yes").output


def store_outdated_message(app, account):
    account.deliver_message(build_raw_message(text="Lunch?"))
    with app.app_context():
        db.session.execute(update(ContentRow).values(headers_json="{}", body_json="{}", search_text=""))
        db.session.commit()


def test_message_stored_by_an_earlier_version_is_readable_before_a_reparse(app, account):
    store_outdated_message(app, account)

    assert (account.list_subjects(), account.fetch_body(1)["visibleText"]) == (["Hello"], "Lunch?")


def test_reparse_replaces_the_stored_columns(app, run_command, account):
    store_outdated_message(app, account)

    run_command("reparse-messages")

    assert len(account.post_to_mailbox("search", text="lunch", limit=1).json) == 1


def test_finish_restore_changes_uid_validity(app, run_command, account):
    reference = account.get_reference()

    run_command("finish-restore")

    response = sign_in(app, account.email).post("/messages/expunge", **reference, uids=[1])
    assert response.json["code"] == "uid_validity_changed"


def test_finish_restore_invalidates_sync_tokens(app, run_command, account):
    sync_token = account.post("/collections/changes", collectionId="tasks", syncToken=None).json["syncToken"]

    run_command("finish-restore")

    response = sign_in(app, account.email).post(
        "/collections/changes", collectionId="tasks", syncToken=sync_token
    )
    assert response.json["isFullListing"] is True


def test_finish_restore_revokes_sessions(run_command, account):
    run_command("finish-restore")

    assert account.request("GET", "/profile").status_code == 401
