import pytest

from tests.helpers import get_error

BODY = {"password": "wrong", "code": "wrong", "newPassword": "long enough", "name": "Kitchen"}


def send_attempt(client, path, email, address="127.0.0.1", **options):
    environ = {"REMOTE_ADDR": address}
    return client.post(path, BODY | {"email": email}, environ_base=environ, **options)


@pytest.mark.parametrize("path", ["/session", "/password-reset", "/password-reset/code", "/panel"])
def test_address_is_limited_to_ten_attempts(anonymous, path):
    responses = [send_attempt(anonymous, path, f"user{index}@example.com") for index in range(11)]
    assert responses[-2].status_code != 429
    assert get_error(responses[-1]) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("path", "limit"), [("/session", 20), ("/password-reset", 20), ("/password-reset/code", 5)]
)
def test_normalized_email_is_limited_across_addresses(anonymous, path, limit):
    responses = [
        send_attempt(anonymous, path, "Owner@example.com" + " " * index, f"127.0.1.{index}")
        for index in range(limit + 1)
    ]
    assert responses[-2].status_code != 429
    assert get_error(responses[-1]) == (429, "rate_limited")


def test_limited_response_has_retry_after_header(anonymous):
    responses = [anonymous.sign_in("owner@example.com") for _ in range(11)]
    assert 0 < int(responses[-1].headers["Retry-After"]) <= 61


def test_limit_does_not_affect_other_clients(anonymous, owner):
    for _ in range(25):
        send_attempt(anonymous, "/session", "unknown@example.com", "127.0.0.2")
    assert anonymous.sign_in(owner.email).status_code == 201


def test_forwarded_address_is_ignored_without_trusted_proxy(anonymous):
    responses = [
        anonymous.sign_in("owner@example.com", headers={"X-Forwarded-For": f"127.0.1.{index}"})
        for index in range(11)
    ]
    assert responses[-1].status_code == 429
