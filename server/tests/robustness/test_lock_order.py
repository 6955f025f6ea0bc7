"""Two transactions that lock a family and a child in opposite orders can deadlock."""

import re

import pytest

from tests.operations import OPERATIONS, RequestBuilder
from tests.robustness.support import create_authorized_client
from tests.support import record_statements

# FOR KEY SHARE is left out: it does not conflict with the lock that lock_family takes.
ROW_LOCK = re.compile(
    r"^(?:UPDATE|DELETE FROM) (family|child)\b"
    r"|FROM (family|child)\s.* FOR (?:NO KEY UPDATE|UPDATE|SHARE)",
    re.DOTALL,
)
WRITE_CASES = [
    (operation, role)
    for operation in OPERATIONS
    for role in operation.roles
    if operation.method != "GET" and role in ("owner", "child")
]


@pytest.mark.parametrize(("operation", "role"), WRITE_CASES, ids=str)
def test_family_is_locked_before_child(operation, role, parent, child):
    request = RequestBuilder(operation, child)
    client = create_authorized_client(role, parent, child)

    with record_statements() as statements:
        request.send_request(client)

    tables = [match[1] or match[2] for match in map(ROW_LOCK.search, statements) if match]
    assert "family" not in tables or tables[0] == "family"
