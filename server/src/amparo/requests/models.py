from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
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
    __table_args__ = (
        Index(None, "person_id", "updated_at", "id"),
        Index(
            None, "requirement_due_date", postgresql_where=text("requirement_due_date IS NOT NULL")
        ),
        Index(
            None, "appealed_request_id", postgresql_where=text("appealed_request_id IS NOT NULL")
        ),
        # The operators' queue and its filters.
        Index(None, "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "service_type_id", "created_at", "id"),
        Index(None, "contact_preference", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    protocol: Mapped[str] = mapped_column(unique=True)
    person_id: Mapped[UUID] = mapped_column(ForeignKey("insured_persons.id"))
    service_type_id: Mapped[UUID] = mapped_column(ForeignKey("service_types.id"))
    status: Mapped[RequestStatus] = mapped_column(default=RequestStatus.SUBMITTED)
    answers: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    # Snapshots, so that later edits to the form or to the periods do not change the request.
    answer_labels: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    period_review: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    appealed_request_id: Mapped[UUID | None] = mapped_column(ForeignKey("service_requests.id"))
    contact_preference: Mapped[ContactPreference] = mapped_column(default=ContactPreference.APP)
    requirement_due_date: Mapped[date | None]  # Set while the status is pending_requirement.
    reminded_due_date: Mapped[date | None]  # The deadline that the last reminder was about.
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
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())  # Orders equal times.


class RequestAttachment(Base):
    __tablename__ = "request_attachments"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    request_id: Mapped[UUID] = mapped_column(ForeignKey("service_requests.id"), index=True)
    upload_id: Mapped[UUID] = mapped_column(ForeignKey("uploads.id"), unique=True)
    field_key: Mapped[str | None]  # The form's photo field; None for a photo sent later.
    label: Mapped[str | None]
    sent_at: Mapped[CreationTime]
    replaced_at: Mapped[datetime | None]  # A replaced photo is kept, outside the limit of 5.
