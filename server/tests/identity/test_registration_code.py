import re
from uuid import uuid4

import pytest

from tests.identity.helpers import advance_clock, create_account, issue_code, redeem_code
from tests.support.factories import create_person, create_user


@pytest.fixture
async def person():
    return await create_person(mother_name=None, birth_state=None)


@pytest.fixture
async def code(operator_client, person):
    return await issue_code(operator_client, person)


def test_code_is_two_groups_without_look_alike_characters(code):
    assert re.fullmatch(r"[^\W01258BILOSZ]{4}-[^\W01258BILOSZ]{4}", code)


async def test_code_for_an_unknown_person_returns_404(operator_client):
    response = await operator_client.post(f"/operator/persons/{uuid4()}/registration-code")

    assert response.status_code == 404


async def test_user_cannot_issue_a_code(client, person):
    response = await client.post(f"/operator/persons/{person.id}/registration-code")

    assert response.status_code == 401


async def test_code_creates_the_account(anonymous_client, person, code):
    grant = (await redeem_code(anonymous_client, person, code)).json()

    response = await create_account(anonymous_client, grant["registrationToken"])

    assert response.json()["userId"] == str(person.id)


async def test_code_without_an_account_is_not_a_recovery(anonymous_client, person, code):
    response = await redeem_code(anonymous_client, person, code)

    assert response.json()["isRecovery"] is False


async def test_code_for_an_existing_account_is_a_recovery(anonymous_client, person, code):
    await create_user(person)

    response = await redeem_code(anonymous_client, person, code)

    assert response.json()["isRecovery"] is True


async def test_code_is_accepted_as_people_type_it(anonymous_client, person, code):
    response = await redeem_code(anonymous_client, person, f" {code.lower().replace('-', ' ')} ")

    assert response.status_code == 200


async def test_code_is_refused_with_another_cpf(anonymous_client, code):
    response = await redeem_code(anonymous_client, await create_person(), code)

    assert (response.status_code, response.json()["code"]) == (403, "invalid_registration_code")


async def test_code_expires_after_72_hours(anonymous_client, person, code, time_machine):
    advance_clock(time_machine, hours=72, seconds=1)

    response = await redeem_code(anonymous_client, person, code)

    assert response.status_code == 403


async def test_code_survives_an_interrupted_registration(anonymous_client, person, code):
    await redeem_code(anonymous_client, person, code)

    response = await redeem_code(anonymous_client, person, code)

    assert response.status_code == 200


async def test_code_is_spent_by_the_account(anonymous_client, person, code):
    grant = (await redeem_code(anonymous_client, person, code)).json()
    await create_account(anonymous_client, grant["registrationToken"])

    response = await redeem_code(anonymous_client, person, code)

    assert response.status_code == 403


async def test_two_tokens_of_one_code_work_once(anonymous_client, person, code):
    first_grant = (await redeem_code(anonymous_client, person, code)).json()
    second_grant = (await redeem_code(anonymous_client, person, code)).json()
    await create_account(anonymous_client, first_grant["registrationToken"])

    response = await create_account(anonymous_client, second_grant["registrationToken"])

    assert response.json()["code"] == "registration_expired"


async def test_new_code_revokes_the_previous(anonymous_client, operator_client, person, code):
    await issue_code(operator_client, person)

    response = await redeem_code(anonymous_client, person, code)

    assert response.status_code == 403


async def test_ten_wrong_codes_throttle_the_cpf(anonymous_client, person, code):
    for _ in range(10):
        await redeem_code(anonymous_client, person, "0000-0000")

    response = await redeem_code(anonymous_client, person, code)

    assert response.status_code == 429
