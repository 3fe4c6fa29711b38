import asyncio
from datetime import UTC, date, datetime

import pytest

from tests.identity.helpers import (
    advance_clock,
    check_identity,
    create_worker,
    fail_attempts,
    open_question_set,
)
from tests.support.factories import create_period, create_person, create_user, generate_cpf


async def test_matching_fields_return_four_questions_without_answers(anonymous_client):
    person = await create_worker()

    response = await check_identity(anonymous_client, person)

    questions = response.json()["questions"]
    assert [set(question) for question in questions] == [{"id", "text", "options"}] * 4


async def test_each_question_has_six_options_ending_in_none_of_these(anonymous_client):
    question_set = await open_question_set(anonymous_client, await create_worker())

    last_options = [question["options"][5:] for question in question_set["questions"]]

    assert last_options == [["Nenhuma destas"]] * 4


async def test_set_expires_in_ten_minutes(anonymous_client, time_machine):
    time_machine.move_to(datetime(2027, 1, 10, 12, tzinfo=UTC), tick=False)

    question_set = await open_question_set(anonymous_client, await create_worker())

    assert question_set["expiresAt"] == "2027-01-10T12:10:00Z"


@pytest.mark.parametrize(
    "typed_name",
    ["MARIA  D’AVILA conceicao", "maria davila conceição", "Maria d\u02bcAvila Conceicao\u200e"],
)
async def test_name_matches_as_people_type_it(anonymous_client, typed_name):
    person = await create_worker(full_name="Maria d'Ávila Conceição")

    response = await check_identity(anonymous_client, person, fullName=typed_name)

    assert response.status_code == 200


async def test_social_name_matches(anonymous_client):
    person = await create_worker(social_name="Mário Conceição")

    response = await check_identity(anonymous_client, person, fullName="Mario Conceicao")

    assert response.status_code == 200


@pytest.mark.parametrize(
    "wrong_field",
    [
        {"fullName": "Maria Conceição"},
        {"motherName": "Luiza Conceição"},
        {"birthDate": "1966-01-03"},
        {"birthState": "SP"},
    ],
)
async def test_wrong_field_and_unknown_cpf_get_the_same_response(anonymous_client, wrong_field):
    person = await create_worker()

    wrong_response = await check_identity(anonymous_client, person, **wrong_field)
    unknown_response = await check_identity(anonymous_client, person, cpf=generate_cpf())

    assert wrong_response.json()["code"] == "identity_mismatch"
    assert wrong_response.json() == unknown_response.json()


async def test_punctuation_does_not_match_a_missing_mother(anonymous_client):
    person = await create_worker(mother_name=None)

    response = await check_identity(anonymous_client, person, motherName="-")

    assert response.json()["code"] == "identity_mismatch"


async def test_cpf_of_repeated_digits_is_a_field_error(anonymous_client):
    response = await check_identity(anonymous_client, await create_worker(), cpf="111.111.111-11")

    assert response.json()["fieldErrors"][0]["code"] == "invalid_cpf"


async def test_ten_mismatches_throttle_the_cpf(anonymous_client):
    person = await create_worker()
    for _ in range(10):
        await check_identity(anonymous_client, person, birthState="SP")

    response = await check_identity(anonymous_client, person)

    assert response.status_code == 429


async def test_matching_checks_are_not_throttled(anonymous_client):
    person = await create_worker()
    for _ in range(10):
        await check_identity(anonymous_client, person)

    response = await check_identity(anonymous_client, person)

    assert response.status_code == 200


async def test_existing_account_returns_409(anonymous_client):
    person = await create_worker()
    await create_user(person)

    response = await check_identity(anonymous_client, person)

    assert (response.status_code, response.json()["code"]) == (409, "account_exists")


async def test_existing_account_is_hidden_from_wrong_fields(anonymous_client):
    person = await create_worker()
    await create_user(person)

    response = await check_identity(anonymous_client, person, birthState="SP")

    assert response.json()["code"] == "identity_mismatch"


async def test_lock_is_hidden_from_wrong_fields(anonymous_client):
    person = await create_worker()
    await fail_attempts(anonymous_client, person, 3)

    response = await check_identity(anonymous_client, person, birthState="SP")

    assert response.json()["code"] == "identity_mismatch"


async def test_record_without_periods_is_insufficient(anonymous_client):
    response = await check_identity(anonymous_client, await create_person())

    assert (response.status_code, response.json()["code"]) == (409, "insufficient_record")


async def test_record_of_one_open_period_is_insufficient(anonymous_client):
    person = await create_person()
    await create_period(person, start_date=date(2020, 5, 4), end_date=None)

    response = await check_identity(anonymous_client, person)

    assert response.json()["code"] == "insufficient_record"


async def test_asking_again_returns_the_open_set(anonymous_client):
    person = await create_worker()
    first_set = await open_question_set(anonymous_client, person)

    second_set = await open_question_set(anonymous_client, person)

    assert second_set == first_set


async def test_parallel_checks_share_one_set(anonymous_client):
    person = await create_worker()

    question_sets = await asyncio.gather(
        *(open_question_set(anonymous_client, person) for _ in range(8))
    )

    assert len({question_set["id"] for question_set in question_sets}) == 1


async def test_abandoned_set_comes_back_with_the_same_questions(anonymous_client, time_machine):
    person = await create_worker()
    abandoned_set = await open_question_set(anonymous_client, person)
    advance_clock(time_machine, minutes=11)

    next_set = await open_question_set(anonymous_client, person)

    assert next_set["id"] != abandoned_set["id"]
    assert next_set["questions"] == abandoned_set["questions"]
