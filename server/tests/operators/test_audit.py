from datetime import date
from uuid import uuid4

from amparo.database import database
from amparo.operators.service import record_action
from tests.support.factories import create_person, create_request


async def list_entries(operator_client, **filters):
    return (await operator_client.get("/operator/audit-entries", params=filters)).json()["items"]


async def record_actions(count, operator_name):
    async with database.begin() as session:
        for index in range(count):
            record_action(session, operator_name=operator_name, action=f"action {index}")


async def test_read_of_a_request_is_recorded_with_the_key_name(operator_client, user):
    request = await create_request(user)
    await operator_client.get(f"/operator/requests/{request.id}")

    (entry,) = await list_entries(operator_client, recordKey=str(request.id))

    assert entry["operatorName"] == "test-operator"
    assert entry["action"] == f"GET /operator/requests/{request.id}"


async def test_write_by_cpf_is_recorded_with_the_person_id(operator_client):
    body = {"cpf": "01234567890", "fullName": "Ana", "sex": "female", "birthDate": "1961-03-04"}
    person = (await operator_client.put("/operator/persons", json=body)).json()

    (entry,) = await list_entries(operator_client, recordKey=person["id"])

    assert (entry["action"], entry["recordKeys"]) == ("PUT /operator/persons", [person["id"]])


async def test_batch_is_recorded_with_the_key_of_each_row(operator_client):
    period = {
        "cpf": (await create_person()).cpf,
        "employerName": "Padaria Aurora",
        "startDate": "1985-02-01",
        "category": "employee",
        "monthlyBase": "1000.00",
    }
    periods = [period | {"sourceId": "A"}, period | {"sourceId": "B"}]
    await operator_client.put("/operator/contribution-periods", json={"periods": periods})

    (entry,) = await list_entries(operator_client, recordKey="B")

    assert entry["recordKeys"] == ["A", "B"]


async def test_deadline_extension_is_recorded_with_each_request(operator_client, user):
    request = await create_request(
        user, status="pending_requirement", requirement_due_date=date(2100, 1, 5)
    )
    extension = {"dueFrom": "2100-01-01", "newDueDate": "2100-01-15"}
    await operator_client.post("/operator/requests/deadline-extensions", json=extension)

    (entry,) = await list_entries(operator_client, recordKey=str(request.id))

    assert entry["action"] == "POST /operator/requests/deadline-extensions"


async def test_refused_call_leaves_no_entry(operator_client):
    unknown_id = str(uuid4())
    await operator_client.post(f"/operator/persons/{unknown_id}/registration-code")

    assert await list_entries(operator_client, recordKey=unknown_id) == []


async def test_trail_of_one_operator_continues_on_the_next_page(operator_client):
    await record_actions(21, "ana.souza")
    await record_actions(1, "rui.lima")
    response = await operator_client.get("/operator/audit-entries?operatorName=ana.souza")

    entries = await list_entries(
        operator_client, operatorName="ana.souza", cursor=response.json()["nextCursor"]
    )

    assert [entry["operatorName"] for entry in entries] == ["ana.souza"]
