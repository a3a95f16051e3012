import json
from pathlib import Path
from uuid import uuid4

import pytest
import schemathesis
from hypothesis import given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.records import build_event, build_tombstone

DOCUMENT = json.loads((Path(__file__).parent.parent / "openapi.json").read_text())
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
PUBLIC_OPERATION_IDS = {
    "requestCode",
    "verifyCode",
    "signInWithPassword",
    "listArticles",
    "getArticle",
    "getHealth",
}
OPERATIONS = [
    (method, path)
    for path, item in DOCUMENT["paths"].items()
    for method in item
    if method != "parameters"
]
PRIVATE_OPERATIONS = [
    (method, path)
    for method, path in OPERATIONS
    if DOCUMENT["paths"][path][method]["operationId"] not in PUBLIC_OPERATION_IDS
]

schema = schemathesis.openapi.from_dict(DOCUMENT)


def test_the_committed_document_is_current(server):
    assert json.loads(server.run_command("openapi", "print").output) == DOCUMENT


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_requires_a_token(server, method, path):
    assert server.http.request(method, path.format(id=uuid4())).status_code == 401


@pytest.mark.parametrize(
    ("method", "path", "expected_code"),
    [("GET", "/sync/users", "not_found"), ("PUT", "/health", "method_not_allowed")],
)
def test_answers_an_unknown_route_in_the_error_shape(device, method, path, expected_code):
    body = device.request(method, path).json()

    assert (body["code"], set(body)) == (expected_code, {"code", "message"})


@pytest.fixture
def populated_device(server, device):
    device.fill_diary()
    device.push("events", build_tombstone(build_event()))
    server.run_command("articles", "load")
    return device


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
@settings(max_examples=20)
@given(data=st.data())
def test_generated_requests_get_documented_responses(app, populated_device, method, path, data):
    operation = schema[path][method]
    strategies = [operation.as_strategy(generation_mode=mode) for mode in GenerationMode]
    case = data.draw(st.one_of(strategies))
    headers = {"Authorization": f"Bearer {populated_device.token}"}

    case.call_and_validate(app=app, headers=headers, checks=CHECKS)
