import pytest

from amparo.catalogue.defaults import load_default_services, read_default_services
from amparo.database import database

DEFINITION = {"name": "Novo serviço", "category": "other", "description": "Uma descrição"}
DATE_FIELD = {"type": "date", "key": "endDate", "label": "Fim"}
OPTION = {"value": "yes", "label": "Sim"}


async def load_defaults():
    async with database.begin() as session:
        await load_default_services(session)


async def fetch_services(client, path="/service-types"):
    return {service["code"]: service for service in (await client.get(path)).json()}


async def test_defaults_are_listed_in_catalogue_order(client):
    await load_defaults()

    codes = list(await fetch_services(client))

    assert len(codes) == 25
    assert codes[:3] == ["temporary_disability", "maternity_pay", "death_pension"]


def test_every_default_has_either_a_form_or_a_screen():
    services = read_default_services().values()

    assert all(bool(service.form_fields) != bool(service.screen) for service in services)


async def test_text_field_carries_the_pattern_of_its_format(client):
    await load_defaults()

    services = await fetch_services(client)

    assert services["change_bank_account"]["formFields"][0]["pattern"] == "^[0-9]{3}$"


async def test_loading_defaults_again_keeps_an_edit(client, operator_client):
    await load_defaults()
    await operator_client.put("/operator/service-types/appeal", json=DEFINITION)

    await load_defaults()

    assert (await fetch_services(client))["appeal"]["name"] == "Novo serviço"


async def test_deactivated_service_is_hidden_from_users(client, operator_client):
    await load_defaults()

    await operator_client.post("/operator/service-types/appeal/deactivate")

    assert "appeal" not in await fetch_services(client)


async def test_edit_replaces_the_cached_catalogue(client, operator_client):
    await load_defaults()
    await fetch_services(client)

    await operator_client.put("/operator/service-types/appeal", json=DEFINITION)

    assert (await fetch_services(client))["appeal"]["name"] == "Novo serviço"


async def test_unchanged_catalogue_returns_304(client):
    await load_defaults()
    etag = (await client.get("/service-types")).headers["ETag"]

    response = await client.get("/service-types", headers={"If-None-Match": etag})

    assert response.status_code == 304


async def test_deactivated_service_is_listed_for_operators(operator_client):
    await load_defaults()

    await operator_client.post("/operator/service-types/appeal/deactivate")

    services = await fetch_services(operator_client, "/operator/service-types")
    assert services["appeal"]["active"] is False


async def test_deactivating_unknown_service_returns_404(operator_client):
    response = await operator_client.post("/operator/service-types/unknown/deactivate")

    assert response.status_code == 404


async def test_operator_can_send_back_the_fields_as_read(operator_client):
    await load_defaults()
    services = await fetch_services(operator_client, "/operator/service-types")
    form_fields = services["death_pension"]["formFields"]

    response = await operator_client.put(
        "/operator/service-types/new_service", json=DEFINITION | {"formFields": form_fields}
    )

    assert response.json()["formFields"] == form_fields


@pytest.mark.parametrize(
    "form_fields",
    [
        [DATE_FIELD, DATE_FIELD],
        [DATE_FIELD | {"notBefore": "startDate"}],
        [DATE_FIELD | {"unknownRule": True}],
        [{"type": "text", "key": "name", "label": "Nome", "minLength": 9, "maxLength": 3}],
        [{"type": "choice", "key": "agrees", "label": "Concorda?", "options": [OPTION, OPTION]}],
        [{"type": "photo", "key": f"page{index}", "label": "Página"} for index in range(6)],
    ],
    ids=["repeated key", "unknown date", "unknown rule", "limits", "repeated option", "photos"],
)
async def test_inconsistent_form_is_refused(operator_client, form_fields):
    response = await operator_client.put(
        "/operator/service-types/new_service", json=DEFINITION | {"formFields": form_fields}
    )

    assert response.status_code == 422
