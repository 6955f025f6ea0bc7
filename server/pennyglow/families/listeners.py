"""Changes to a family that later features react to, in the transaction that holds its lock."""

from collections.abc import Callable
from datetime import date

from pennyglow.families.models import Family

TimeZoneListener = Callable[[Family, date], None]
ChildDeletionListener = Callable[[Family], None]

_time_zone_listeners: list[TimeZoneListener] = []
_child_deletion_listeners: list[ChildDeletionListener] = []


def register_time_zone_listener(listener: TimeZoneListener) -> TimeZoneListener:
    _time_zone_listeners.append(listener)
    return listener


def register_child_deletion_listener(listener: ChildDeletionListener) -> ChildDeletionListener:
    _child_deletion_listeners.append(listener)
    return listener


def notify_time_zone_changed(family: Family, previous_today: date) -> None:
    """Call after time_zone changed. previous_today is the family's date in the previous zone."""
    for listener in _time_zone_listeners:
        listener(family, previous_today)


def notify_child_deleted(family: Family) -> None:
    """Call after deleting one of family's children."""
    for listener in _child_deletion_listeners:
        listener(family)
