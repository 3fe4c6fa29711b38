"""Slots for the next six months, and the means to book one."""

from datetime import time, timedelta
from uuid import UUID

import time_machine
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.appointments.models import AssessmentSlot
from amparo.appointments.operator_schemas import SlotPattern
from amparo.appointments.service import book_appointment
from amparo.appointments.slots import publish_slots
from amparo.branches.models import Branch
from seed.branches import CENTRAL_BRANCH_CODE
from seed.dates import TODAY, build_instant

TIMES = [time(8), time(8, 40), time(9, 20), time(10, 40), time(13, 20), time(14)]
WEEKDAY_PATTERNS = [[2, 3, 4], [1, 3, 5], [2, 4]]


async def seed_slots(session: AsyncSession) -> None:
    branch_ids = await session.scalars(
        select(Branch.id).where(Branch.offers_assessment).order_by(Branch.code)
    )
    for index, branch_id in enumerate(branch_ids.all()):
        pattern = SlotPattern(
            first_date=TODAY + timedelta(days=2 + index % 5),
            last_date=TODAY + timedelta(days=180),
            weekdays=WEEKDAY_PATTERNS[index % len(WEEKDAY_PATTERNS)],
            times=TIMES,
        )
        await publish_slots(session, branch_id=branch_id, pattern=pattern)


async def book_next_week(
    session: AsyncSession, *, person_id: UUID, request_id: UUID, days_ago: int
) -> None:
    """Book, `days_ago` days before today, a slot at the central branch a week or so from now."""
    slot_ids = await session.scalars(
        select(AssessmentSlot.id)
        .join(Branch)
        .where(
            Branch.code == CENTRAL_BRANCH_CODE,
            AssessmentSlot.local_date >= TODAY + timedelta(days=7),
            AssessmentSlot.local_time == time(9, 20),
        )
        .order_by(AssessmentSlot.starts_at)
        .limit(1)
    )
    with time_machine.travel(build_instant(days_ago=days_ago, clock_time="14:05")):
        await book_appointment(
            session, person_id=person_id, request_id=request_id, slot_id=slot_ids.one()
        )
