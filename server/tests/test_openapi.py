import schemathesis
from hypothesis import settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from duskpanel_hub.extensions import limiter
from duskpanel_hub.openapi import OPENAPI_PATH, render_document

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config(seed=1))


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text() == render_document(), "Run `npm run generate:api`."


@schema.parametrize()
@settings(max_examples=25)
def test_generated_requests_get_documented_responses(
    case, app, owner, panel, resource_ids, monkeypatch
):
    monkeypatch.setattr(limiter, "enabled", False)
    definition = case.operation.definition.raw
    client = panel if {"panelToken": []} in definition.get("security", []) else owner
    headers = {"Authorization": f"Bearer {client.token}"}

    responses = [case.call_and_validate(app=app, headers=headers, checks=CHECKS)]
    if case.path_parameters:
        # A generated id never exists, so repeat the request with one that does.
        case.path_parameters = {name: resource_ids[name] for name in case.path_parameters}
        responses.append(case.call_and_validate(app=app, headers=headers, checks=CHECKS))

    error_codes = {response.json()["code"] for response in responses if response.status_code >= 400}
    assert error_codes <= {*definition["x-error-codes"], "method_not_allowed"}
