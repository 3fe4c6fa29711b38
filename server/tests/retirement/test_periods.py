from datetime import date

import pytest

from amparo.database import database
from amparo.retirement.periods import upsert_periods
from amparo.retirement.schemas import PeriodInput
from tests.support.factories import create_period, create_person

CPF = "01234567890"
PERIOD = {
    "sourceId": "cnis/1",
    "cpf": "012.345.678-90",
    "employerName": "Padaria Flor do Trigo",
    "startDate": "2005-03-01",
    "category": "employee",
    "monthlyBase": "1450.5",
}


@pytest.fixture
async def person():
    return await create_person(cpf=CPF)


async def put_periods(operator_client, *periods):
    return await operator_client.put("/operator/contribution-periods", json={"periods": periods})


async def list_person_periods(operator_client, person):
    response = await operator_client.get(f"/operator/persons/{person.id}/contribution-periods")
    return response.json()


async def test_list_returns_the_callers_periods_oldest_first(client, user):
    await create_period(user, start_date=date(2012, 1, 1))
    await create_period(user, start_date=date(2001, 1, 1))

    response = await client.get("/contribution-periods")

    assert [period["startDate"] for period in response.json()] == ["2001-01-01", "2012-01-01"]


async def test_list_omits_another_persons_periods(other_client, user):
    await create_period(user)

    response = await other_client.get("/contribution-periods")

    assert response.json() == []


@pytest.mark.parametrize("path", ["/contribution-periods", "/retirement-rules"])
async def test_list_without_a_session_returns_401(anonymous_client, path):
    response = await anonymous_client.get(path)

    assert response.status_code == 401


async def test_upsert_creates_the_period(operator_client, person):
    await put_periods(operator_client, PERIOD | {"indicator": " pext "})

    [record] = await list_person_periods(operator_client, person)
    assert record == {
        "id": record["id"],
        "sourceId": "cnis/1",
        "employerName": "Padaria Flor do Trigo",
        "startDate": "2005-03-01",
        "endDate": None,
        "category": "employee",
        "monthlyBase": "1450.50",
        "indicator": "PEXT",
    }


async def test_upsert_keeps_the_id_of_a_replaced_period(operator_client, person):
    period = await create_period(person, source_id="cnis/1")

    await put_periods(operator_client, PERIOD)

    [record] = await list_person_periods(operator_client, person)
    assert (record["id"], record["endDate"]) == (str(period.id), None)


async def test_repeated_upsert_changes_nothing(operator_client, person):
    periods = [PERIOD, PERIOD | {"sourceId": "cnis/2", "endDate": "2006-01-31"}]

    first_response = await put_periods(operator_client, *periods)
    second_response = await put_periods(operator_client, *periods)

    assert first_response.json() == {"changedCount": 2}
    assert second_response.json() == {"changedCount": 0}


async def test_upsert_keeps_the_last_row_of_a_repeated_source_id(operator_client, person):
    await put_periods(operator_client, PERIOD, PERIOD | {"endDate": "2006-01-31"})

    records = await list_person_periods(operator_client, person)
    assert [record["endDate"] for record in records] == ["2006-01-31"]


async def test_upsert_accepts_more_rows_than_one_statement_can_bind(person):
    rows = [PeriodInput.model_validate(PERIOD | {"sourceId": str(index)}) for index in range(5000)]

    async with database.begin() as session:
        changed_count = await upsert_periods(session, rows)

    assert changed_count == 5000


async def test_upsert_with_an_unknown_cpf_names_the_row_and_writes_nothing(operator_client, person):
    unknown_period = PERIOD | {"sourceId": "cnis/2", "cpf": "11144477735"}

    response = await put_periods(operator_client, PERIOD, unknown_period)

    assert [error["field"] for error in response.json()["fieldErrors"]] == ["periods.1.cpf"]
    assert await list_person_periods(operator_client, person) == []


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("endDate", "2005-02-28"),
        ("startDate", "2199-01-01"),
        ("monthlyBase", "-1"),
        ("category", "rural"),
        ("indicator", "P\x00"),
    ],
)
async def test_upsert_refuses_an_invalid_field(operator_client, person, field, value):
    response = await put_periods(operator_client, PERIOD | {field: value})

    assert [error["field"] for error in response.json()["fieldErrors"]] == [f"periods.0.{field}"]


async def test_delete_removes_only_the_named_period(operator_client, person):
    await create_period(person, source_id="cnis/1")
    await create_period(person, source_id="cnis/2")

    await operator_client.delete("/operator/contribution-periods/cnis/1")

    records = await list_person_periods(operator_client, person)
    assert [record["sourceId"] for record in records] == ["cnis/2"]


async def test_delete_of_an_unknown_source_id_returns_404(operator_client):
    response = await operator_client.delete("/operator/contribution-periods/unknown")

    assert response.status_code == 404


async def test_upsert_with_a_user_session_returns_401(client):
    response = await put_periods(client, PERIOD)

    assert response.status_code == 401
