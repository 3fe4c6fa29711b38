import asyncio
import json
from datetime import date, time
from uuid import uuid4

from amparo.appointments.models import Appointment, AssessmentSlot
from amparo.branches.models import Branch
from amparo.database import database
from amparo.notifications.models import NotificationKind
from amparo.notifications.service import notify_person
from amparo.requests.models import RequestStatus
from tests.support.factories import create_request, save_row

RECEIVE_TIMEOUT_SECONDS = 30


async def add_notification(session, user, **overrides):
    values = {
        "person_id": user.id,
        "kind": NotificationKind.MESSAGE_ADDED,
        "subject_id": uuid4(),
        "protocol": "202700000001",
    }
    await notify_person(session, **values | overrides)


async def commit_notification(user, **overrides):
    async with database.begin() as session:
        await add_notification(session, user, **overrides)


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), RECEIVE_TIMEOUT_SECONDS))


async def receive_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
    return socket.close_code


async def create_slot(starts_at, **overrides):
    branch = await save_row(
        Branch(
            code=str(uuid4()),
            name="Agência Centro",
            state="MG",
            city="Belo Horizonte",
            address="Rua das Acácias, 100",
            lat=-19.9,
            lng=-43.9,
            hours="7h às 17h",
            time_zone="America/Sao_Paulo",
            offers_assessment=True,
        )
    )
    values = {"local_date": date(2027, 3, 10), "local_time": time(9, 20)} | overrides
    return await save_row(AssessmentSlot(branch_id=branch.id, starts_at=starts_at, **values))


async def create_booking(user, starts_at, **overrides):
    request = await create_request(user, status=RequestStatus.ASSESSMENT_SCHEDULED)
    slot = await create_slot(starts_at, taken=True)
    return await save_row(
        Appointment(
            person_id=user.id,
            request_id=request.id,
            slot_id=slot.id,
            branch_id=slot.branch_id,
            starts_at=starts_at,
            **overrides,
        )
    )
