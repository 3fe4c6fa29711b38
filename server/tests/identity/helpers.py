"""Steps of registration, for the tests of identity and accounts."""

from datetime import date, timedelta
from uuid import UUID

from amparo.clock import get_current_time
from amparo.database import database
from amparo.identity.models import IdentityQuestion
from tests.support.factories import create_period, create_person

EMPLOYERS_BY_START_YEAR = {
    1988: "Cerâmica Ipê Ltda.",
    1995: "MOINHO D'OURO S/A",
    2004: "Viação Serrana",
    2015: "Editora Farol - ME",
}


def advance_clock(time_machine, **duration):
    time_machine.move_to(get_current_time() + timedelta(**duration))


async def create_worker(**overrides):
    person = await create_person(**overrides)
    for year, employer_name in EMPLOYERS_BY_START_YEAR.items():
        await create_period(
            person,
            employer_name=employer_name,
            start_date=date(year, 3, 1),
            end_date=date(year + 5, 8, 31),
        )
    return person


async def check_identity(client, person, **overrides):
    fields = {
        "cpf": person.cpf,
        "fullName": person.full_name,
        "birthDate": person.birth_date.isoformat(),
        "motherName": person.mother_name,
        "birthState": person.birth_state,
    }
    return await client.post("/identity/check", json=fields | overrides)


async def open_question_set(client, person):
    return (await check_identity(client, person)).raise_for_status().json()


async def build_answers(question_set, *, correct_count):
    async with database.begin() as session:
        correct_indexes = [
            (await session.get_one(IdentityQuestion, UUID(question["id"]))).correct_index
            for question in question_set["questions"]
        ]
    wrong_indexes = [(index + 1) % 6 for index in correct_indexes]
    return {
        "questionSetId": question_set["id"],
        "optionIndexes": correct_indexes[:correct_count] + wrong_indexes[correct_count:],
    }


async def submit_answers(client, question_set, *, correct_count):
    answers = await build_answers(question_set, correct_count=correct_count)
    return await client.post("/identity/answers", json=answers)


async def attempt_questions(client, person, *, correct_count):
    question_set = await open_question_set(client, person)
    return await submit_answers(client, question_set, correct_count=correct_count)


async def fail_attempts(client, person, attempt_count):
    return [await attempt_questions(client, person, correct_count=0) for _ in range(attempt_count)]


async def pass_questions(client, person):
    return (await attempt_questions(client, person, correct_count=4)).json()["registrationToken"]


async def issue_code(operator_client, person):
    response = await operator_client.post(f"/operator/persons/{person.id}/registration-code")
    return response.raise_for_status().json()["code"]


async def redeem_code(client, person, code):
    return await client.post("/identity/registration-code", json={"cpf": person.cpf, "code": code})


async def create_account(client, token, **overrides):
    fields = {
        "registrationToken": token,
        "email": "helena@example.com",
        "password": "margarida7",
        "acceptsTerms": True,
        "deviceName": "Test phone",
    }
    return await client.post("/accounts", json=fields | overrides)
