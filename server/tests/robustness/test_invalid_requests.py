"""Walks every operation in openapi.json with invalid input, none of which may cause a 5xx."""

import io
import json
from urllib.parse import quote

import pytest
from PIL import Image

from pennyglow.app import MAX_BODY_BYTES
from pennyglow.media.images import MAX_FILE_BYTES
from tests.operations import OPERATIONS, SPECIFICATION, RequestBuilder
from tests.robustness.invalid_values import (
    INVALID_CURSORS,
    INVALID_DATES,
    INVALID_JSON_DOCUMENTS,
    INVALID_NUMBERS,
    INVALID_TEXTS,
    iterate_mutations,
)
from tests.robustness.support import create_authorized_client
from tests.support import create_id


def get_body_schema(operation):
    content = operation.definition.get("requestBody", {}).get("content", {})
    reference = content.get("application/json", {}).get("schema", {}).get("$ref")
    return reference and SPECIFICATION["components"]["schemas"][reference.rpartition("/")[2]]


def list_query_names(operation):
    parameters = operation.definition.get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == "query"]


def encode_text(value):
    return quote(str(value), safe="", errors="surrogatepass")


def create_jpeg():
    output = io.BytesIO()
    Image.new("RGB", (8, 8)).save(output, "JPEG")
    return output.getvalue()


def upload_photo(client, content, **fields):
    form = {"id": create_id(), "context": "memory", "file": (io.BytesIO(content), "photo.jpg")}
    return client.post("/media", data=form | fields)


JSON_OPERATIONS = [operation for operation in OPERATIONS if get_body_schema(operation)]

FORTNIGHTLY_FIELDS = {"recurrence": "fortnightly", "weekdays": [0], "cycleStartDate": "2027-01-11"}
# Without these, the generated body would be refused before the service reads its other fields.
ADDITIONAL_FIELDS = {
    "POST /children": {"birthYear": 2017},
    "PUT /children/{child_id}": {"birthYear": 2017},
    "POST /chores": FORTNIGHTLY_FIELDS,
    "PUT /chores/{chore_id}": FORTNIGHTLY_FIELDS,
    "POST /memories": {"text": "A good day"},
}


@pytest.fixture
def request_builder(operation, parent, child):
    return RequestBuilder(operation, child)


@pytest.fixture
def client(operation, parent, child):
    return create_authorized_client(operation.roles[0], parent, child)


@pytest.mark.parametrize("operation", JSON_OPERATIONS, ids=str)
def test_invalid_field_causes_no_server_error(operation, request_builder, client):
    valid_body = request_builder.options["json"] | ADDITIONAL_FIELDS.get(str(operation), {})
    optional_names = sorted(get_body_schema(operation)["properties"].keys() - valid_body.keys())
    optional_values = [*INVALID_TEXTS, *INVALID_NUMBERS, *INVALID_DATES[:2], [2**63], [], {}]
    bodies = [
        *iterate_mutations(valid_body),
        *(valid_body | {name: value} for name in optional_names for value in optional_values),
    ]

    for body in bodies:
        document = json.dumps(body)
        if "id" in valid_body:  # A repeated id would skip the service's code.
            document = document.replace(valid_body["id"], create_id())
        response = client.send_request(operation.method, request_builder.path, data=document)
        assert response.status_code < 500, document[:500]


@pytest.mark.parametrize("operation", JSON_OPERATIONS, ids=str)
def test_invalid_document_causes_no_server_error(operation, request_builder, client):
    for document in INVALID_JSON_DOCUMENTS:
        response = client.send_request(operation.method, request_builder.path, data=document)
        assert response.status_code < 500, document[:50]


@pytest.mark.parametrize("operation", JSON_OPERATIONS, ids=str)
def test_oversized_body_is_refused(operation, request_builder, client):
    body = b" " * (MAX_BODY_BYTES + 1)

    response = client.send_request(operation.method, request_builder.path, data=body)

    assert (response.status_code, response.json["code"]) == (413, "request_too_large")


@pytest.mark.parametrize("operation", [op for op in OPERATIONS if list_query_names(op)], ids=str)
def test_invalid_query_causes_no_server_error(operation, request_builder, client):
    for name in list_query_names(operation):
        for value in [*INVALID_TEXTS, *INVALID_NUMBERS, *INVALID_DATES, *INVALID_CURSORS]:
            path = f"{request_builder.path}?{name}={encode_text(value)}"
            assert client.send_request(operation.method, path).status_code < 500, path[:200]


@pytest.mark.parametrize("operation", [op for op in OPERATIONS if "{" in op.path], ids=str)
def test_invalid_path_id_is_not_found(operation, request_builder, client):
    for value in INVALID_TEXTS[1:]:
        path = request_builder.path.replace(request_builder.referenced_ids[0], encode_text(value))
        response = client.send_request(operation.method, path, **request_builder.options)
        assert response.status_code == 404, path[:200]


@pytest.mark.parametrize("token", ["\x00", "é.é.é", "a.b.c", "e30.e30.", "W1tb" * 2000 + ".e30."])
def test_invalid_token_is_unauthenticated(anonymous_client, token):
    anonymous_client.access_token = token

    assert anonymous_client.get("/session").status_code == 401


@pytest.mark.parametrize("name", ["id", "context", "file"])
def test_invalid_upload_field_is_refused(child_client, name):
    for value in ["", "a\x00b", "x" * 20_000]:
        assert upload_photo(child_client, create_jpeg(), **{name: value}).status_code == 422


def test_truncated_image_causes_no_server_error(child_client):
    content = create_jpeg()

    for length in range(0, len(content), 20):
        assert upload_photo(child_client, content[:length]).status_code < 500, length


def test_malformed_multipart_body_is_refused(child_client):
    content_type = "multipart/form-data; boundary=a"

    response = child_client.post("/media", data=b"--a\r\n\x00", content_type=content_type)

    assert response.status_code in (400, 422)


def test_oversized_upload_is_refused(child_client):
    assert upload_photo(child_client, bytes(MAX_FILE_BYTES + 10_000)).status_code == 413
