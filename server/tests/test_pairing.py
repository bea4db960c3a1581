import pytest
from hypothesis import given
from hypothesis import strategies as st

from duskpanel_hub.accounts.codes import CODE_ALPHABET, hash_code
from tests.helpers import get_error, run_concurrently

INVALID_CODE = (400, "invalid_pairing_code")


def redeem_code(client, code, name="Kitchen"):
    return client.post("/panel", {"code": code, "name": name})


@pytest.fixture(params=["by_owner", "by_panel"])
def unpair_panel(request, owner, panel):
    client, path = (owner, panel.path) if request.param == "by_owner" else (panel, "/panel")
    return lambda: client.delete(path)


def test_panel_token_identifies_panel(panel):
    assert panel.get("/panel").json == {"id": panel.id, "name": "Kitchen"}


def test_pairing_is_published_to_owner(owner):
    socket = owner.connect()
    owner.pair_panel("Kitchen")
    assert socket.drain_payloads("panel_updated") == owner.get("/panels").json


def test_code_is_accepted_as_typed(anonymous, owner):
    typed_code = f" {owner.create_pairing_code().lower().replace('-', ' ')}\n"
    assert redeem_code(anonymous, typed_code).status_code == 201


@given(
    code=st.text(CODE_ALPHABET, min_size=8, max_size=8),
    separator=st.text(" -\t\u00a0\u200b\u2013\u2014", max_size=2),
)
def test_code_hash_ignores_case_and_separators(run_in_app, code, separator):
    assert run_in_app(hash_code, separator.join(code.lower())) == run_in_app(hash_code, code)


def test_wrong_code_is_rejected(anonymous, owner):
    owner.create_pairing_code()
    assert get_error(redeem_code(anonymous, "0000-0000")) == INVALID_CODE


def test_code_expires_after_ten_minutes(anonymous, owner, advance_clock):
    code = owner.create_pairing_code()
    advance_clock(seconds=601)
    assert get_error(redeem_code(anonymous, code)) == INVALID_CODE


def test_concurrent_uses_of_code_pair_one_panel(anonymous, owner):
    code = owner.create_pairing_code()
    status_codes = run_concurrently(lambda: redeem_code(anonymous, code).status_code, 4)
    assert sorted(status_codes) == [201, 400, 400, 400]
    assert len(owner.get("/panels").json) == 1


def test_invalid_name_does_not_consume_code(anonymous, owner):
    code = owner.create_pairing_code()
    assert redeem_code(anonymous, code, name="  ").status_code == 422
    assert redeem_code(anonymous, code).status_code == 201


def test_unpairing_removes_panel(owner, unpair_panel):
    unpair_panel()
    assert owner.get("/panels").json == []


def test_unpairing_revokes_token(panel, unpair_panel):
    unpair_panel()
    assert get_error(panel.get("/panel")) == (401, "invalid_token")


def test_unpairing_closes_socket(panel, unpair_panel):
    socket = panel.connect()
    unpair_panel()
    assert not socket.is_connected()


def test_unpairing_is_published_to_owner(owner, panel, unpair_panel):
    socket = owner.connect()
    unpair_panel()
    assert socket.drain_payloads("panel_removed") == [{"id": panel.id, "name": "Kitchen"}]
