"""The ombudsman's queue. A message goes from received to answered, and from either to closed."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from amparo.clock import get_current_time
from amparo.notifications.models import NotificationKind
from amparo.notifications.service import notify_person
from amparo.ombudsman.models import OmbudsmanMessage, OmbudsmanStatus
from amparo.ombudsman.schemas import OmbudsmanQueueEntry, OmbudsmanQueueFilters, OmbudsmanQueuePage
from amparo.ombudsman.service import DETAILS, MessageNotFoundError
from amparo.pagination import decode_cursor, paginate_statement, split_page
from amparo.persons.models import InsuredPerson
from amparo.persons.service import DISPLAY_NAME
from amparo.requests.transitions import IllegalTransitionError

QUEUE = DETAILS.add_columns(DISPLAY_NAME.label("person_name")).join(
    InsuredPerson, InsuredPerson.id == OmbudsmanMessage.person_id
)


async def load_queue_page(
    session: AsyncSession, *, filters: OmbudsmanQueueFilters
) -> OmbudsmanQueuePage:
    statement = paginate_statement(QUEUE, OmbudsmanMessage.created_at, OmbudsmanMessage.id)
    for name, value in filters.model_dump(exclude={"cursor"}, exclude_none=True).items():
        statement = statement.where(OmbudsmanMessage.__table__.columns[name] == value)
    rows = await session.execute(statement, decode_cursor(filters.cursor))
    entries = [OmbudsmanQueueEntry.model_validate(row) for row in rows]
    items, next_cursor = split_page(entries, lambda entry: (entry.created_at, entry.id))
    return OmbudsmanQueuePage(items=items, next_cursor=next_cursor)


async def load_queue_entry(session: AsyncSession, *, message_id: UUID) -> OmbudsmanQueueEntry:
    row = (await session.execute(QUEUE.where(OmbudsmanMessage.id == message_id))).first()
    if row is None:
        raise MessageNotFoundError(message_id)
    return OmbudsmanQueueEntry.model_validate(row)


async def lock_message(session: AsyncSession, *, message_id: UUID) -> OmbudsmanMessage:
    message = await session.get(OmbudsmanMessage, message_id, with_for_update=True)
    if message is None:
        raise MessageNotFoundError(message_id)
    return message


async def answer_message(session: AsyncSession, *, message_id: UUID, answer: str) -> None:
    message = await lock_message(session, message_id=message_id)
    if message.status is not OmbudsmanStatus.RECEIVED:
        raise IllegalTransitionError(f"Ombudsman message {message_id} is already {message.status}")
    message.status = OmbudsmanStatus.ANSWERED
    message.answer = answer
    message.answered_at = get_current_time()
    await session.flush()
    await notify_person(
        session,
        person_id=message.person_id,
        kind=NotificationKind.OMBUDSMAN_ANSWERED,
        subject_id=message.id,
        protocol=message.protocol,
    )


async def close_message(session: AsyncSession, *, message_id: UUID) -> None:
    message = await lock_message(session, message_id=message_id)
    if message.status is not OmbudsmanStatus.CLOSED:
        message.status = OmbudsmanStatus.CLOSED
        message.closed_at = get_current_time()
        await session.flush()
