"""Calls every operation with no token, each wrong kind of token and another owner's token."""

import json

import pytest

from duskpanel_hub.openapi import OPENAPI_PATH
from tests.clients import ApiClient
from tests.helpers import NEW_PASSWORD, PASSWORD, build_export_file, get_error

# Unknown fields are ignored, so one body is valid for every protected operation.
VALID_BODY = build_export_file(
    name="Renamed", type="wake_display", currentPassword=PASSWORD, newPassword=NEW_PASSWORD
)
TOKEN_KINDS = ("session", "api", "panel")
# Every operation that is not listed here must require a session token.
PERMITTED_KINDS = {
    "GET /health": None,
    "POST /session": None,
    "POST /password-reset/code": None,
    "POST /password-reset": None,
    "POST /panel": None,
    "GET /panel": {"panel"},
    "DELETE /panel": {"panel"},
    "POST /panel/backups": {"panel"},
    "GET /panels": {"session", "api"},
    "GET /panels/{panel_id}": {"session", "api"},
    "POST /panels/{panel_id}/commands": {"session", "api"},
}
OPERATIONS = [
    f"{method.upper()} {path.removeprefix('/api/v1')}"
    for path, path_item in json.loads(OPENAPI_PATH.read_text())["paths"].items()
    for method in path_item
    if method != "parameters"
]
PROTECTED_OPERATIONS = {
    operation: kinds
    for operation in OPERATIONS
    if (kinds := PERMITTED_KINDS.get(operation, {"session"}))
}
CASES = [(operation, kind) for operation in PROTECTED_OPERATIONS for kind in TOKEN_KINDS]
PERMITTED_CASES = [case for case in CASES if case[1] in PROTECTED_OPERATIONS[case[0]]]


def create_client(owner, kind):
    if kind == "panel":
        return owner.pair_panel("Hallway")
    return owner.create_api_client() if kind == "api" else owner


@pytest.fixture
def call_operation(resource_ids):
    def call_operation(client, operation):
        method, path = operation.format_map(resource_ids).split()
        return client.send_request(method, path, VALID_BODY)

    return call_operation


def test_every_route_is_documented(app):
    assert len(OPERATIONS) == len(list(app.url_map.iter_rules()))


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS)
def test_missing_token_is_rejected(anonymous, call_operation, operation):
    assert get_error(call_operation(anonymous, operation)) == (401, "invalid_token")


@pytest.mark.parametrize("header", ["Bearer unknown", "Bearer", "Bearer a=b", "Basic ?", "\xff"])
def test_invalid_authorization_header_is_rejected(app, header):
    response = ApiClient(app).get("/panels", headers={"Authorization": header})
    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("operation", "kind"), [case for case in CASES if case not in PERMITTED_CASES]
)
def test_wrong_token_kind_is_rejected(owner, call_operation, operation, kind):
    response = call_operation(create_client(owner, kind), operation)
    assert get_error(response) == (403, "wrong_token_kind")


@pytest.mark.parametrize(
    ("operation", "kind"), [case for case in PERMITTED_CASES if "{" in case[0]]
)
def test_resource_of_other_owner_is_not_found(other_owner, call_operation, operation, kind):
    response = call_operation(create_client(other_owner, kind), operation)
    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(("operation", "kind"), PERMITTED_CASES)
def test_other_owner_changes_nothing(owner, other_owner, call_operation, operation, kind):
    paths = ["/account", "/api-tokens", "/panels", "/backups", "/activity"]
    expected = [owner.get(path).json for path in paths]
    call_operation(create_client(other_owner, kind), operation)
    assert [owner.get(path).json for path in paths] == expected


@pytest.mark.parametrize(
    "path",
    [
        "/panels",
        "/api-tokens",
        "/activity",
        "/activity?panelId={panel_id}",
        "/backups",
        "/backups?latestOnly=true",
        "/backups?panelId={panel_id}",
    ],
)
def test_list_excludes_rows_of_other_owner(other_owner, call_operation, path):
    response = call_operation(other_owner, f"GET {path}")
    assert response.json in ([], {"items": [], "nextCursor": None})
