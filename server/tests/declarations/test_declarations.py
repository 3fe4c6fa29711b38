from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from amparo.declarations.codes import encode_qr_code
from tests.benefits.factories import create_benefit
from tests.support.factories import (
    build_idempotency_headers,
    create_person,
    create_user,
    save_row,
    sign_in_user,
)


@pytest.fixture
async def user():
    return await create_user(await create_person(cpf="11144477735", full_name="<b>A & B</b>"))


@pytest.fixture
async def benefit(user):
    return await create_benefit(user, number="1872045513")


async def issue_declaration(client, benefit, headers=None, **overrides):
    body = {"benefitId": str(benefit.id), "periodFrom": "2020-03-01", "periodTo": "2020-12-31"}
    headers = headers or build_idempotency_headers()
    return await client.post("/declarations", json=body | overrides, headers=headers)


@pytest.fixture
async def code(client, benefit):
    return (await issue_declaration(client, benefit)).json()["verificationCode"]


async def test_declaration_states_the_benefit(client, benefit):
    record = (await issue_declaration(client, benefit)).json()

    assert [
        record[name] for name in ("benefitNumber", "benefitKind", "monthlyAmount", "benefitActive")
    ] == ["1872045513", "Aposentadoria por idade", "2418.00", True]


async def test_qr_code_opens_the_verification_page(client, benefit):
    record = (await issue_declaration(client, benefit)).json()

    expected_url = f"http://localhost:8000/verify?code={record['verificationCode']}"
    assert record["qrCode"] == encode_qr_code(expected_url)


async def test_each_declaration_has_its_own_code(client, benefit, code):
    response = await issue_declaration(client, benefit)

    assert response.json()["verificationCode"] != code


async def test_retry_returns_the_first_declaration(client, benefit):
    headers = build_idempotency_headers()
    first_response = await issue_declaration(client, benefit, headers)

    second_response = await issue_declaration(client, benefit, headers)

    assert second_response.json() == first_response.json()


@pytest.mark.parametrize("period", [{"periodFrom": "2020-02-29"}, {"periodTo": "2021-01-01"}])
async def test_period_outside_the_benefit_is_refused(client, user, period):
    benefit = await create_benefit(user, active=False, end_date=date(2020, 12, 31))

    response = await issue_declaration(client, benefit, **period)

    assert response.json()["code"] == "period_outside_benefit"


async def test_period_after_today_in_brasilia_is_refused(
    create_client, user, benefit, time_machine
):
    time_machine.move_to(datetime(2027, 1, 1, 1, 30, tzinfo=UTC))
    client = create_client(await sign_in_user(user))

    response = await issue_declaration(client, benefit, periodTo="2027-01-01")

    assert response.json()["fieldErrors"][0]["code"] == "future_date"


async def test_reversed_period_is_refused(client, benefit):
    response = await issue_declaration(client, benefit, periodFrom="2021-01-01")

    assert response.json()["fieldErrors"][0]["code"] == "end_before_start"


async def test_another_users_benefit_returns_404(other_client, benefit):
    response = await issue_declaration(other_client, benefit)

    assert response.status_code == 404


async def test_list_has_the_newest_first(client, benefit):
    await issue_declaration(client, benefit, periodTo="2020-06-30")
    await issue_declaration(client, benefit, periodTo="2020-07-31")

    page = (await client.get("/declarations")).json()

    assert [item["periodTo"] for item in page["items"]] == ["2020-07-31", "2020-06-30"]


async def test_another_users_declarations_are_not_listed(other_client, code):
    response = await other_client.get("/declarations")

    assert response.json()["items"] == []


async def test_page_confirms_a_code_typed_with_spaces(anonymous_client, code):
    response = await anonymous_client.get("/verify", params={"code": f" {code[:4]} {code[4:]} "})

    assert "Declaração autêntica" in response.text


async def test_page_masks_the_cpf(anonymous_client, code):
    response = await anonymous_client.get("/verify", params={"code": code})

    assert "•••.444.777-••" in response.text
    assert "11144477735" not in response.text


async def test_page_escapes_the_holders_name(anonymous_client, code):
    response = await anonymous_client.get("/verify", params={"code": code})

    assert "&lt;b&gt;A &amp; B&lt;/b&gt;" in response.text


async def test_page_escapes_the_typed_code(anonymous_client):
    response = await anonymous_client.get("/verify", params={"code": '"><b>'})

    assert 'value="&#34;&gt;&lt;b&gt;"' in response.text


async def test_page_shows_the_amount_as_issued(anonymous_client, benefit, code):
    benefit.monthly_amount = Decimal("9999.00")
    await save_row(benefit)

    response = await anonymous_client.get("/verify", params={"code": code})

    assert "R$\u00a02.418,00" in response.text


@pytest.mark.parametrize(("typed_code", "status"), [("", 200), ("0" * 16, 404), ("12\x00", 422)])
async def test_page_without_a_known_code_shows_the_form(anonymous_client, typed_code, status):
    response = await anonymous_client.get("/verify", params={"code": typed_code})

    assert (response.status_code, "<form>" in response.text) == (status, True)


async def test_page_is_throttled_after_sixty_lookups(anonymous_client, code):
    for _ in range(60):
        await anonymous_client.get("/verify", params={"code": "0" * 16})

    response = await anonymous_client.get("/verify", params={"code": code})

    assert (response.status_code, "autêntica" in response.text) == (429, False)
