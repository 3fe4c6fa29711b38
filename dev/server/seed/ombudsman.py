"""The worker's ombudsman messages: one in each status."""

from uuid import UUID

import time_machine
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.ombudsman.models import OmbudsmanKind
from amparo.ombudsman.operator_service import answer_message, close_message
from amparo.ombudsman.schemas import OmbudsmanMessageInput
from amparo.ombudsman.service import submit_message
from amparo.requests.models import RequestStatus, ServiceRequest
from seed.dates import build_instant
from seed.people import WORKER_ID


def travel_back(*, days_ago: int) -> time_machine.travel:
    return time_machine.travel(build_instant(days_ago=days_ago, clock_time="11:25"))


async def submit_past_message(
    session: AsyncSession, content: OmbudsmanMessageInput, *, days_ago: int
) -> UUID:
    with travel_back(days_ago=days_ago):
        return await submit_message(session, person_id=WORKER_ID, content=content)


async def seed_closed_message(session: AsyncSession) -> None:
    content = OmbudsmanMessageInput(
        kind=OmbudsmanKind.COMPLIMENT,
        subject="Atendimento por telefone",
        text="A atendente explicou tudo com muita calma. Fiquei muito satisfeita.",
    )
    message_id = await submit_past_message(session, content, days_ago=80)
    with travel_back(days_ago=75):
        answer = "Ficamos felizes. Seu elogio foi enviado à equipe."
        await answer_message(session, message_id=message_id, answer=answer)
        await close_message(session, message_id=message_id)


async def seed_answered_message(session: AsyncSession) -> None:
    content = OmbudsmanMessageInput(
        kind=OmbudsmanKind.SUGGESTION,
        subject="Mais cadeiras na agência",
        text="Esperei quase uma hora em pé. Seria bom ter mais cadeiras para os idosos.",
    )
    message_id = await submit_past_message(session, content, days_ago=24)
    with travel_back(days_ago=9):
        answer = "Obrigado pela sugestão. A agência recebeu 20 cadeiras nesta semana."
        await answer_message(session, message_id=message_id, answer=answer)


async def seed_received_message(session: AsyncSession) -> None:
    request_id = await session.scalar(
        select(ServiceRequest.id).where(
            ServiceRequest.person_id == WORKER_ID,
            ServiceRequest.status == RequestStatus.IN_ANALYSIS,
        )
    )
    content = OmbudsmanMessageInput(
        kind=OmbudsmanKind.COMPLAINT,
        subject="Demora na análise",
        text="Meu pedido continua em análise e não recebi nenhum aviso.",
        request_id=request_id,
    )
    await submit_past_message(session, content, days_ago=2)


async def seed_ombudsman(session: AsyncSession) -> None:
    await seed_closed_message(session)
    await seed_answered_message(session)
    await seed_received_message(session)
