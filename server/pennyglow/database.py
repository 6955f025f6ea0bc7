"""The declarative base, the session and column types shared by all models."""

import enum
import uuid
from datetime import datetime
from typing import Annotated, Any, ClassVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import BigInteger, DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column

from pennyglow.clock import get_current_time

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
    # Bound parameters can hold a child's text, which must not reach a log through an exception.
    engine_options={"hide_parameters": True, "pool_size": 10, "pool_pre_ping": True},
)
