"""Reminders. Each marks its row in the transaction that notifies, so it is sent exactly once."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.appointments.models import Appointment, AppointmentStatus
from amparo.clock import get_brasilia_date, get_current_time
from amparo.notifications.models import NotificationKind
from amparo.notifications.service import notify_person
from amparo.requests.models import ServiceRequest

ASSESSMENT_LEAD_TIME = timedelta(days=1)
REQUIREMENT_LEAD_TIME = timedelta(days=5)
BATCH_SIZE = 5000


async def send_assessment_reminders(session: AsyncSession) -> None:
    now = get_current_time()
    rows = await session.execute(
        select(Appointment, ServiceRequest.protocol)
        .join_from(Appointment, ServiceRequest)
        .where(
            Appointment.status == AppointmentStatus.BOOKED,
            Appointment.starts_at.between(now, now + ASSESSMENT_LEAD_TIME),
            Appointment.reminder_sent_at.is_(None),
        )
        .order_by(Appointment.starts_at)
        .limit(BATCH_SIZE)
        .with_for_update(of=Appointment, skip_locked=True)
    )
    for appointment, protocol in rows:
        appointment.reminder_sent_at = now
        await notify_person(
            session,
            person_id=appointment.person_id,
            kind=NotificationKind.ASSESSMENT_REMINDER,
            subject_id=appointment.request_id,
            protocol=protocol,
        )


async def send_requirement_reminders(session: AsyncSession) -> None:
    today = get_brasilia_date()
    due_date = ServiceRequest.requirement_due_date
    requests = await session.scalars(
        select(ServiceRequest)
        .where(
            due_date.between(today, today + REQUIREMENT_LEAD_TIME),
            due_date.is_distinct_from(ServiceRequest.reminded_due_date),
        )
        .order_by(due_date)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for request in requests:
        request.reminded_due_date = request.requirement_due_date
        await notify_person(
            session,
            person_id=request.person_id,
            kind=NotificationKind.REQUIREMENT_REMINDER,
            subject_id=request.id,
            protocol=request.protocol,
        )
