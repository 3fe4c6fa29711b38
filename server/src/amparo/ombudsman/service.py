"""A person's messages to the ombudsman."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.catalogue.models import ServiceType
from amparo.clock import compute_due_date, get_current_time
from amparo.database import Executor
from amparo.errors import NotFoundError
from amparo.ombudsman.models import OmbudsmanMessage
from amparo.ombudsman.schemas import (
    OmbudsmanDetail,
    OmbudsmanMessageInput,
    OmbudsmanPage,
    OmbudsmanSummary,
)
from amparo.pagination import decode_cursor, paginate_statement, split_page
from amparo.protocols import generate_protocol
from amparo.requests.models import ServiceRequest
from amparo.requests.transitions import lock_request

IS_OWN_MESSAGE = OmbudsmanMessage.person_id == bindparam("person_id")
SUMMARY_PAGE = paginate_statement(
    select(
        OmbudsmanMessage.id,
        OmbudsmanMessage.protocol,
        OmbudsmanMessage.kind,
        OmbudsmanMessage.subject,
        OmbudsmanMessage.status,
        OmbudsmanMessage.due_date,
        OmbudsmanMessage.created_at,
    ).where(IS_OWN_MESSAGE),
    OmbudsmanMessage.created_at,
    OmbudsmanMessage.id,
)
DETAILS = (
    select(
        OmbudsmanMessage.__table__,
        ServiceRequest.protocol.label("request_protocol"),
        ServiceType.name.label("request_service_name"),
    )
    .outerjoin(ServiceRequest, ServiceRequest.id == OmbudsmanMessage.request_id)
    .outerjoin(ServiceType, ServiceType.id == ServiceRequest.service_type_id)
)
OWN_DETAIL = DETAILS.where(IS_OWN_MESSAGE, OmbudsmanMessage.id == bindparam("message_id"))


class MessageNotFoundError(NotFoundError):
    def __init__(self, message_id: UUID) -> None:
        super().__init__(f"Ombudsman message {message_id} does not exist")


async def load_message_page(
    executor: Executor, *, person_id: UUID, cursor: str | None
) -> OmbudsmanPage:
    rows = await executor.execute(SUMMARY_PAGE, {"person_id": person_id, **decode_cursor(cursor)})
    summaries = [OmbudsmanSummary.model_validate(row) for row in rows]
    items, next_cursor = split_page(summaries, lambda summary: (summary.created_at, summary.id))
    return OmbudsmanPage(items=items, next_cursor=next_cursor)


async def load_message(executor: Executor, *, person_id: UUID, message_id: UUID) -> OmbudsmanDetail:
    parameters = {"person_id": person_id, "message_id": message_id}
    row = (await executor.execute(OWN_DETAIL, parameters)).first()
    if row is None:
        raise MessageNotFoundError(message_id)
    return OmbudsmanDetail.model_validate(row)


async def submit_message(
    session: AsyncSession, *, person_id: UUID, content: OmbudsmanMessageInput
) -> UUID:
    if content.request_id:
        await lock_request(session, request_id=content.request_id, owner_id=person_id)
    now = get_current_time()
    message = OmbudsmanMessage(
        protocol=await generate_protocol(session),
        person_id=person_id,
        created_at=now,
        due_date=compute_due_date(now),
        **content.model_dump(),
    )
    session.add(message)
    await session.flush()
    return message.id
