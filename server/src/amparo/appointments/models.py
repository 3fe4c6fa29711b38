from datetime import date, datetime, time, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from amparo.database import Base, CreationTime, PrimaryKey
from amparo.requests.models import EventAuthor

# A user may reschedule or cancel until this long before the start.
MIN_CHANGE_NOTICE = timedelta(hours=24)


class AssessmentSlot(Base):
    __tablename__ = "assessment_slots"
    __table_args__ = (
        UniqueConstraint("branch_id", "starts_at"),
        # Only the free slots, so that finding the next one skips none that are taken.
        Index(
            None,
            "branch_id",
            "starts_at",
            postgresql_include=["local_date"],
            postgresql_where=text("NOT taken AND NOT withdrawn"),
        ),
    )

    id: Mapped[PrimaryKey]
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    starts_at: Mapped[datetime]
    # `starts_at` on the branch's clock, as the operator published it.
    local_date: Mapped[date]
    local_time: Mapped[time]
    taken: Mapped[bool] = mapped_column(default=False)
    withdrawn: Mapped[bool] = mapped_column(default=False)


class AppointmentStatus(StrEnum):
    BOOKED = "booked"
    CANCELLED = "cancelled"
    ATTENDED = "attended"
    MISSED = "missed"


class Appointment(Base):
    """Change a row only while holding the lock of its request."""

    __tablename__ = "appointments"
    __table_args__ = (
        Index(None, "slot_id", unique=True, postgresql_where=text("status <> 'cancelled'")),
        Index(None, "request_id", unique=True, postgresql_where=text("status = 'booked'")),
        Index(None, "request_id", "status"),
        Index(None, "person_id", "created_at"),
        # The operators' list and the reminders.
        Index(None, "starts_at", "id"),
        Index(None, "status", "starts_at", "id"),
        Index(None, "branch_id", "starts_at", "id"),
    )

    id: Mapped[PrimaryKey]
    person_id: Mapped[UUID] = mapped_column(ForeignKey("insured_persons.id"))
    request_id: Mapped[UUID] = mapped_column(ForeignKey("service_requests.id"))
    slot_id: Mapped[UUID] = mapped_column(ForeignKey("assessment_slots.id"))
    # Copies of the slot's columns, for the indexes.
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    starts_at: Mapped[datetime]
    status: Mapped[AppointmentStatus] = mapped_column(default=AppointmentStatus.BOOKED)
    # Who last rescheduled or cancelled it, and the reason that an operator gave.
    changed_by: Mapped[EventAuthor | None]
    change_message: Mapped[str | None]
    reminder_sent_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
