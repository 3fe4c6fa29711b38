from datetime import UTC, datetime

import pytest

from tests.ombudsman.calls import list_subjects, post_message
from tests.requests.calls import get_field_errors
from tests.support.factories import build_idempotency_headers, create_request, sign_in_user


async def test_sent_message_is_listed_with_its_protocol(client):
    protocol = (await post_message(client)).json()["protocol"]

    [item] = (await client.get("/ombudsman")).json()["items"]

    assert (item["protocol"], item["status"]) == (protocol, "received")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("a" * 20, "a" * 20),
        (f" \n{'a' * 2000}\u00a0\ufeff", "a" * 2000),
        ("😀" * 2000, "😀" * 2000),
        ("a" * 19 + "\u0085", "a" * 19 + "\u0085"),
    ],
    ids=["minimum", "maximum after trimming", "emoji", "U+0085, which JavaScript keeps"],
)
async def test_text_within_the_limits_is_stored_trimmed(client, text, expected):
    response = await post_message(client, text=text)

    assert response.json()["text"] == expected


@pytest.mark.parametrize(
    ("text", "code"),
    [
        (f"  {'a' * 19}\n", "too_short"),
        ("😀" * 19, "too_short"),
        ("a" * 2001, "too_long"),
        ("a" * 20 + "\x00", "invalid"),
    ],
    ids=["padded", "emoji", "long", "NUL"],
)
async def test_invalid_text_is_refused(client, text, code):
    response = await post_message(client, text=text)

    assert get_field_errors(response) == {"text": code}


async def test_blank_subject_is_refused(client):
    response = await post_message(client, subject=" \n")

    assert get_field_errors(response) == {"subject": "too_short"}


async def test_subject_is_stored_as_one_line(client):
    response = await post_message(client, subject="<b>Demora</b>\r\nna análise")

    assert response.json()["subject"] == "<b>Demora</b> na análise"


async def test_answer_is_due_30_days_after_the_brasilia_date(create_client, user, time_machine):
    time_machine.move_to(datetime(2027, 1, 1, 1, 30, tzinfo=UTC))

    response = await post_message(create_client(await sign_in_user(user)))

    assert response.json()["dueDate"] == "2027-01-30"


async def test_retry_creates_one_message(client):
    headers = build_idempotency_headers()
    await post_message(client, headers)

    await post_message(client, headers)

    assert await list_subjects(client) == ["Demora na análise"]


async def test_detail_names_the_linked_request(client, user):
    request = await create_request(user, protocol="202700000042")
    message_id = (await post_message(client, requestId=str(request.id))).json()["id"]

    detail = (await client.get(f"/ombudsman/{message_id}")).json()

    assert detail["requestProtocol"] == "202700000042"
    assert detail["requestServiceName"] == "Pensão por morte"


async def test_link_to_another_users_request_returns_404(other_client, user):
    request = await create_request(user)

    response = await post_message(other_client, requestId=str(request.id))

    assert response.status_code == 404


async def test_another_users_message_returns_404(client, other_client):
    message_id = (await post_message(client)).json()["id"]

    assert (await other_client.get(f"/ombudsman/{message_id}")).status_code == 404


async def test_list_omits_other_users_messages(client, other_client):
    await post_message(client)

    assert await list_subjects(other_client) == []


async def test_second_page_has_the_oldest_message(client):
    for index in range(21):
        await post_message(client, subject=f"Mensagem {index}")
    cursor = (await client.get("/ombudsman")).json()["nextCursor"]

    assert await list_subjects(client, cursor=cursor) == ["Mensagem 0"]
