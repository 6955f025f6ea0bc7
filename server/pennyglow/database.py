"""The declarative base, the session and column types shared by all models."""

import enum
import uuid
from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Any, ClassVar, TypeVarTuple

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    DateTime,
    Enum,
    ForeignKey,
    MetaData,
    Row,
    Select,
    Text,
    Uuid,
    any_,
    bindparam,
)
from sqlalchemy.orm import DeclarativeBase, QueryableAttribute, mapped_column

from pennyglow.clock import get_current_time
from pennyglow.connection_pool import IdleCheckingPool

Columns = TypeVarTuple("Columns")

PrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
CreatedAt = Annotated[datetime, mapped_column(default=get_current_time)]
Amount = Annotated[int, mapped_column(BigInteger)]
"""Money in the minor unit of the family's currency."""

# Deleting a family or a child cascades to every row that holds one of these keys.
FamilyId = Annotated[uuid.UUID, mapped_column(ForeignKey("family.id", ondelete="CASCADE"))]
ChildId = Annotated[uuid.UUID, mapped_column(ForeignKey("child.id", ondelete="CASCADE"))]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(
    metadata=Base.metadata,
    session_options={"expire_on_commit": False},
    engine_options={
        # Bound parameters can hold a child's text, which must not reach a log in an exception.
        "hide_parameters": True,
        # An overflow connection is closed after one request, together with its prepared statements.
        "pool_size": 20,
        "max_overflow": 0,
        "pool_use_lifo": True,
        "poolclass": IdleCheckingPool,
    },
)


def fetch_rows(statement: Select[*Columns], **parameters: object) -> Sequence[Row[*Columns]]:
    """Run a statement that selects only columns, without the ORM's cost of loading objects.

    On a frequent path statement is a module constant: building one costs more than running it.
    """
    db.session.flush()
    return db.session.connection().execute(statement, parameters).all()


def begin_autocommit() -> None:
    """Run without BEGIN and COMMIT until the session's next commit, which saves two round trips.

    Under READ COMMITTED, reads give the same results. Commit before any write or lock.
    """
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def is_in_array(column: QueryableAttribute[uuid.UUID], parameter_name: str) -> ColumnElement[bool]:
    """Like IN, with the same SQL for a list of any length, so that it is compiled only once."""
    return column == any_(bindparam(parameter_name, type_=ARRAY(Uuid)))
