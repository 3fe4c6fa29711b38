"""What operators read: the queue, and a request with its requester."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.accounts.models import User
from amparo.catalogue.models import ServiceType
from amparo.errors import NotFoundError
from amparo.pagination import decode_cursor, paginate_statement, split_page
from amparo.persons.models import InsuredPerson
from amparo.persons.service import DISPLAY_NAME
from amparo.requests.detail import load_request_detail
from amparo.requests.models import RequestAttachment, ServiceRequest
from amparo.requests.operator_schemas import (
    OperatorRequestDetail,
    QueueEntry,
    QueueFilters,
    QueuePage,
)
from amparo.requests.summaries import SUMMARIES
from amparo.schemas import remove_separators

QUEUE = (
    SUMMARIES.add_columns(
        ServiceRequest.contact_preference,
        ServiceRequest.person_id,
        DISPLAY_NAME.label("person_name"),
        User.phone,
    )
    .join(InsuredPerson, InsuredPerson.id == ServiceRequest.person_id)
    .outerjoin(User, User.id == ServiceRequest.person_id)
)


async def load_queue_page(session: AsyncSession, *, filters: QueueFilters) -> QueuePage:
    """Return the requests that match every filter, most recently submitted first."""
    statement = paginate_statement(QUEUE, ServiceRequest.created_at, ServiceRequest.id)
    for column, value in (
        (ServiceRequest.status, filters.status),
        (ServiceType.code, filters.service_code),
        (ServiceRequest.contact_preference, filters.contact_preference),
        (ServiceRequest.person_id, filters.person_id),
        (ServiceRequest.protocol, filters.protocol),
    ):
        if value is not None:
            statement = statement.where(column == value)
    rows = await session.execute(statement, decode_cursor(filters.cursor))
    entries = [QueueEntry.model_validate(row) for row in rows]
    items, next_cursor = split_page(entries, lambda entry: (entry.created_at, entry.id))
    return QueuePage(items=items, next_cursor=next_cursor)


async def load_operator_detail(session: AsyncSession, *, request_id: UUID) -> OperatorRequestDetail:
    detail = await load_request_detail(session, request_id=request_id, owner_id=None)
    entry = (await session.execute(QUEUE.where(ServiceRequest.id == request_id))).one()
    return OperatorRequestDetail.model_validate(entry._asdict() | dict(detail))


async def get_request_id(session: AsyncSession, *, protocol: str) -> UUID:
    """`protocol` may have the spaces with which the app shows it."""
    request_id = await session.scalar(
        select(ServiceRequest.id).where(ServiceRequest.protocol == remove_separators(protocol))
    )
    if request_id is None:
        raise NotFoundError(f"No request has protocol {protocol!r}")
    return request_id


async def check_request_photo(session: AsyncSession, *, request_id: UUID, upload_id: UUID) -> None:
    attachment_id = await session.scalar(
        select(RequestAttachment.id).where(
            RequestAttachment.request_id == request_id, RequestAttachment.upload_id == upload_id
        )
    )
    if attachment_id is None:
        raise NotFoundError(f"Request {request_id} has no photo {upload_id}")
