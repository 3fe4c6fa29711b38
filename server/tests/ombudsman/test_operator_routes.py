from uuid import uuid4

import pytest

from tests.ombudsman.calls import list_subjects, post_message
from tests.requests.calls import get_problem

QUEUE_PATH = "/operator/ombudsman"


@pytest.fixture
async def message_id(client):
    return (await post_message(client)).json()["id"]


async def post_answer(operator_client, message_id, answer="Seu pedido foi priorizado."):
    return await operator_client.post(f"{QUEUE_PATH}/{message_id}/answer", json={"answer": answer})


async def post_close(operator_client, message_id):
    return await operator_client.post(f"{QUEUE_PATH}/{message_id}/close")


async def test_queue_entry_names_the_author(operator_client, message_id):
    response = await operator_client.get(f"{QUEUE_PATH}/{message_id}")

    assert response.json()["personName"] == "Maria d'Ávila Conceição"


async def test_queue_filters_by_status(operator_client, other_client, message_id):
    await post_message(other_client, subject="Sem resposta")
    await post_answer(operator_client, message_id)

    subjects = await list_subjects(operator_client, QUEUE_PATH, status="received")

    assert subjects == ["Sem resposta"]


async def test_author_reads_the_answer(client, operator_client, message_id):
    await post_answer(operator_client, message_id)

    detail = (await client.get(f"/ombudsman/{message_id}")).json()

    assert (detail["status"], detail["answer"]) == ("answered", "Seu pedido foi priorizado.")


async def test_answer_is_announced_by_mail(operator_client, user, mailbox, message_id):
    await post_answer(operator_client, message_id)

    [message] = await mailbox.collect_messages()

    assert (message["To"], message["Subject"]) == (user.email, "A Ouvidoria respondeu sua mensagem")


async def test_second_answer_returns_409(operator_client, message_id):
    await post_answer(operator_client, message_id)

    response = await post_answer(operator_client, message_id, "Outra resposta.")

    assert get_problem(response) == (409, "illegal_transition")


async def test_closing_keeps_the_answer(operator_client, message_id):
    await post_answer(operator_client, message_id)

    entry = (await post_close(operator_client, message_id)).json()

    assert (entry["status"], entry["answer"]) == ("closed", "Seu pedido foi priorizado.")


async def test_closed_message_takes_no_answer(operator_client, message_id):
    await post_close(operator_client, message_id)

    assert (await post_answer(operator_client, message_id)).status_code == 409


async def test_answer_to_an_unknown_message_returns_404(operator_client):
    assert (await post_answer(operator_client, uuid4())).status_code == 404


async def test_user_token_cannot_answer(client, message_id):
    assert (await post_answer(client, message_id)).status_code == 401
