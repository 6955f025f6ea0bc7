from flask import Flask


def seed_demo_family(app: Flask) -> None:
    """Create the demo family, unless it exists."""
