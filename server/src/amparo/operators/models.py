from collections.abc import Iterable
from datetime import datetime

from sqlalchemy import Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from amparo.database import Base, CreationTime, PrimaryKey


class OperatorKey(Base):
    __tablename__ = "operator_keys"

    id: Mapped[PrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    key_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]
    revoked_at: Mapped[datetime | None]


class AuditEntry(Base):
    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "at", "id"),
        Index(None, "operator_name", "at", "id"),
        Index(None, "record_keys", postgresql_using="gin"),
    )

    id: Mapped[PrimaryKey]
    operator_name: Mapped[str]
    action: Mapped[str]
    record_keys: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    at: Mapped[CreationTime]

    def add_record_keys(self, keys: Iterable[object]) -> None:
        """Name records that the call touches. Use a person's id, never their CPF."""
        self.record_keys = list(dict.fromkeys([*self.record_keys, *map(str, keys)]))
