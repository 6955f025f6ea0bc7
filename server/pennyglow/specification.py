"""Adjustments to the OpenAPI document that APIFlask generates."""

import json
import re
from typing import Any, get_args

from pennyglow.api.errors import ErrorResponse, list_error_codes
from pennyglow.realtime.events import Topic

NESTED_REFERENCE = re.compile(r"(#/components/schemas/)\w+\.")


def finalize_specification(specification: object) -> dict[str, Any]:
    result: dict[str, Any] = json.loads(NESTED_REFERENCE.sub(r"\1", json.dumps(specification)))
    schemas = _remove_name_prefixes(result["components"]["schemas"])
    schemas.pop("ValidationError", None)
    schemas.pop("HTTPError", None)
    schemas["Topic"] = {"type": "string", "enum": list(get_args(Topic))}
    schemas["ErrorResponse"] = ErrorResponse.model_json_schema()
    schemas["ErrorResponse"]["properties"]["code"]["enum"] = list_error_codes()
    result["components"]["schemas"] = schemas
    for operations in result["paths"].values():
        for operation in operations.values():
            _replace_error_responses(operation)
    return result


def _remove_name_prefixes(schemas: dict[str, Any]) -> dict[str, Any]:
    """APIFlask registers a nested model once per outer model, as Outer.Nested. Keep one copy."""
    result: dict[str, Any] = {}
    for prefixed_name, schema in schemas.items():
        name = prefixed_name.rpartition(".")[2]
        if result.setdefault(name, schema) != schema:
            raise ValueError(f"two different schemas are named {name}")
    return result


def _replace_error_responses(operation: dict[str, Any]) -> None:
    responses = {code: body for code, body in operation["responses"].items() if code < "400"}
    responses["default"] = {
        "description": "Refusal or failure",
        "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
    }
    operation["responses"] = responses
