import asyncio
from collections import Counter
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.identity.helpers import (
    advance_clock,
    attempt_questions,
    build_answers,
    check_identity,
    create_worker,
    fail_attempts,
    open_question_set,
    submit_answers,
)


@pytest.fixture
async def person():
    return await create_worker()


@pytest.mark.parametrize(("correct_count", "status"), [(4, 200), (3, 200), (2, 403), (0, 403)])
async def test_three_correct_answers_pass(anonymous_client, person, correct_count, status):
    response = await attempt_questions(anonymous_client, person, correct_count=correct_count)

    assert response.status_code == status


async def test_failures_report_the_attempts_left(anonymous_client, person):
    responses = await fail_attempts(anonymous_client, person, 2)

    assert [response.json()["attemptsLeft"] for response in responses] == [2, 1]


async def test_third_failure_locks_for_24_hours(anonymous_client, person, time_machine):
    time_machine.move_to(datetime(2027, 1, 10, 12, tzinfo=UTC), tick=False)

    *_, response = await fail_attempts(anonymous_client, person, 3)

    assert (response.status_code, response.json()["unlockAt"]) == (423, "2027-01-11T12:00:00Z")


async def test_check_is_locked_23_hours_later(anonymous_client, person, time_machine):
    await fail_attempts(anonymous_client, person, 3)
    advance_clock(time_machine, hours=23)

    response = await check_identity(anonymous_client, person)

    assert (response.status_code, response.json()["code"]) == (423, "registration_locked")


async def test_lock_ends_with_three_new_attempts(anonymous_client, person, time_machine):
    await fail_attempts(anonymous_client, person, 3)
    advance_clock(time_machine, hours=24, seconds=1)

    question_set = await open_question_set(anonymous_client, person)

    assert question_set["attemptsLeft"] == 3


@pytest.mark.parametrize("first_correct_count", [0, 4])
async def test_set_is_answered_once(anonymous_client, person, first_correct_count):
    question_set = await open_question_set(anonymous_client, person)
    await submit_answers(anonymous_client, question_set, correct_count=first_correct_count)

    response = await submit_answers(anonymous_client, question_set, correct_count=4)

    assert (response.status_code, response.json()["code"]) == (410, "questions_expired")


async def test_expired_set_is_refused(anonymous_client, person, time_machine):
    question_set = await open_question_set(anonymous_client, person)
    advance_clock(time_machine, minutes=10, seconds=1)

    response = await submit_answers(anonymous_client, question_set, correct_count=4)

    assert response.json()["code"] == "questions_expired"


async def test_expired_set_costs_no_attempt(anonymous_client, person, time_machine):
    question_set = await open_question_set(anonymous_client, person)
    advance_clock(time_machine, minutes=11)

    await submit_answers(anonymous_client, question_set, correct_count=0)

    assert (await open_question_set(anonymous_client, person))["attemptsLeft"] == 3


async def test_abandoning_a_set_restores_no_attempt(anonymous_client, person, time_machine):
    await fail_attempts(anonymous_client, person, 2)
    await open_question_set(anonymous_client, person)
    advance_clock(time_machine, hours=2)

    question_set = await open_question_set(anonymous_client, person)

    assert question_set["attemptsLeft"] == 1


async def test_unknown_set_is_refused(anonymous_client):
    answers = {"questionSetId": str(uuid4()), "optionIndexes": [0, 1, 2, 3]}

    response = await anonymous_client.post("/identity/answers", json=answers)

    assert response.json()["code"] == "questions_expired"


@pytest.mark.parametrize("option_indexes", [[0, 1, 2], [0] * 5, [0, 1, 2, 6], [0, 1, 2, -1]])
async def test_malformed_answers_return_422(anonymous_client, person, option_indexes):
    question_set = await open_question_set(anonymous_client, person)
    answers = {"questionSetId": question_set["id"], "optionIndexes": option_indexes}

    response = await anonymous_client.post("/identity/answers", json=answers)

    assert response.status_code == 422


async def test_twenty_parallel_submissions_are_graded_once(anonymous_client, person):
    answers = await build_answers(
        await open_question_set(anonymous_client, person), correct_count=0
    )

    responses = await asyncio.gather(
        *(anonymous_client.post("/identity/answers", json=answers) for _ in range(20))
    )

    assert Counter(response.status_code for response in responses) == {403: 1, 410: 19}


async def test_parallel_submissions_at_the_last_attempt_are_all_locked(anonymous_client, person):
    await fail_attempts(anonymous_client, person, 2)
    answers = await build_answers(
        await open_question_set(anonymous_client, person), correct_count=0
    )

    responses = await asyncio.gather(
        *(anonymous_client.post("/identity/answers", json=answers) for _ in range(20))
    )

    assert {response.status_code for response in responses} == {423}
