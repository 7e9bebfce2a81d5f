from datetime import UTC, datetime, timedelta

import jwt
import pytest
from pydantic import SecretStr
from sqlalchemy import update

from kithmail.database import db
from kithmail.vendor_server.accounts.models import SessionRow, UserRow
from kithmail.vendor_server.accounts.sessions import decode_claims, delete_expired_sessions
from kithmail.vendor_server.accounts.users import create_user, delete_user, get_user_id, set_password
from tests.vendor_server.fixtures import PASSWORD, generate_email, post_login, run_in_app, sign_in


def get_profile_status(account):
    return account.request("GET", "/profile").status_code


def test_session_expires_after_30_days(client, account):
    session = post_login(client, account.email).json

    assert (datetime.fromisoformat(session["expiresAt"]) - datetime.now(UTC)).days == 29


def test_address_may_have_capitals_and_spaces(client, account):
    assert post_login(client, f" {account.email.upper()} ").status_code == 200


@pytest.mark.parametrize(
    ("password", "typed_password", "expected_status"),
    [
        ("caf\u00e9 пароль", "cafe\u0301 пароль", 200),
        ("x" * 100 + "a", "x" * 100 + "a", 200),
        ("x" * 100 + "a", "x" * 100 + "b", 401),
    ],
    ids=["decomposed accent", "longer than bcrypt's input", "differs after bcrypt's input"],
)
def test_whole_normalized_password_is_compared(app, client, password, typed_password, expected_status):
    email = generate_email()
    run_in_app(app, create_user, email, "Vera", password)

    assert post_login(client, email, typed_password).status_code == expected_status


def test_unknown_address_and_wrong_password_get_the_same_response(client, account):
    responses = [post_login(client, email, "wrong") for email in (account.email, generate_email())]

    assert [(response.status_code, response.json["code"]) for response in responses] == [
        (401, "wrong_password")
    ] * 2
    assert responses[0].json == responses[1].json


def test_password_is_stored_as_a_bcrypt_hash(app, account):
    with app.app_context():
        assert db.session.get(UserRow, get_user_id(account.email)).password_hash.startswith("$2b$")


def test_renewed_token_is_valid(account):
    account.token = account.request("POST", "/session/renewal").json["token"]

    assert get_profile_status(account) == 200


def test_old_token_stays_valid_when_the_renewal_response_is_lost(account):
    account.request("POST", "/session/renewal")

    assert account.request("POST", "/session/renewal").status_code == 200


def test_sign_out_revokes_every_token_of_the_session(account):
    renewed_token = account.request("POST", "/session/renewal").json["token"]

    account.request("DELETE", "/session")

    assert get_profile_status(account) == 401
    account.token = renewed_token
    assert get_profile_status(account) == 401


def test_sign_out_keeps_the_session_of_another_device(app, account):
    other_device = sign_in(app, account.email)

    account.request("DELETE", "/session")

    assert get_profile_status(other_device) == 200


def test_password_change_revokes_sessions(app, account):
    run_in_app(app, set_password, account.email, "another password")

    assert get_profile_status(account) == 401


def test_password_change_invalidates_the_old_password(app, client, account):
    run_in_app(app, set_password, account.email, "another password")

    assert post_login(client, account.email).status_code == 401


def test_token_of_a_deleted_user_is_invalid_for_the_next_owner_of_the_address(app, account):
    run_in_app(app, delete_user, account.email)
    run_in_app(app, create_user, account.email, "Successor", PASSWORD)

    assert get_profile_status(account) == 401


def test_expired_token_cannot_be_renewed(create_configured_app, account):
    expired_account = sign_in(create_configured_app(session_lifetime=timedelta(seconds=-1)), account.email)

    response = expired_account.request("POST", "/session/renewal")

    assert (response.status_code, response.json["code"]) == (401, "invalid_token")


@pytest.mark.parametrize(("key", "algorithm"), [(jwt.Key.load("k" * 64, "HS256"), "HS256"), (None, "none")])
def test_token_without_the_signature_of_the_server_is_invalid(account, key, algorithm):
    claims = jwt.decode(account.token.removeprefix("vendor."), options={"verify_signature": False})
    account.token = f"vendor.{jwt.encode(claims, key, algorithm)}"

    assert get_profile_status(account) == 401


@pytest.mark.parametrize("token", ["vendor", "vendor.", "vendor.a.b.c", "vendor.é"])
def test_malformed_token_is_unauthorized(account, token):
    account.token = token

    assert get_profile_status(account) == 401


def test_cleanup_deletes_only_expired_sessions(app, account, recipient):
    with app.app_context():
        statement = update(SessionRow).filter_by(id=decode_claims(account.token).session_id)
        db.session.execute(statement.values(expires_at=datetime.now(UTC) - timedelta(seconds=1)))
        delete_expired_sessions()

    assert [get_profile_status(account), get_profile_status(recipient)] == [401, 200]


@pytest.mark.parametrize(("is_old_key_kept", "expected_status"), [(True, 200), (False, 401)])
def test_token_survives_a_key_rotation_only_while_its_key_is_kept(
    create_configured_app, settings, account, is_old_key_kept, expected_status
):
    previous_secret_keys = [settings.secret_key] if is_old_key_kept else []
    rotated_app = create_configured_app(
        secret_key=SecretStr("n" * 64), previous_secret_keys=previous_secret_keys
    )
    account.client = rotated_app.test_client()

    assert get_profile_status(account) == expected_status
