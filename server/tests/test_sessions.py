import pytest

from tests.clients import OwnerClient
from tests.helpers import PASSWORD, dump_database, get_error


def test_session_token_identifies_account(owner):
    assert owner.get("/account").json["email"] == "owner@example.com"


@pytest.mark.parametrize(
    "email", ["Owner@Example.COM", " owner@example.com\n", "owner @example. com\u00a0"]
)
def test_sign_in_normalizes_email(anonymous, owner, email):
    assert anonymous.sign_in(email).json["account"]["email"] == owner.email


def test_sign_in_rejects_wrong_password(anonymous, owner):
    assert get_error(anonymous.sign_in(owner.email, "wrong")) == (401, "invalid_credentials")


def test_unknown_email_is_indistinguishable_from_wrong_password(anonymous, owner):
    expected = anonymous.sign_in(owner.email, "wrong")
    response = anonymous.sign_in("unknown@example.com")
    assert (response.status_code, response.data) == (expected.status_code, expected.data)


def test_sign_out_revokes_token(owner):
    owner.delete("/session")
    assert get_error(owner.get("/account")) == (401, "invalid_token")


def test_sign_out_keeps_other_sessions(app, owner):
    OwnerClient(app, owner.email).delete("/session")
    assert owner.get("/account").status_code == 200


def test_sign_out_closes_every_socket_of_session(owner):
    sockets = [owner.connect(), owner.connect()]
    owner.delete("/session")
    assert [socket.is_connected() for socket in sockets] == [False, False]


def test_session_expires_after_90_idle_days(owner, advance_clock):
    advance_clock(days=91)
    assert get_error(owner.get("/account")) == (401, "invalid_token")


def test_use_extends_session(owner, advance_clock):
    advance_clock(days=60)
    owner.get("/account")
    advance_clock(days=60)
    assert owner.get("/account").status_code == 200


def test_database_holds_no_secret_in_clear_text(owner, panel, run_in_app):
    secrets = [PASSWORD, owner.token, panel.token]
    secrets += [owner.create_api_client().token, owner.create_pairing_code()]
    database_dump = run_in_app(dump_database)
    assert owner.email in database_dump
    assert [secret for secret in secrets if secret in database_dump] == []
