import pytest

from tests.requests.calls import get_field_errors
from tests.support.factories import create_person, create_user, sign_in_user

ADDRESS = {
    "cep": "01310100",
    "street": "Rua dos Jasmins",
    "number": "48",
    "complement": None,
    "district": "Floresta",
    "city": "São Paulo",
    "state": "SP",
}


async def fetch_profile(client):
    return (await client.get("/profile")).json()


async def test_social_name_is_the_display_name(create_client):
    user = await create_user(await create_person(social_name="Joana Conceição"))

    profile = await fetch_profile(create_client(await sign_in_user(user)))

    assert profile["displayName"] == "Joana Conceição"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("+55 (55) 99123-4567", "55991234567"),
        ("055991234567", "55991234567"),
        ("55991234567", "55991234567"),
        ("5531991234567", "31991234567"),
        ("0 21 31 99123 4567", "31991234567"),
        ("\u202a+55 31 99123\u20114567\u202c", "31991234567"),
        ("(31) 3212-3456", "3132123456"),
    ],
)
async def test_phone_is_stored_as_area_code_and_number(client, text, expected):
    await client.patch("/profile", json={"phone": text})

    assert (await fetch_profile(client))["phone"] == expected


@pytest.mark.parametrize(
    "text",
    ["", "99123-4567", "(31) 9123-4567", "+55 99123-4567", "+1 415 555 2671", "319912345678"],
)
async def test_invalid_phone_is_refused(client, text):
    response = await client.patch("/profile", json={"phone": text})

    assert get_field_errors(response) == {"phone": "invalid_phone"}


async def test_null_removes_the_phone(client):
    await client.patch("/profile", json={"phone": "31991234567"})

    await client.patch("/profile", json={"phone": None})

    assert (await fetch_profile(client))["phone"] is None


async def test_typed_address_is_stored_in_canonical_form(client):
    typed_address = ADDRESS | {"cep": " 01.310-100 ", "street": " Rua dos Jasmins "}

    await client.patch("/profile", json={"address": typed_address})

    assert (await fetch_profile(client))["address"] == ADDRESS


async def test_address_needs_no_number_or_complement(client):
    address = {name: ADDRESS[name] for name in ("cep", "street", "district", "city", "state")}

    response = await client.patch("/profile", json={"address": address})

    assert response.json()["address"] == ADDRESS | {"number": None}


async def test_short_cep_is_refused(client):
    response = await client.patch("/profile", json={"address": ADDRESS | {"cep": "1310-100"}})

    assert get_field_errors(response) == {"address.cep": "invalid"}


@pytest.mark.parametrize("body", [{}, {"address": ADDRESS}])
async def test_omitted_phone_is_kept(client, body):
    await client.patch("/profile", json={"phone": "31991234567"})

    response = await client.patch("/profile", json=body)

    assert response.json()["phone"] == "31991234567"


@pytest.mark.parametrize(
    "field", ["cpf", "fullName", "socialName", "birthDate", "motherName", "email", "bankAccount"]
)
async def test_read_only_field_is_refused(client, field):
    response = await client.patch("/profile", json={field: "novo"})

    assert get_field_errors(response) == {field: "not_allowed"}


async def test_change_leaves_other_users_alone(client, other_client):
    await client.patch("/profile", json={"phone": "31991234567"})

    assert (await fetch_profile(other_client))["phone"] is None
