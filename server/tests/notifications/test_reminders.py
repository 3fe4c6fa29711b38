from datetime import UTC, date, datetime, timedelta

import pytest

from amparo.appointments.models import AppointmentStatus
from amparo.database import database
from amparo.notifications.tasks import send_due_reminders
from amparo.requests.operator_schemas import DeadlineExtension
from amparo.requests.operator_service import extend_deadlines
from tests.notifications.helpers import create_booking, create_slot
from tests.support.factories import create_requirement
from tests.support.queries import list_notification_kinds

NOW = datetime(2027, 3, 10, 1, 0, tzinfo=UTC)  # 9 March, 22:00 in Brasília.


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(NOW)


async def run_reminders():
    async with database.begin() as session:
        await send_due_reminders(session)


@pytest.mark.parametrize(
    ("hours_until_start", "expected_kinds"), [(25, []), (24, ["assessment_reminder"]), (-1, [])]
)
async def test_assessment_is_reminded_within_a_day(user, hours_until_start, expected_kinds):
    await create_booking(user, NOW + timedelta(hours=hours_until_start))

    await run_reminders()

    assert await list_notification_kinds() == expected_kinds


async def test_cancelled_assessment_is_not_reminded(user):
    await create_booking(user, NOW + timedelta(hours=20), status=AppointmentStatus.CANCELLED)

    await run_reminders()

    assert await list_notification_kinds() == []


@pytest.mark.parametrize(
    ("due_date", "expected_kinds"),
    [
        (date(2027, 3, 15), []),
        (date(2027, 3, 14), ["requirement_reminder"]),
        (date(2027, 3, 9), ["requirement_reminder"]),
        (date(2027, 3, 8), []),
    ],
)
async def test_requirement_is_reminded_within_five_days(user, due_date, expected_kinds):
    await create_requirement(user, due_date)

    await run_reminders()

    assert await list_notification_kinds() == expected_kinds


async def test_second_run_sends_nothing_again(user, mailbox):
    await create_booking(user, NOW + timedelta(hours=20))
    await create_requirement(user, date(2027, 3, 14))

    await run_reminders()
    await run_reminders()

    assert sorted(message["Subject"] for message in await mailbox.collect_messages()) == [
        "Lembrete: o prazo do seu pedido está acabando",
        "Lembrete: seu atendimento está chegando",
    ]


async def test_two_overlapping_workers_send_each_reminder_once(user):
    await create_booking(user, NOW + timedelta(hours=20))
    await create_requirement(user, date(2027, 3, 14))

    async with database.begin() as first_worker_session:
        await send_due_reminders(first_worker_session)
        await run_reminders()

    assert sorted(await list_notification_kinds()) == [
        "assessment_reminder",
        "requirement_reminder",
    ]


async def test_extended_deadline_is_reminded_again(user, time_machine):
    await create_requirement(user, date(2027, 3, 14))
    await run_reminders()
    extension = DeadlineExtension(
        due_from=date(2027, 3, 1), new_due_date=date(2027, 3, 24), message="Prazo prorrogado."
    )
    async with database.begin() as session:
        await extend_deadlines(session, extension=extension)
    time_machine.shift(timedelta(days=10))

    await run_reminders()

    assert (await list_notification_kinds()).count("requirement_reminder") == 2


async def test_moved_booking_is_reminded_again(user, operator_client, time_machine):
    booking = await create_booking(user, NOW + timedelta(hours=20))
    await run_reminders()
    slot = await create_slot(NOW + timedelta(days=3))
    await operator_client.post(
        f"/operator/appointments/{booking.id}/reschedule",
        json={"slotId": str(slot.id), "message": "A agência estará fechada."},
    )
    time_machine.shift(timedelta(days=2, hours=1))

    await run_reminders()

    assert (await list_notification_kinds()).count("assessment_reminder") == 2
