"""Runs one statement with JSON parameters and prints its rows as JSON, for end-to-end tests."""

import json
import sys

from sqlalchemy import create_engine, text

from dev.settings import create_dev_settings

if __name__ == "__main__":
    with create_engine(create_dev_settings().sqlalchemy_url).begin() as connection:
        result = connection.execute(text(sys.argv[1]), json.loads(sys.argv[2]))
        rows = [dict(row) for row in result.mappings()] if result.returns_rows else []
    print(json.dumps(rows, default=str))
