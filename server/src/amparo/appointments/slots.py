"""Publishing and withdrawing a branch's slots."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.appointments.errors import BranchWithoutAssessmentsError
from amparo.appointments.models import Appointment, AppointmentStatus, AssessmentSlot
from amparo.appointments.operator_schemas import DateRange, SlotPattern, SlotRecord, SlotWithdrawal
from amparo.appointments.queries import SLOTS, compute_instant_bounds
from amparo.appointments.service import cancel_appointment
from amparo.branches.models import Dataset
from amparo.branches.service import get_branch
from amparo.branches.snapshots import renew_dataset_version
from amparo.clock import get_current_time
from amparo.requests.models import ServiceRequest

# Publishing a withdrawn slot offers it again. Any other existing slot stays as it is.
INSERT_SLOT = (
    insert(AssessmentSlot)
    .on_conflict_do_update(
        index_elements=[AssessmentSlot.branch_id, AssessmentSlot.starts_at],
        set_={"withdrawn": False},
        where=AssessmentSlot.withdrawn.is_(True),
    )
    .returning(AssessmentSlot.id)
)


def expand_pattern(pattern: SlotPattern, time_zone: ZoneInfo) -> list[datetime]:
    day_count = (pattern.last_date - pattern.first_date).days + 1
    days = (pattern.first_date + timedelta(days=offset) for offset in range(day_count))
    return [
        datetime.combine(day, local_time, time_zone)
        for day in days
        if day.isoweekday() in pattern.weekdays and day not in pattern.excluded_dates
        for local_time in sorted(set(pattern.times))
    ]


async def publish_slots(session: AsyncSession, *, branch_id: UUID, pattern: SlotPattern) -> int:
    """Return the number of slots newly offered. Times in the past are skipped."""
    branch = await get_branch(session, branch_id=branch_id)
    if not (branch.active and branch.offers_assessment):
        raise BranchWithoutAssessmentsError(f"Branch {branch.code} does not offer assessments")
    now = get_current_time()
    rows = [
        {
            "branch_id": branch_id,
            "starts_at": start,
            "local_date": start.date(),
            "local_time": start.time(),
        }
        for start in expand_pattern(pattern, ZoneInfo(branch.time_zone))
        if start > now
    ]
    if not rows:
        return 0
    slot_ids = await session.scalars(INSERT_SLOT, rows)
    await renew_dataset_version(session, dataset=Dataset.SLOTS)
    return len(slot_ids.all())


async def withdraw_slots(
    session: AsyncSession, *, branch_id: UUID, withdrawal: SlotWithdrawal
) -> tuple[int, int]:
    """Withdraw future slots and cancel their bookings. Return the number of each."""
    await get_branch(session, branch_id=branch_id)
    is_affected = and_(
        _match_range(branch_id, withdrawal), AssessmentSlot.starts_at > get_current_time()
    )
    if withdrawal.times:
        is_affected &= AssessmentSlot.local_time.in_(withdrawal.times)

    # Requests before slots, the order in which users take these locks.
    await _lock_bookings(session, is_affected)
    slot_ids = await session.scalars(
        update(AssessmentSlot)
        .where(is_affected, ~AssessmentSlot.withdrawn)
        .values(withdrawn=True)
        .returning(AssessmentSlot.id)
    )
    # Read again, to include a booking that was committed before the slots were withdrawn.
    appointment_ids = await _lock_bookings(session, is_affected)
    for appointment_id in appointment_ids:
        await cancel_appointment(
            session, appointment_id=appointment_id, owner_id=None, message=withdrawal.message
        )
    await renew_dataset_version(session, dataset=Dataset.SLOTS)
    return len(slot_ids.all()), len(appointment_ids)


async def load_slot_records(
    session: AsyncSession, *, branch_id: UUID, date_range: DateRange
) -> list[SlotRecord]:
    await get_branch(session, branch_id=branch_id)
    statement = SLOTS.add_columns(AssessmentSlot.taken, AssessmentSlot.withdrawn)
    rows = await session.execute(statement.where(_match_range(branch_id, date_range)))
    return [SlotRecord.model_validate(row) for row in rows]


def _match_range(branch_id: UUID, date_range: DateRange) -> ColumnElement[bool]:
    dates = (date_range.first_date, date_range.last_date)
    return and_(
        AssessmentSlot.branch_id == branch_id,
        AssessmentSlot.local_date.between(*dates),
        AssessmentSlot.starts_at.between(*compute_instant_bounds(*dates)),
    )


async def _lock_bookings(
    session: AsyncSession, slot_condition: ColumnElement[bool]
) -> Sequence[UUID]:
    """Lock the requests booked in the matching slots, and return the ids of their appointments."""
    appointment_ids = await session.scalars(
        select(Appointment.id)
        .join(AssessmentSlot)
        .join(ServiceRequest, ServiceRequest.id == Appointment.request_id)
        .where(slot_condition, Appointment.status == AppointmentStatus.BOOKED)
        .order_by(ServiceRequest.id)
        .with_for_update(of=ServiceRequest)
    )
    return appointment_ids.all()
