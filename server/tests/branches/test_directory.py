import pytest
from sqlalchemy import update

from amparo.branches.models import Branch
from amparo.database import database
from tests.branches.helpers import create_branch, put_branches
from tests.requests.calls import get_field_errors

SABARA = {"ibgeCode": "3156700", "name": "Sabará", "lat": -19.89, "lng": -43.81}
OLINDA = {"ibgeCode": "2609600", "name": "Olinda", "lat": -8.01, "lng": -34.85}


async def put_municipalities(operator_client, *rows):
    return await operator_client.put("/operator/municipalities", json={"municipalities": rows})


async def test_list_returns_the_public_fields(client, operator_client):
    branch_id = await create_branch(operator_client)

    response = await client.get("/branches")

    assert response.json() == [
        {
            "id": branch_id,
            "name": "Agência Centro",
            "state": "MG",
            "city": "Belo Horizonte",
            "address": "Rua das Acácias, 120",
            "lat": -19.91,
            "lng": -43.94,
            "hours": "Seg. a sex., 7h às 17h",
            "offersAssessment": True,
        }
    ]


async def test_list_omits_an_inactive_branch(client, operator_client):
    await create_branch(operator_client, active=False)

    response = await client.get("/branches")

    assert response.json() == []


async def test_list_of_1600_branches_is_compressed(client, operator_client):
    await put_branches(operator_client, *({"code": str(number)} for number in range(1600)))

    response = await client.get("/branches")

    assert len(response.json()) == 1600
    assert response.headers["Content-Encoding"] == "gzip"
    assert int(response.headers["Content-Length"]) < 60_000


async def test_list_is_plain_for_a_client_without_gzip(client, operator_client):
    await create_branch(operator_client)

    response = await client.get("/branches", headers={"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers
    assert len(response.json()) == 1


async def test_current_etag_returns_304(client, operator_client):
    await create_branch(operator_client)
    etag = (await client.get("/branches")).headers["ETag"]

    response = await client.get("/branches", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_operator_change_replaces_the_cached_list(client, operator_client):
    await create_branch(operator_client)
    etag = (await client.get("/branches")).headers["ETag"]
    await put_branches(operator_client, {"name": "Agência Savassi"})

    response = await client.get("/branches", headers={"If-None-Match": etag})

    assert [branch["name"] for branch in response.json()] == ["Agência Savassi"]


async def test_list_does_not_read_the_rows_while_the_version_is_unchanged(client, operator_client):
    await create_branch(operator_client)
    await client.get("/branches")
    async with database.begin() as session:
        await session.execute(update(Branch).values(name="Changed without a new version"))

    response = await client.get("/branches")

    assert response.json()[0]["name"] == "Agência Centro"


async def test_repeated_upsert_changes_nothing(operator_client):
    await put_branches(operator_client, {"code": "1"}, {"code": "2"})

    response = await put_branches(operator_client, {"code": "1"}, {"code": "2"})

    assert response.json() == {"changedCount": 0}


async def test_upsert_keeps_the_id_of_a_changed_branch(operator_client):
    original_id = await create_branch(operator_client)

    updated_id = await create_branch(operator_client, address="Rua Nova, 1")

    assert updated_id == original_id


async def test_last_of_two_rows_with_one_code_wins(client, operator_client):
    await put_branches(operator_client, {"name": "Antiga"}, {"name": "Nova"})

    response = await client.get("/branches")

    assert [branch["name"] for branch in response.json()] == ["Nova"]


@pytest.mark.parametrize(
    ("field", "value"), [("lat", -43.94), ("lng", 43.94), ("timeZone", "Europe/Lisbon")]
)
async def test_branch_outside_brazil_is_refused(operator_client, field, value):
    response = await put_branches(operator_client, {field: value})

    assert get_field_errors(response) == {f"branches.0.{field}": "invalid"}


async def test_municipalities_are_listed_by_the_state_of_their_code(client, operator_client):
    await put_municipalities(operator_client, SABARA, OLINDA)

    response = await client.get("/municipalities", params={"state": "MG"})

    assert response.json() == [SABARA]


async def test_repeated_municipality_upsert_changes_nothing(operator_client):
    await put_municipalities(operator_client, SABARA, OLINDA)

    response = await put_municipalities(operator_client, SABARA, OLINDA)

    assert response.json() == {"changedCount": 0}


async def test_ibge_code_of_no_state_is_refused(operator_client):
    response = await put_municipalities(operator_client, SABARA | {"ibgeCode": "9900001"})

    assert get_field_errors(response) == {"municipalities.0.ibgeCode": "invalid"}


async def test_user_cannot_write_branches(client):
    response = await put_branches(client, {})

    assert response.status_code == 401
