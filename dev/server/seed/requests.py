"""The worker's requests: one in each status."""

from datetime import timedelta
from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from amparo.requests.models import EventAuthor, RequestStatus
from seed.assessments import book_next_week
from seed.dates import TODAY
from seed.people import WORKER_ID
from seed.request_steps import move_past_request, submit_past_request

submit_worker_request = partial(submit_past_request, person_id=WORKER_ID)


def format_past_date(*, days_ago: int) -> str:
    return (TODAY - timedelta(days=days_ago)).isoformat()


async def seed_cancelled_request(session: AsyncSession) -> None:
    request_id = await submit_worker_request(
        session,
        service_code="contribution_certificate",
        days_ago=480,
        answers={"receivingBody": "Prefeitura de Contagem"},
        photo_field="employmentProof",
    )
    await move_past_request(
        session, request_id, RequestStatus.CANCELLED, days_ago=479, author=EventAuthor.USER
    )


async def seed_approved_request(session: AsyncSession) -> None:
    request_id = await submit_worker_request(
        session,
        service_code="correct_employment_record",
        days_ago=160,
        answers={
            "problem": "missing_end_date",
            "employer": "Padaria Flor do Trigo",
            "startDate": f"{TODAY.year - 14}-02-01",
            "endDate": f"{TODAY.year - 10}-06-30",
        },
        photo_field="workProof",
    )
    await move_past_request(session, request_id, RequestStatus.IN_ANALYSIS, days_ago=150)
    message = "A data de saída foi incluída no seu extrato de contribuições."
    await move_past_request(
        session, request_id, RequestStatus.APPROVED, days_ago=129, message=message
    )


async def seed_denied_request(session: AsyncSession) -> None:
    request_id = await submit_worker_request(
        session,
        service_code="accident_benefit",
        days_ago=75,
        answers={
            "accidentDate": format_past_date(days_ago=260),
            "accidentKind": "commute",
            "lastingEffect": "Perdi parte da força no punho direito depois de uma queda.",
        },
        photo_field="medicalReport",
    )
    await move_past_request(session, request_id, RequestStatus.IN_ANALYSIS, days_ago=66)
    message = "O laudo enviado não mostra redução permanente da capacidade para o trabalho."
    await move_past_request(session, request_id, RequestStatus.DENIED, days_ago=18, message=message)


async def seed_request_in_analysis(session: AsyncSession) -> None:
    request_id = await submit_worker_request(
        session,
        service_code="change_bank_account",
        days_ago=16,
        answers={
            "bankCode": "001",
            "branch": "1234",
            "account": "56789-0",
            "accountKind": "checking",
        },
        photo_field="identityCard",
    )
    await move_past_request(session, request_id, RequestStatus.IN_ANALYSIS, days_ago=13)


async def seed_submitted_request(session: AsyncSession) -> None:
    await submit_worker_request(
        session,
        service_code="correct_personal_data",
        days_ago=14,
        answers={"field": "mother_name", "correctValue": "Maria da Conceição Duarte"},
        photo_field="document",
    )


async def seed_request_with_assessment(session: AsyncSession) -> None:
    request_id = await submit_worker_request(
        session,
        service_code="temporary_disability",
        days_ago=8,
        answers={"lastDayWorked": format_past_date(days_ago=23), "workAccident": "no"},
        photo_field="medicalCertificate",
    )
    await book_next_week(session, person_id=WORKER_ID, request_id=request_id, days_ago=5)


async def seed_request_with_requirement(session: AsyncSession) -> None:
    request_id = await submit_worker_request(
        session,
        service_code="death_pension",
        days_ago=6,
        answers={
            "deceasedName": "Antônio Carlos Nogueira",
            "deceasedCpf": "01234567890",
            "deathDate": format_past_date(days_ago=41),
            "relationship": "spouse",
        },
        photo_field="deathCertificate",
        photo_count=2,
    )
    await move_past_request(session, request_id, RequestStatus.IN_ANALYSIS, days_ago=5)
    message = "Envie uma foto legível da certidão de casamento, frente e verso."
    await move_past_request(
        session, request_id, RequestStatus.PENDING_REQUIREMENT, days_ago=4, message=message
    )


async def seed_requests(session: AsyncSession) -> None:
    await seed_cancelled_request(session)
    await seed_approved_request(session)
    await seed_denied_request(session)
    await seed_request_in_analysis(session)
    await seed_submitted_request(session)
    await seed_request_with_assessment(session)
    await seed_request_with_requirement(session)
