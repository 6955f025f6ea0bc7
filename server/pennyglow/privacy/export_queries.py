"""The queries of an export. They follow foreign keys, so they cover any new table."""

import re
from collections.abc import Iterator
from typing import Any

from sqlalchemy import ColumnElement, Select, Table, or_, select

from pennyglow.accounts.models import Parent
from pennyglow.compass.models import CompassMessage, Conversation
from pennyglow.compass.service import list_exportable_messages
from pennyglow.database import Base
from pennyglow.families.models import Child
from pennyglow.jobs.models import OutboxJob
from pennyglow.wellbeing.alerts import select_visible_alerts
from pennyglow.wellbeing.models import Alert
from pennyglow.wellbeing.schemas import AlertResponse

SECRET_COLUMN_NAME = re.compile(r"(_hash|_token|secret)$")

# A job holds only ids, and its timing could reveal a child's request to talk to the other parent.
EXCLUDED_TABLE_NAMES = {OutboxJob.__tablename__}

Query = Select[*tuple[Any, ...]]


def build_export_queries(child: Child, parent: Parent) -> dict[str, Query]:
    """Return, by table name, the query for what parent may export about child."""
    conditions = _build_child_conditions(child)
    conditions |= _build_referenced_conditions(conditions)
    queries = {
        table.name: select(*_iterate_public_columns(table))
        .where(condition)
        .order_by(*([table.c.created_at] if "created_at" in table.c else []), *table.primary_key)
        for table, condition in conditions.items()
        if table.name not in EXCLUDED_TABLE_NAMES
    }
    for model, condition, column_names in _list_restrictions(child, parent):
        table = Base.metadata.tables[model.__tablename__]
        columns = [table.c[name] for name in column_names]
        queries[table.name] = queries[table.name].where(condition).with_only_columns(*columns)
    return queries


def _list_restrictions(
    child: Child, parent: Parent
) -> list[tuple[type[Base], ColumnElement[bool], list[str]]]:
    """The rows and columns of tables that could otherwise reveal a withheld conversation."""
    messages = list_exportable_messages(child)
    visible_alert_ids = select_visible_alerts(parent).with_only_columns(Alert.id).correlate(None)
    return [
        (
            CompassMessage,
            CompassMessage.id.in_([message.id for message in messages]),
            ["id", "conversation_id", "sender", "text", "sealed_text", "created_at"],
        ),
        (
            Conversation,
            Conversation.id.in_({message.conversation_id for message in messages}),
            ["id", "last_message_at"],
        ),
        (Alert, Alert.id.in_(visible_alert_ids), list(AlertResponse.model_fields)),
        (Parent, Parent.family_id == child.family_id, ["id", "display_name"]),
    ]


def _build_child_conditions(child: Child) -> dict[Table, ColumnElement[bool]]:
    """Match the child's row, the rows that refer to it, the rows that refer to those, and so on."""
    child_table = Base.metadata.tables[Child.__tablename__]
    conditions = {child_table: Child.id == child.id}
    for table in Base.metadata.sorted_tables:
        keys = [key for key in table.foreign_keys if key.column.table in conditions]
        direct_keys = [key for key in keys if key.column.table is child_table]
        if keys:
            conditions[table] = or_(
                *(
                    key.parent.in_(select(key.column).where(conditions[key.column.table]))
                    for key in direct_keys or keys
                )
            )
    return conditions


def _build_referenced_conditions(
    child_conditions: dict[Table, ColumnElement[bool]],
) -> dict[Table, ColumnElement[bool]]:
    """Match the family's rows that the child's rows refer to, such as chores and Payday runs."""
    conditions: dict[Table, list[ColumnElement[bool]]] = {}
    for table, condition in child_conditions.items():
        for key in table.foreign_keys:
            if key.column.table not in child_conditions:
                is_referenced = key.column.in_(select(key.parent).where(condition))
                conditions.setdefault(key.column.table, []).append(is_referenced)
    return {table: or_(*alternatives) for table, alternatives in conditions.items()}


def _iterate_public_columns(table: Table) -> Iterator[ColumnElement[Any]]:
    return (column for column in table.c if not SECRET_COLUMN_NAME.search(column.name))
