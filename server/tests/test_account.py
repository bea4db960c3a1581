import pytest

from duskpanel_hub.extensions import db
from tests.clients import OwnerClient
from tests.helpers import NEW_PASSWORD, PASSWORD, get_error


def change_password(owner, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return owner.put("/account/password", body)


def delete_account(owner, current_password=PASSWORD):
    return owner.post("/account/deletion", {"currentPassword": current_password})


def test_password_change_replaces_password(anonymous, owner):
    change_password(owner)
    assert anonymous.sign_in(owner.email, PASSWORD).status_code == 401
    assert anonymous.sign_in(owner.email, NEW_PASSWORD).status_code == 201


@pytest.mark.parametrize("send_request", [change_password, delete_account])
def test_current_password_is_verified(owner, send_request):
    assert get_error(send_request(owner, current_password="wrong")) == (403, "wrong_password")


def test_short_password_is_field_error(owner):
    assert list(change_password(owner, new_password="short").json["fieldErrors"]) == ["newPassword"]


def test_password_matches_in_either_unicode_form(anonymous, owner):
    change_password(owner, new_password="caf\u00e9 au lait")
    assert anonymous.sign_in(owner.email, "cafe\u0301 au lait").status_code == 201


def test_password_change_ends_other_sessions(app, owner):
    other_session = OwnerClient(app, owner.email)
    socket = other_session.connect()
    change_password(owner)
    assert other_session.get("/account").status_code == 401
    assert not socket.is_connected()


def test_password_change_keeps_calling_session(owner):
    change_password(owner)
    assert owner.get("/account").status_code == 200


def test_password_change_keeps_panel_and_api_tokens(owner, panel):
    api_client = owner.create_api_client()
    change_password(owner)
    assert panel.get("/panel").status_code == 200
    assert api_client.get("/panels").status_code == 200


@pytest.mark.usefixtures("bucket")
def test_account_deletion_leaves_no_row(owner, panel, count_rows):
    panel.upload_backup()
    panel.connect().send_status(batteryPercent=5)
    owner.create_pairing_code()
    delete_account(owner)
    assert [table.name for table in db.metadata.sorted_tables if count_rows(table)] == []


def test_account_deletion_closes_all_sockets(owner, panel):
    sockets = [owner.connect(), panel.connect()]
    delete_account(owner)
    assert [socket.is_connected() for socket in sockets] == [False, False]


def test_account_deletion_keeps_other_accounts(owner, panel, other_owner):
    delete_account(other_owner)
    assert owner.get(panel.path).status_code == 200
