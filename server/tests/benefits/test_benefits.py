from datetime import date

import pytest

from tests.benefits.factories import create_benefit
from tests.support.factories import create_person

BENEFIT = {
    "cpf": "012.345.678-90",
    "number": "187.204.551-3",
    "kind": "Pensão por morte",
    "startDate": "2020-03-01",
    "monthlyAmount": "1621.5",
    "isRetirement": False,
}


@pytest.fixture
async def person():
    return await create_person(cpf="01234567890")


async def test_active_benefits_come_first(client, user):
    await create_benefit(user, kind="Ended", active=False, start_date=date(2024, 1, 1))
    await create_benefit(user, kind="Active")

    response = await client.get("/benefits")

    assert [benefit["kind"] for benefit in response.json()] == ["Active", "Ended"]


async def test_another_users_benefits_are_not_listed(other_client, user):
    await create_benefit(user)

    response = await other_client.get("/benefits")

    assert response.json() == []


async def test_upsert_creates_the_benefit(operator_client, person):
    await operator_client.put("/operator/benefits", json=[BENEFIT])

    [record] = (await operator_client.get(f"/operator/persons/{person.id}/benefits")).json()
    assert record == {
        "id": record["id"],
        "number": "1872045513",
        "kind": "Pensão por morte",
        "startDate": "2020-03-01",
        "endDate": None,
        "monthlyAmount": "1621.50",
        "active": True,
        "isRetirement": False,
    }


async def test_upsert_replaces_the_benefit_of_the_same_number(operator_client, person):
    benefit = await create_benefit(person, number="1872045513")

    await operator_client.put("/operator/benefits", json=[BENEFIT])

    [record] = (await operator_client.get(f"/operator/persons/{person.id}/benefits")).json()
    assert (record["id"], record["kind"]) == (str(benefit.id), "Pensão por morte")


async def test_repeated_upsert_changes_nothing(operator_client, person):
    await operator_client.put("/operator/benefits", json=[BENEFIT])

    response = await operator_client.put("/operator/benefits", json=[BENEFIT])

    assert response.json() == {"changedRowCount": 0}


async def test_last_row_of_a_repeated_number_wins(operator_client, person):
    rows = [BENEFIT, BENEFIT | {"monthlyAmount": "1700.00"}]

    await operator_client.put("/operator/benefits", json=rows)

    [record] = (await operator_client.get(f"/operator/persons/{person.id}/benefits")).json()
    assert record["monthlyAmount"] == "1700.00"


async def test_unknown_cpf_names_its_row(operator_client, person):
    rows = [BENEFIT, BENEFIT | {"cpf": "11144477735", "number": "2093317648"}]

    response = await operator_client.put("/operator/benefits", json=rows)

    assert [error["field"] for error in response.json()["fieldErrors"]] == ["1.cpf"]


async def test_number_of_another_person_is_refused(operator_client, person, user):
    await create_benefit(user, number="1872045513")

    response = await operator_client.put("/operator/benefits", json=[BENEFIT])

    assert response.json()["fieldErrors"][0]["field"] == "0.number"


@pytest.mark.parametrize(
    ("overrides", "code"),
    [
        ({"number": "123"}, "invalid"),
        ({"monthlyAmount": "-1"}, "invalid"),
        ({"monthlyAmount": "1.005"}, "invalid"),
        ({"active": False}, "required"),
        ({"endDate": "2020-02-29"}, "end_before_start"),
    ],
)
async def test_bad_value_is_a_field_error(operator_client, person, overrides, code):
    response = await operator_client.put("/operator/benefits", json=[BENEFIT | overrides])

    assert response.json()["fieldErrors"][0]["code"] == code
