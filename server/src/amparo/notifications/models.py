from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from amparo.database import Base, CreationTime, PrimaryKey
from amparo.requests.models import RequestStatus


class NotificationKind(StrEnum):
    STATUS_CHANGED = "status_changed"
    MESSAGE_ADDED = "message_added"
    DEADLINE_EXTENDED = "deadline_extended"
    ASSESSMENT_RESCHEDULED = "assessment_rescheduled"
    ASSESSMENT_CANCELLED = "assessment_cancelled"
    ASSESSMENT_REMINDER = "assessment_reminder"
    REQUIREMENT_REMINDER = "requirement_reminder"
    OMBUDSMAN_ANSWERED = "ombudsman_answered"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "person_id", "created_at", "id"),
        Index("ix_notifications_unread", "person_id", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    person_id: Mapped[UUID] = mapped_column(ForeignKey("insured_persons.id"))
    kind: Mapped[NotificationKind]
    subject_id: Mapped[UUID]  # An ombudsman message for ombudsman_answered, otherwise a request.
    protocol: Mapped[str]
    status: Mapped[RequestStatus | None]
    created_at: Mapped[CreationTime]
    read_at: Mapped[datetime | None]
