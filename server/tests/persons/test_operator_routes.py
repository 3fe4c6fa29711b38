from uuid import uuid4

import pytest

from tests.support.factories import create_person

PERSON = {
    "cpf": "012.345.678-90",
    "fullName": " Helena Prado ",
    "sex": "female",
    "birthDate": "1966-03-01",
    "motherName": "Lúcia Prado",
    "birthState": "MG",
}


async def test_upsert_creates_the_person(operator_client):
    response = await operator_client.put("/operator/persons", json=PERSON)

    record = response.json()
    assert record == {
        "id": record["id"],
        "cpf": "01234567890",
        "fullName": "Helena Prado",
        "socialName": None,
        "sex": "female",
        "birthDate": "1966-03-01",
        "motherName": "Lúcia Prado",
        "birthState": "MG",
        "hasAccount": False,
    }


async def test_upsert_replaces_the_record_of_the_same_cpf(operator_client):
    person = await create_person(cpf="01234567890")

    response = await operator_client.put("/operator/persons", json=PERSON)

    assert (response.json()["id"], response.json()["fullName"]) == (str(person.id), "Helena Prado")


@pytest.mark.parametrize(
    ("overrides", "code"),
    [
        ({"cpf": "01234567891"}, "invalid_cpf"),
        ({"birthDate": "2190-01-01"}, "future_date"),
        ({"fullName": "Helena\x00"}, "invalid"),
        ({"fullName": " "}, "too_short"),
    ],
)
async def test_bad_value_is_a_field_error(operator_client, overrides, code):
    response = await operator_client.put("/operator/persons", json=PERSON | overrides)

    assert response.json()["fieldErrors"][0]["code"] == code


async def test_search_finds_a_formatted_cpf(operator_client):
    person = await create_person(cpf="01234567890")

    response = await operator_client.post("/operator/persons/search", json={"cpf": PERSON["cpf"]})

    assert response.json()["id"] == str(person.id)


async def test_search_for_an_unknown_cpf_returns_404(operator_client):
    response = await operator_client.post("/operator/persons/search", json={"cpf": PERSON["cpf"]})

    assert response.status_code == 404


async def test_record_shows_that_an_account_exists(operator_client, user):
    response = await operator_client.get(f"/operator/persons/{user.id}")

    assert response.json()["hasAccount"] is True


async def test_unknown_id_returns_404(operator_client):
    response = await operator_client.get(f"/operator/persons/{uuid4()}")

    assert response.status_code == 404
