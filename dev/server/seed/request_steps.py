"""Takes a request through the server's own rules, at instants in the past."""

from uuid import UUID

import time_machine
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.catalogue.models import ServiceType
from amparo.requests.models import EventAuthor, RequestStatus
from amparo.requests.schemas import RequestSubmission
from amparo.requests.service import submit_request
from amparo.requests.transitions import lock_request, move_request
from seed.dates import build_instant
from seed.photos import create_upload


async def submit_past_request(
    session: AsyncSession,
    *,
    person_id: UUID,
    service_code: str,
    days_ago: int,
    answers: dict[str, str],
    photo_field: str,
    photo_count: int = 1,
) -> UUID:
    service_type_id = await session.scalar(
        select(ServiceType.id).where(ServiceType.code == service_code)
    )
    with time_machine.travel(build_instant(days_ago=days_ago, clock_time="10:12")):
        upload_ids = [await create_upload(session, person_id=person_id) for _ in range(photo_count)]
        submission = RequestSubmission.model_validate(
            {
                "serviceTypeId": service_type_id,
                "answers": answers,
                "photos": {photo_field: upload_ids},
            }
        )
        return await submit_request(session, person_id=person_id, submission=submission)


async def move_past_request(
    session: AsyncSession,
    request_id: UUID,
    status: RequestStatus,
    *,
    days_ago: int,
    author: EventAuthor = EventAuthor.OPERATOR,
    message: str | None = None,
) -> None:
    clock_time = "08:40" if status is RequestStatus.IN_ANALYSIS else "14:05"
    with time_machine.travel(build_instant(days_ago=days_ago, clock_time=clock_time)):
        request = await lock_request(session, request_id=request_id, owner_id=None)
        await move_request(session, request=request, status=status, author=author, message=message)
