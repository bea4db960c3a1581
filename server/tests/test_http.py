import logging

import pytest

from tests.helpers import PASSWORD, get_error


def test_health_identifies_hub(anonymous):
    expected = {"service": "duskpanel-hub", "apiVersion": 1, "isMailConfigured": True}
    assert anonymous.get("/health").json == expected


def test_unknown_path_has_error_shape(anonymous):
    assert get_error(anonymous.get("/unknown")) == (404, "not_found")


def test_unsupported_method_has_error_shape(anonymous):
    assert get_error(anonymous.delete("/health")) == (405, "method_not_allowed")


def test_unexpected_exception_has_error_shape(anonymous, monkeypatch):
    monkeypatch.setattr("duskpanel_hub.health.is_mail_configured", lambda: 1 / 0)
    assert get_error(anonymous.get("/health")) == (500, "internal_error")


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"\xff", b'{"email": NaN}', b"[" * 200_000, b"1" * 5000],
    ids=["empty", "truncated", "not_utf8", "nan", "deep_nesting", "long_integer"],
)
def test_malformed_json_is_rejected(anonymous, body):
    response = anonymous.post("/session", data=body, content_type="application/json")
    assert get_error(response) == (400, "malformed_request")


@pytest.mark.parametrize("body", ["null", "[]", '"text"', "7"])
def test_non_object_body_fails_validation(anonymous, body):
    response = anonymous.post("/session", data=body, content_type="application/json")
    assert get_error(response) == (422, "validation_failed")


def test_form_body_is_rejected(anonymous):
    response = anonymous.post("/session", data={"email": "owner@example.com"})
    assert get_error(response) == (415, "unsupported_media_type")


def test_body_over_512_kilobytes_is_rejected(anonymous):
    assert get_error(anonymous.sign_in("x" * 512 * 1024)) == (413, "payload_too_large")


def test_cross_origin_access_is_off(anonymous):
    response = anonymous.get("/health", headers={"Origin": "https://other.example"})
    assert "Access-Control-Allow-Origin" not in response.headers


def test_responses_are_not_cacheable(owner):
    assert owner.get("/account").headers["Cache-Control"] == "no-store"


def test_request_log_omits_secrets(anonymous, owner, caplog):
    caplog.set_level(logging.INFO, "duskpanel_hub")
    anonymous.sign_in(owner.email)
    owner.get(f"/panels?token={owner.token}")
    assert "GET /api/v1/panels 200" in caplog.text
    assert PASSWORD not in caplog.text
    assert owner.token not in caplog.text


def test_request_log_escapes_path(anonymous, caplog):
    caplog.set_level(logging.INFO, "duskpanel_hub")
    anonymous.get("/first%0Asecond")
    assert "/first%0Asecond 404" in caplog.text
