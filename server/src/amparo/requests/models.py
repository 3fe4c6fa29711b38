from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from amparo.database import Base, CreationTime, PrimaryKey


class RequestStatus(StrEnum):
    SUBMITTED = "submitted"
    IN_ANALYSIS = "in_analysis"
    PENDING_REQUIREMENT = "pending_requirement"
    ASSESSMENT_SCHEDULED = "assessment_scheduled"
    APPROVED = "approved"
    DENIED = "denied"
    CANCELLED = "cancelled"


CLOSED_STATUSES = (RequestStatus.APPROVED, RequestStatus.DENIED, RequestStatus.CANCELLED)


class EventAuthor(StrEnum):
    USER = "user"
    OPERATOR = "operator"
    SYSTEM = "system"


class EventKind(StrEnum):
    STATUS_CHANGED = "status_changed"
    MESSAGE_ADDED = "message_added"
    DOCUMENTS_SENT = "documents_sent"
    DEADLINE_EXTENDED = "deadline_extended"
    ASSESSMENT_RESCHEDULED = "assessment_rescheduled"


class ContactPreference(StrEnum):
    APP = "app"
    EMAIL = "email"
    PHONE = "phone"


class ServiceRequest(Base):
    __tablename__ = "service_requests"
    __table_args__ = (Index(None, "person_id", "updated_at", "id"),)

    id: Mapped[PrimaryKey]
    protocol: Mapped[str] = mapped_column(unique=True)
    person_id: Mapped[UUID] = mapped_column(ForeignKey("insured_persons.id"))
    service_type_id: Mapped[UUID] = mapped_column(ForeignKey("service_types.id"))
    status: Mapped[RequestStatus] = mapped_column(default=RequestStatus.SUBMITTED)
    answers: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    contact_preference: Mapped[ContactPreference] = mapped_column(default=ContactPreference.APP)
    requirement_due_date: Mapped[date | None]  # Set while the status is pending_requirement.
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]


class RequestEvent(Base):
    __tablename__ = "request_events"

    id: Mapped[PrimaryKey]
    request_id: Mapped[UUID] = mapped_column(ForeignKey("service_requests.id"), index=True)
    kind: Mapped[EventKind]
    status: Mapped[RequestStatus]
    message: Mapped[str | None]
    author: Mapped[EventAuthor]
    at: Mapped[CreationTime]
