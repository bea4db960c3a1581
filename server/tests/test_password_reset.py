import re

import pytest

from duskpanel_hub.accounts.tasks import send_reset_mails
from tests.helpers import NEW_PASSWORD, dump_database, get_error, run_concurrently, simulate_outage

INVALID_CODE = (400, "invalid_reset_code")


def extract_code(mail):
    return re.search(r"\w{4}-\w{4}", mail.get_content())[0]


@pytest.fixture
def request_code(anonymous, owner, run_in_app, sent_mails):
    def request_code():
        anonymous.post("/password-reset/code", {"email": owner.email})
        run_in_app(send_reset_mails)
        return extract_code(sent_mails[-1])

    return request_code


@pytest.fixture
def reset_password(anonymous, owner):
    def reset_password(code, email=owner.email):
        body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
        return anonymous.post("/password-reset", body)

    return reset_password


def test_mailed_code_sets_password(anonymous, owner, request_code, reset_password):
    reset_password(request_code())
    assert anonymous.sign_in(owner.email, NEW_PASSWORD).status_code == 201


def test_code_is_normalized(request_code, reset_password):
    assert reset_password(request_code().lower().replace("-", " ")).status_code == 204


def test_reset_ends_all_sessions(owner, request_code, reset_password):
    reset_password(request_code())
    assert owner.get("/account").status_code == 401


def test_code_is_single_use_under_concurrency(request_code, reset_password):
    code = request_code()
    assert sorted(run_concurrently(lambda: reset_password(code).status_code)) == [204, 400]


def test_code_expires_after_30_minutes(request_code, reset_password, advance_clock):
    code = request_code()
    advance_clock(minutes=31)
    assert get_error(reset_password(code)) == INVALID_CODE


def test_new_code_replaces_previous_code(request_code, reset_password):
    previous_code = request_code()
    request_code()
    assert get_error(reset_password(previous_code)) == INVALID_CODE


def test_code_is_bound_to_its_account(other_owner, request_code, reset_password):
    assert get_error(reset_password(request_code(), other_owner.email)) == INVALID_CODE


def test_code_is_not_stored_in_clear_text(request_code, run_in_app):
    assert request_code().replace("-", "") not in run_in_app(dump_database).replace("-", "")


def test_unknown_email_succeeds_without_mail(anonymous, run_in_app, sent_mails):
    response = anonymous.post("/password-reset/code", {"email": "unknown@example.com"})
    run_in_app(send_reset_mails)
    assert (response.status_code, sent_mails) == (204, [])


def test_code_delayed_by_mail_outage_is_valid(
    anonymous, owner, outbox, sent_mails, run_in_app, reset_password, advance_clock
):
    with simulate_outage(outbox):
        anonymous.post("/password-reset/code", {"email": owner.email})
        run_in_app(send_reset_mails)
    advance_clock(hours=1)
    run_in_app(send_reset_mails)
    assert reset_password(extract_code(sent_mails[0])).status_code == 204


def test_request_without_mail_server_is_refused(app, anonymous, monkeypatch):
    monkeypatch.setitem(app.config, "MAIL_SERVER", None)
    response = anonymous.post("/password-reset/code", {"email": "owner@example.com"})
    assert get_error(response) == (409, "mail_not_configured")
