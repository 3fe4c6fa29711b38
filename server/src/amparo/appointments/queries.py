"""Reads of free slots and of appointments."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, and_, bindparam, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.accounts.models import User
from amparo.appointments.models import (
    MIN_CHANGE_NOTICE,
    Appointment,
    AppointmentStatus,
    AssessmentSlot,
)
from amparo.appointments.operator_schemas import (
    AppointmentFilters,
    AppointmentRecord,
    AppointmentRecordPage,
)
from amparo.appointments.schemas import AppointmentView, BranchAvailability, SlotView
from amparo.branches.models import Branch
from amparo.branches.schemas import BranchView
from amparo.catalogue.models import ServiceType
from amparo.clock import get_current_time
from amparo.database import Executor
from amparo.pagination import decode_cursor, paginate_statement, split_page
from amparo.persons.models import InsuredPerson
from amparo.persons.service import DISPLAY_NAME
from amparo.requests.models import ServiceRequest

MAX_SLOT_COUNT = 1440  # One for each minute, so a single day is never truncated.
MAX_APPOINTMENT_COUNT = 100

IS_BOOKABLE = and_(
    ~AssessmentSlot.taken,
    ~AssessmentSlot.withdrawn,
    AssessmentSlot.starts_at > bindparam("now"),
    AssessmentSlot.branch_id == Branch.id,
    Branch.active,
    Branch.offers_assessment,
)
IS_BOOKABLE_AT_BRANCH = and_(IS_BOOKABLE, AssessmentSlot.branch_id == bindparam("branch_id"))
START_COLUMNS = (
    AssessmentSlot.starts_at.label("start"),
    AssessmentSlot.local_date,
    AssessmentSlot.local_time,
)
SLOTS = select(AssessmentSlot.id, AssessmentSlot.branch_id, *START_COLUMNS).order_by(
    AssessmentSlot.starts_at
)
FREE_SLOTS = SLOTS.where(IS_BOOKABLE_AT_BRANCH).limit(MAX_SLOT_COUNT)
FREE_SLOTS_OF_DAY = FREE_SLOTS.where(
    AssessmentSlot.local_date == bindparam("local_date"),
    AssessmentSlot.starts_at.between(bindparam("earliest"), bindparam("latest")),
)
FREE_DATES = (
    select(AssessmentSlot.local_date)
    .where(IS_BOOKABLE_AT_BRANCH)
    .distinct()
    .order_by(AssessmentSlot.local_date)
)
FIRST_FREE_SLOT = (
    select(AssessmentSlot.local_date)
    .where(IS_BOOKABLE)
    .order_by(AssessmentSlot.starts_at)
    .limit(1)
    .correlate(Branch)
    .lateral()
)
AVAILABILITY = (
    select(Branch.id.label("branch_id"), FIRST_FREE_SLOT.c.local_date.label("next_free_date"))
    .join(FIRST_FREE_SLOT, true())
    .order_by(Branch.id)
)

APPOINTMENTS = (
    select(
        Appointment.id,
        Appointment.request_id,
        Appointment.slot_id,
        Appointment.status,
        Appointment.changed_by,
        Appointment.change_message,
        Appointment.created_at,
        ServiceRequest.protocol,
        ServiceType.name.label("service_name"),
        *START_COLUMNS,
        *(Branch.__table__.c[name].label(f"branch_{name}") for name in BranchView.model_fields),
    )
    .join_from(Appointment, AssessmentSlot)
    .join(Branch, Branch.id == Appointment.branch_id)
    .join(ServiceRequest, ServiceRequest.id == Appointment.request_id)
    .join(ServiceType)
)
OWN_APPOINTMENTS = (
    APPOINTMENTS.where(Appointment.person_id == bindparam("person_id"))
    .order_by(Appointment.status != AppointmentStatus.BOOKED, Appointment.created_at.desc())
    .limit(MAX_APPOINTMENT_COUNT)
)
APPOINTMENT_RECORDS = (
    APPOINTMENTS.add_columns(
        Appointment.person_id,
        DISPLAY_NAME.label("person_name"),
        User.phone,
    )
    .join(InsuredPerson, InsuredPerson.id == Appointment.person_id)
    .outerjoin(User, User.id == Appointment.person_id)
)


def compute_instant_bounds(first_date: date, last_date: date) -> tuple[datetime, datetime]:
    """Return instants that enclose these local dates anywhere in Brazil, for an index scan."""
    return (
        datetime.combine(first_date, time.min, UTC),
        datetime.combine(last_date, time.max, UTC) + timedelta(hours=5),
    )


async def load_availability(executor: Executor) -> list[BranchAvailability]:
    rows = await executor.execute(AVAILABILITY, {"now": get_current_time()})
    return [BranchAvailability.model_validate(row) for row in rows]


async def load_free_dates(executor: Executor, *, branch_id: UUID) -> list[date]:
    parameters = {"branch_id": branch_id, "now": get_current_time()}
    return list(await executor.scalars(FREE_DATES, parameters))


async def load_free_slots(
    executor: Executor, *, branch_id: UUID, local_date: date | None
) -> list[SlotView]:
    parameters: dict[str, object] = {"branch_id": branch_id, "now": get_current_time()}
    if local_date:
        earliest, latest = compute_instant_bounds(local_date, local_date)
        parameters |= {"local_date": local_date, "earliest": earliest, "latest": latest}
    rows = await executor.execute(FREE_SLOTS_OF_DAY if local_date else FREE_SLOTS, parameters)
    return [SlotView.model_validate(row) for row in rows]


def collect_appointment_fields(row: Row[*tuple[Any, ...]]) -> dict[str, Any]:
    fields = row._asdict()
    return fields | {
        "branch": {name: fields[f"branch_{name}"] for name in BranchView.model_fields},
        "change_deadline": row.start - MIN_CHANGE_NOTICE,
    }


async def load_own_appointments(executor: Executor, *, person_id: UUID) -> list[AppointmentView]:
    rows = await executor.execute(OWN_APPOINTMENTS, {"person_id": person_id})
    return [AppointmentView.model_validate(collect_appointment_fields(row)) for row in rows]


async def load_appointment(executor: Executor, *, appointment_id: UUID) -> AppointmentView:
    result = await executor.execute(APPOINTMENTS.where(Appointment.id == appointment_id))
    return AppointmentView.model_validate(collect_appointment_fields(result.one()))


async def load_record(session: AsyncSession, *, appointment_id: UUID) -> AppointmentRecord:
    result = await session.execute(APPOINTMENT_RECORDS.where(Appointment.id == appointment_id))
    return AppointmentRecord.model_validate(collect_appointment_fields(result.one()))


async def load_record_page(
    session: AsyncSession, *, filters: AppointmentFilters
) -> AppointmentRecordPage:
    """Return the appointments that match every filter, latest start first."""
    statement = paginate_statement(APPOINTMENT_RECORDS, Appointment.starts_at, Appointment.id)
    for column, value in (
        (Appointment.branch_id, filters.branch_id),
        (Appointment.person_id, filters.person_id),
        (Appointment.request_id, filters.request_id),
        (Appointment.status, filters.status),
    ):
        if value is not None:
            statement = statement.where(column == value)
    if day := filters.local_date:
        statement = statement.where(
            AssessmentSlot.local_date == day,
            Appointment.starts_at.between(*compute_instant_bounds(day, day)),
        )
    rows = await session.execute(statement, decode_cursor(filters.cursor))
    records = [AppointmentRecord.model_validate(collect_appointment_fields(row)) for row in rows]
    items, next_cursor = split_page(records, lambda record: (record.start, record.id))
    return AppointmentRecordPage(items=items, next_cursor=next_cursor)
