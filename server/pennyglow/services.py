"""Lookup of the implementations that an entry point passes to create_app."""

from collections.abc import Callable
from typing import TypeVar, cast

from flask import current_app

T = TypeVar("T")

Services = dict[type, object]
"""Maps an interface (a Protocol or class) to its implementation."""


def get_service(interface: Callable[..., T]) -> T:
    return cast(T, current_app.extensions["services"][interface])
