from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from amparo.database import Transaction
from amparo.ombudsman import operator_service
from amparo.ombudsman.schemas import (
    OmbudsmanAnswer,
    OmbudsmanQueueEntry,
    OmbudsmanQueueFilters,
    OmbudsmanQueuePage,
)

router = APIRouter(tags=["ombudsman"])


@router.get("/ombudsman")
async def list_ombudsman_queue(
    session: Transaction, filters: Annotated[OmbudsmanQueueFilters, Query()]
) -> OmbudsmanQueuePage:
    """The messages that match every filter, newest first."""
    return await operator_service.load_queue_page(session, filters=filters)


@router.get("/ombudsman/{message_id}")
async def get_queued_ombudsman_message(
    session: Transaction, message_id: UUID
) -> OmbudsmanQueueEntry:
    return await operator_service.load_queue_entry(session, message_id=message_id)


@router.post("/ombudsman/{message_id}/answer")
async def answer_ombudsman_message(
    session: Transaction, message_id: UUID, body: OmbudsmanAnswer
) -> OmbudsmanQueueEntry:
    """Answer a received message and notify its author. Errors: illegal_transition."""
    await operator_service.answer_message(session, message_id=message_id, answer=body.answer)
    return await operator_service.load_queue_entry(session, message_id=message_id)


@router.post("/ombudsman/{message_id}/close")
async def close_ombudsman_message(session: Transaction, message_id: UUID) -> OmbudsmanQueueEntry:
    """Close a message, answered or not. Repeating it changes nothing."""
    await operator_service.close_message(session, message_id=message_id)
    return await operator_service.load_queue_entry(session, message_id=message_id)
