from amparo.metadata import load_metadata
from amparo.requests.models import EventAuthor, EventKind, RequestEvent, RequestStatus
from amparo.security.export import EXCLUDED_TABLES, EXPORTED_TABLES
from tests.sessions.helpers import create_device_credential
from tests.support.factories import PASSWORD, create_period, create_request, create_user, save_row


async def export_tables(client):
    return (await client.post("/account/export", json={"password": PASSWORD})).json()["tables"]


async def create_event(request, message):
    await save_row(
        RequestEvent(
            request_id=request.id,
            kind=next(iter(EventKind)),
            status=RequestStatus.SUBMITTED,
            author=EventAuthor.USER,
            message=message,
        )
    )


def test_every_table_with_personal_data_is_exported_or_excluded():
    personal_tables = {"insured_persons"}
    for table in load_metadata().sorted_tables:
        referenced_tables = {key.column.table.name for key in table.foreign_keys}
        if referenced_tables & personal_tables or {"person_id", "user_id"} & set(table.c.keys()):
            personal_tables.add(table.name)

    assert personal_tables == {*EXPORTED_TABLES, *EXCLUDED_TABLES}


async def test_export_holds_the_record_with_exact_amounts(client, user):
    await create_period(user)

    tables = await export_tables(client)

    assert tables["insured_persons"][0]["full_name"] == "Maria d'Ávila Conceição"
    assert tables["contribution_periods"][0]["monthly_base"] == "1800.00"


async def test_export_holds_only_the_events_of_the_callers_requests(client, user):
    await create_event(await create_request(user), "own")
    await create_event(await create_request(await create_user()), "foreign")

    tables = await export_tables(client)

    assert [event["message"] for event in tables["request_events"]] == ["own"]


async def test_export_names_the_service_of_a_request(client, user):
    await create_request(user)

    tables = await export_tables(client)

    assert tables["service_requests"][0]["service_name"] == "Pensão por morte"


async def test_export_holds_nothing_of_another_user(client):
    other_user = await create_user()
    await create_period(other_user)
    await create_request(other_user)

    tables = await export_tables(client)

    assert str(other_user.id) not in str(tables)


async def test_export_holds_no_hash(client, user):
    credential = await create_device_credential(user)

    tables = await export_tables(client)

    assert user.password_hash not in str(tables)
    assert credential.secret_hash not in str(tables)


async def test_export_needs_the_password(client):
    response = await client.post("/account/export", json={"password": "errada123"})

    assert (response.status_code, response.json()["code"]) == (403, "wrong_password")
