from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from amparo.database import Base, CreationTime, PrimaryKey


class OmbudsmanKind(StrEnum):
    SUGGESTION = "suggestion"
    COMPLIMENT = "compliment"
    COMPLAINT = "complaint"
    REQUEST = "request"


class OmbudsmanStatus(StrEnum):
    RECEIVED = "received"
    ANSWERED = "answered"
    CLOSED = "closed"


class OmbudsmanMessage(Base):
    __tablename__ = "ombudsman_messages"
    __table_args__ = (
        Index(None, "person_id", "created_at", "id"),
        # The operators' queue and its filters.
        Index(None, "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "kind", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    protocol: Mapped[str] = mapped_column(unique=True)
    person_id: Mapped[UUID] = mapped_column(ForeignKey("insured_persons.id"))
    kind: Mapped[OmbudsmanKind]
    subject: Mapped[str]
    text: Mapped[str]
    request_id: Mapped[UUID | None] = mapped_column(ForeignKey("service_requests.id"))
    status: Mapped[OmbudsmanStatus] = mapped_column(default=OmbudsmanStatus.RECEIVED)
    due_date: Mapped[date]
    answer: Mapped[str | None]
    created_at: Mapped[CreationTime]
    answered_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
