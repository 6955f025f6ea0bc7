"""Values that break parsers, columns and date arithmetic, and their substitution into a body."""

import base64

ZERO_ID = "00000000-0000-0000-0000-000000000000"


def encode_cursor(timestamp):
    return base64.urlsafe_b64encode(f"{timestamp}|{ZERO_ID}".encode()).decode()


INVALID_TEXTS = ["", " ", "a\x00b", "a\ud800b", "\u202e😀'\"%\\\r\n", "x" * 20_000, ZERO_ID]
INVALID_NUMBERS = [-1, 0, 2**31, 2**63, -(2**63) - 1, 10**400, 0.5, float("nan"), float("inf")]
INVALID_DATES = ["0001-01-01", "9999-12-31", "0000-01-01", "2027-02-30", "0001-01", "9999-12"]
INVALID_CURSORS = [
    encode_cursor(timestamp)
    for timestamp in ("0001-01-01T00:00+23:59", "9999-12-31T23:59-23:59", "2027-01-11", "\x00")
]
WRONG_TYPES = [None, True, [], {}, [[None]], {"a\x00": "\ud800"}]

INVALID_JSON_DOCUMENTS = [
    b"",
    b"{",
    b"null",
    b"[]",
    b'"text"',
    b"\xff\xfe\x00",
    b'{"id": ' + b"9" * 5000 + b"}",
    b'{"\\ud800": "\\u0000"}',
    b"[" * 10_000 + b"]" * 10_000,
    b'{"id":' * 500 + b"1" + b"}" * 500,
]


def iterate_mutations(value):
    """Yield copies of the valid JSON value in which one part is replaced, repeated or removed."""
    yield from WRONG_TYPES
    if isinstance(value, dict):
        for key, item in value.items():
            yield {name: other for name, other in value.items() if name != key}
            yield from (value | {key: mutation} for mutation in iterate_mutations(item))
    elif isinstance(value, list):
        yield from (value * 2, value * 1000)
        yield from ([mutation] for mutation in iterate_mutations(value[0]))
    elif isinstance(value, int):
        yield from INVALID_NUMBERS
    else:
        yield from INVALID_TEXTS
        if value[:4].isdecimal() and value[4:5] == "-":
            yield from INVALID_DATES
