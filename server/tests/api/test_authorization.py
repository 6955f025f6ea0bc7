"""Walks every operation in openapi.json, so that a new route is covered without a new test."""

import pytest

from pennyglow.accounts.models import ParentRole
from tests.factories.accounts import create_parent
from tests.factories.families import create_child, create_family
from tests.operations import OPERATIONS, RequestBuilder
from tests.support import ApiClient, dump_database

ROLES = ["new_parent", "owner", "coparent", "child"]
PROTECTED_OPERATIONS = [operation for operation in OPERATIONS if "anonymous" not in operation.roles]


def list_cases(roles, is_allowed):
    return [
        (operation, role)
        for operation in PROTECTED_OPERATIONS
        for role in roles
        if (role in operation.roles) == is_allowed
    ]


def create_client(role, family):
    if role == "child":
        return ApiClient(create_child(family, name="Theo"))
    if role == "new_parent":
        return ApiClient(create_parent(None))
    return ApiClient(create_parent(family, role=ParentRole(role)))


def list_rows(dump):
    return {row for rows in dump.values() for row in rows}


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS, ids=str)
def test_request_without_token_is_unauthenticated(operation, child, anonymous_client):
    response = RequestBuilder(operation, child).send_request(anonymous_client)

    assert response.status_code == 401


@pytest.mark.parametrize(("operation", "role"), list_cases(ROLES, is_allowed=False), ids=str)
def test_request_with_wrong_role_is_forbidden(operation, role, family, child):
    response = RequestBuilder(operation, child).send_request(create_client(role, family))

    assert response.status_code == 403


@pytest.mark.parametrize(("operation", "role"), list_cases(ROLES, is_allowed=True), ids=str)
def test_another_family_can_neither_read_nor_change_records(operation, role, parent, child):
    request = RequestBuilder(operation, child)
    original_rows = list_rows(dump_database())

    response = request.send_request(create_client(role, create_family(name="The Parks")))

    assert original_rows <= list_rows(dump_database())
    if request.referenced_ids:
        assert response.status_code == 404, response.json
    else:
        assert response.status_code < 500
        assert str(child.id).encode() not in response.data


@pytest.mark.parametrize(
    "operation",
    [op for op in PROTECTED_OPERATIONS if "child" in op.roles and "{" in op.path],
    ids=str,
)
def test_child_cannot_reach_records_of_sibling(operation, family, child):
    response = RequestBuilder(operation, child).send_request(create_client("child", family))

    assert response.status_code == 404, response.json


def test_malformed_token_is_unauthenticated(anonymous_client):
    anonymous_client.access_token = "not.a.token"

    assert anonymous_client.get("/session").status_code == 401
