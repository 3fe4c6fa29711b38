import asyncio
from datetime import timedelta

import pytest

from amparo.clock import get_current_time
from tests.requests.calls import (
    PHOTO_FIELD,
    fetch_detail,
    get_field_errors,
    get_problem,
    post_request,
    submit_with_photos,
)
from tests.support.factories import (
    PASSWORD,
    build_idempotency_headers,
    create_request,
    create_service_type,
    sign_in_user,
)
from tests.uploads.photos import upload_photos

OPTIONS = [{"value": "spouse", "label": "Esposa"}, {"value": "child", "label": "Filha"}]
FORM_FIELDS = [
    {"type": "text", "key": "name", "label": "Nome", "minLength": 3, "maxLength": 20},
    {"type": "text", "key": "cpf", "label": "CPF", "format": "cpf"},
    {"type": "text", "key": "size", "label": "Pessoas", "format": "integer", "maxValue": 30},
    {"type": "text", "key": "month", "label": "Mês", "format": "month"},
    {"type": "date", "key": "start", "label": "Início"},
    {"type": "date", "key": "end", "label": "Fim", "notBefore": "start", "required": False},
    {"type": "choice", "key": "relationship", "label": "Parentesco", "options": OPTIONS},
]
ANSWERS = {
    "name": " José  Lima ",
    "cpf": "111.444.777-35",
    "size": "04",
    "month": "3/2020",
    "start": "1/3/2020",
    "end": "",
    "relationship": "spouse",
}


@pytest.fixture
async def form_service():
    return await create_service_type(form_fields=FORM_FIELDS)


@pytest.fixture
async def photo_service():
    return await create_service_type(form_fields=[PHOTO_FIELD])


async def test_new_request_starts_its_timeline_as_submitted(client):
    response = await post_request(client, await create_service_type())

    events = response.json()["events"]
    assert response.status_code == 201
    assert [(event["status"], event["author"]) for event in events] == [("submitted", "user")]


async def test_protocol_has_the_year_in_brasilia(create_client, user, time_machine):
    time_machine.move_to("2027-01-01T01:30:00Z")
    client = create_client(await sign_in_user(user))

    response = await post_request(client, await create_service_type())

    assert response.json()["protocol"][:4] == "2026"


async def test_typed_answers_are_stored_in_canonical_form(client, form_service):
    response = await post_request(client, form_service, answers=ANSWERS)

    assert [(answer["key"], answer["value"]) for answer in response.json()["answers"]] == [
        ("name", "José Lima"),
        ("cpf", "11144477735"),
        ("size", "4"),
        ("month", "2020-03"),
        ("start", "2020-03-01"),
        ("relationship", "spouse"),
    ]


@pytest.mark.parametrize(
    ("key", "text", "expected_code"),
    [
        ("name", " \u200e ", "required"),
        ("name", "Jo", "too_short"),
        ("name", "a" * 21, "too_long"),
        ("name", "José\x00", "invalid"),
        ("cpf", "111.444.777-36", "invalid_cpf"),
        ("size", "31", "invalid"),
        ("month", "01/2099", "future_date"),
        ("start", "31/02/2020", "invalid_date"),
        ("start", "2099-01-01", "future_date"),
        ("end", "2020-02-29", "end_before_start"),
        ("relationship", "cousin", "invalid"),
        ("password", "girassol42", "not_allowed"),
    ],
)
async def test_invalid_answer_names_its_field(client, form_service, key, text, expected_code):
    response = await post_request(client, form_service, answers=ANSWERS | {key: text})

    assert get_field_errors(response) == {f"answers.{key}": expected_code}


async def test_all_invalid_answers_are_reported_together(client, form_service):
    response = await post_request(client, form_service, answers=ANSWERS | {"name": "", "cpf": "1"})

    assert get_field_errors(response) == {"answers.name": "required", "answers.cpf": "invalid_cpf"}


async def test_labels_survive_an_edit_of_the_form(client, operator_client, form_service):
    request_id = (await post_request(client, form_service, answers=ANSWERS)).json()["id"]
    definition = {"name": "Outro", "category": "other", "description": "Sem campos"}

    await operator_client.put(f"/operator/service-types/{form_service.code}", json=definition)

    answer = (await fetch_detail(client, request_id))["answers"][-1]
    assert (answer["label"], answer["choiceLabel"]) == ("Parentesco", "Esposa")


@pytest.mark.parametrize("overrides", [{"active": False}, {"screen": "declaration"}])
async def test_service_without_an_active_form_is_refused(client, overrides):
    response = await post_request(client, await create_service_type(**overrides))

    assert get_problem(response) == (409, "service_not_offered")


async def test_phone_contact_needs_a_phone_in_the_profile(client):
    response = await post_request(client, await create_service_type(), contactPreference="phone")

    assert get_problem(response) == (409, "contact_phone_missing")


async def test_parallel_retries_create_one_request(client, photo_service):
    headers = build_idempotency_headers()
    photos = {"certificate": await upload_photos(client)}

    responses = await asyncio.gather(
        *(post_request(client, photo_service, headers, photos=photos) for _ in range(20))
    )

    assert {response.status_code for response in responses} == {201}
    assert len((await client.get("/requests")).json()["items"]) == 1


async def test_photos_keep_their_order_and_label(client):
    request_id, upload_ids = await submit_with_photos(client, 5)

    photos = (await fetch_detail(client, request_id))["attachments"]

    assert [photo["uploadId"] for photo in photos] == upload_ids
    assert photos[0]["label"] == "Certidão"


async def test_required_photo_names_its_field(client, photo_service):
    response = await post_request(client, photo_service, photos={"certificate": []})

    assert get_field_errors(response) == {"photos.certificate": "required"}


async def test_sixth_photo_is_refused(client, photo_service):
    photos = {"certificate": await upload_photos(client, 6)}

    response = await post_request(client, photo_service, photos=photos)

    assert get_problem(response) == (409, "too_many_photos")


async def test_upload_of_another_user_is_named_as_unavailable(client, other_client, photo_service):
    upload_ids = await upload_photos(client) + await upload_photos(other_client)

    response = await post_request(client, photo_service, photos={"certificate": upload_ids})

    assert get_problem(response) == (409, "upload_unavailable")
    assert get_field_errors(response) == {"photos.certificate.1": "invalid"}


async def test_refused_submission_can_be_corrected_and_repeated(client, photo_service):
    headers = build_idempotency_headers()
    upload_ids = await upload_photos(client)
    await post_request(client, photo_service, headers, photos={"certificate": upload_ids * 2})

    response = await post_request(
        client, photo_service, headers, photos={"certificate": upload_ids}
    )

    assert response.status_code == 201
    assert len((await client.get("/requests")).json()["items"]) == 1


async def test_expired_upload_is_unavailable(
    client, create_client, user, photo_service, time_machine
):
    photos = {"certificate": await upload_photos(client)}
    time_machine.move_to(get_current_time() + timedelta(hours=25))
    later_client = create_client(await sign_in_user(user))

    response = await post_request(later_client, photo_service, photos=photos)

    assert get_problem(response) == (409, "upload_unavailable")


async def test_upload_of_an_earlier_request_is_unavailable(client, photo_service):
    _, upload_ids = await submit_with_photos(client, 1)

    response = await post_request(client, photo_service, photos={"certificate": upload_ids})

    assert get_problem(response) == (409, "upload_unavailable")


@pytest.mark.parametrize(
    ("flag", "field"),
    [
        ("requires_password", "password"),
        ("requires_period_review", "periodReview"),
        ("requires_appealed_request", "appealedRequestId"),
    ],
)
async def test_service_flag_makes_its_field_required(client, flag, field):
    response = await post_request(client, await create_service_type(**{flag: True}))

    assert get_field_errors(response) == {field: "required"}


@pytest.mark.parametrize(
    ("password", "expected"), [(PASSWORD, (201, None)), ("errada123", (403, "wrong_password"))]
)
async def test_required_password_is_confirmed(client, password, expected):
    service_type = await create_service_type(requires_password=True)

    response = await post_request(client, service_type, password=password)

    assert get_problem(response) == expected


async def test_appeal_and_denied_request_link_to_each_other(client, user):
    denied_request = await create_request(user, status="denied")
    service_type = await create_service_type(requires_appealed_request=True)

    response = await post_request(client, service_type, appealedRequestId=str(denied_request.id))

    denial = (await fetch_detail(client, denied_request.id))["denial"]
    assert response.json()["appealedRequest"]["protocol"] == denied_request.protocol
    assert denial["appealRequestId"] == response.json()["id"]


async def test_appeal_of_an_approved_request_is_refused(client, user):
    request = await create_request(user, status="approved")
    service_type = await create_service_type(requires_appealed_request=True)

    response = await post_request(client, service_type, appealedRequestId=str(request.id))

    assert get_problem(response) == (409, "request_not_denied")


async def test_appeal_of_another_users_request_returns_404(other_client, user):
    request = await create_request(user, status="denied")
    service_type = await create_service_type(requires_appealed_request=True)

    response = await post_request(other_client, service_type, appealedRequestId=str(request.id))

    assert response.status_code == 404


async def test_only_an_appeal_names_an_appealed_request(client, user):
    request = await create_request(user, status="denied")

    response = await post_request(
        client, await create_service_type(), appealedRequestId=str(request.id)
    )

    assert get_field_errors(response) == {"appealedRequestId": "not_allowed"}
