from datetime import datetime

from sqlalchemy import Index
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
    __table_args__ = (Index(None, "at", "id"),)

    id: Mapped[PrimaryKey]
    operator_name: Mapped[str]
    action: Mapped[str]
    at: Mapped[CreationTime]
