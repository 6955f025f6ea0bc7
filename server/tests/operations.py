"""The operations in openapi.json, and a valid request for each, for tests that walk them all.

An id parameter named <resource>_id, or an id field named <resource>Id, refers to a record made by
create_<resource>(child) in tests/factories. A field that the generated value does not satisfy
needs `examples` in its schema.
"""

import importlib
import json
import re
from dataclasses import dataclass
from pathlib import Path

from pydantic.alias_generators import to_snake

from tests.factories.accounts import PASSWORD
from tests.support import create_id

TESTS_DIRECTORY = Path(__file__).parent
SPECIFICATION = json.loads((TESTS_DIRECTORY.parent / "openapi.json").read_text())
FACTORIES = {
    name: factory
    for path in (TESTS_DIRECTORY / "factories").glob("*.py")
    for name, factory in vars(importlib.import_module(f"tests.factories.{path.stem}")).items()
    if getattr(factory, "__module__", None) == f"tests.factories.{path.stem}"
}
FORMAT_EXAMPLES = {
    "date": "2027-01-11",
    "date-time": "2027-01-11T12:00:00Z",
    "email": "someone@example.com",
}


@dataclass
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def roles(self):
        return self.definition["x-roles"]


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in SPECIFICATION["paths"].items()
    for method, definition in definitions.items()
]


class RequestBuilder:
    """Builds a request whose ids refer to records of child, and collects those ids."""

    def __init__(self, operation, child):
        self.child = child
        self.referenced_ids = []
        self.method = operation.method
        self.path = re.sub(r"{(\w+)}", lambda match: self._create_record(match[1]), operation.path)
        self.options = {
            "query_string": {
                parameter["name"]: self._build_value(parameter["schema"], parameter["name"])
                for parameter in operation.definition.get("parameters", [])
                if parameter["in"] == "query" and parameter.get("required")
            }
        }
        content = operation.definition.get("requestBody", {}).get("content", {})
        if "application/json" in content:
            self.options["json"] = self._build_value(content["application/json"]["schema"], "")

    def send_request(self, client):
        return client.send_request(self.method, self.path, **self.options)

    def _create_record(self, name):
        resource = re.sub(r"_ids?$", "", to_snake(name))
        record = self.child if resource == "child" else FACTORIES[f"create_{resource}"](self.child)
        self.referenced_ids.append(str(record.id))
        return str(record.id)

    def _build_value(self, schema, name):
        if "examples" in schema:
            return schema["examples"][0]
        if "$ref" in schema:
            schemas = SPECIFICATION["components"]["schemas"]
            return self._build_value(schemas[schema["$ref"].rpartition("/")[2]], name)
        if variants := schema.get("anyOf") or schema.get("oneOf"):
            return self._build_value(variants[0], name)
        if "const" in schema or "enum" in schema:
            return schema.get("const") or schema["enum"][0]
        match schema["type"]:
            case "object":
                return {
                    key: self._build_value(schema["properties"][key], key)
                    for key in schema.get("required", [])
                }
            case "array":
                return [self._build_value(schema["items"], name)]
            case "integer":
                return max(schema.get("minimum", 1), min(1, schema.get("maximum", 1)))
            case "boolean":
                return True
        return self._build_string(schema, name)

    def _build_string(self, schema, name):
        if schema.get("format") == "uuid":
            return create_id() if name == "id" else self._create_record(name)
        if name == "password":
            return PASSWORD
        return FORMAT_EXAMPLES.get(schema.get("format"), "x" * schema.get("minLength", 1))
