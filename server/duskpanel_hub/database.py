"""The declarative base, shared column types and connection errors."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, Engine, Enum, ForeignKey, MetaData, Text, exc
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from duskpanel_hub.clock import get_current_time
from duskpanel_hub.config import ConfigError

# A lost connection and an exhausted pool. Both are temporary.
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.TimeoutError)

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
SerialPrimaryKey = Annotated[int, mapped_column(BigInteger, primary_key=True)]
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)]
DefaultNow = Annotated[datetime, mapped_column(default=get_current_time)]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            # Stored as text, so that a new member needs no migration.
            StrEnum: Enum(StrEnum, native_enum=False, length=32),
        },
    )


def check_database_connection(engine: Engine) -> None:
    try:
        engine.connect().close()
    except exc.OperationalError as error:
        raise ConfigError(f"Cannot connect to DATABASE_URL: {summarize_error(error)}") from None


def summarize_error(error: Exception) -> str:
    """Return the first line of `error`, without the SQL and hints that follow it."""
    return str(error).partition("\n")[0]
