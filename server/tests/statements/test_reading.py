from datetime import date
from decimal import Decimal

import pytest

from tests.benefits.factories import create_benefit
from tests.statements.rows import (
    build_credit,
    build_deduction,
    build_income_tax,
    build_loan,
    store_rows,
)
from tests.support.factories import create_period


@pytest.fixture
async def benefit(user):
    return await create_benefit(user)


async def get_statement(client, statement_type="benefit_payment", **params):
    return (await client.get("/statements", params={"type": statement_type, **params})).json()


def list_references(statement):
    return [entry["reference"] for entry in statement["entries"]]


def list_new_flags(statement):
    return [entry["meta"]["isNew"] for entry in statement["entries"]]


@pytest.mark.parametrize(
    "statement_type", ["benefit_payment", "income_tax", "contribution", "payroll_loan"]
)
async def test_statement_of_a_user_with_no_records_is_empty(client, statement_type):
    statement = await get_statement(client, statement_type)

    assert statement == {"range": None, "availableRange": None, "entries": [], "loanMargin": None}


async def test_payments_default_to_the_newest_six_months(client, benefit):
    await store_rows(benefit, *map(build_credit, ["2025-08", "2025-09", "2026-02"]))

    statement = await get_statement(client)

    assert statement["range"] == {"first": "2025-09", "last": "2026-02"}
    assert list_references(statement) == ["2026-02", "2025-09"]


async def test_range_includes_both_ends(client, benefit):
    await store_rows(benefit, *map(build_credit, ["2026-01", "2026-02", "2026-03", "2026-04"]))

    statement = await get_statement(client, first="2026-02", last="2026-03")

    assert list_references(statement) == ["2026-03", "2026-02"]


async def test_available_range_spans_the_whole_record(client, benefit):
    await store_rows(benefit, build_credit("1997-01"), build_credit("2026-12"))

    statement = await get_statement(client)

    assert statement["availableRange"] == {"first": "1997-01", "last": "2026-12"}


@pytest.mark.parametrize(("first", "status"), [("2017-01", 200), ("2016-12", 422)])
async def test_range_is_limited_to_120_months(client, benefit, first, status):
    await store_rows(benefit, build_credit("2026-12"))

    response = await client.get(f"/statements?type=benefit_payment&first={first}&last=2026-12")

    assert response.status_code == status


@pytest.mark.parametrize(
    "query",
    [
        "type=benefit_payment&first=2026",
        "type=income_tax&last=2026-01",
        "type=benefit_payment&first=2026-13",
        "type=benefit_payment&first=2026-02&last=2026-01",
        "type=unknown",
    ],
)
async def test_bad_query_returns_422(client, query):
    response = await client.get(f"/statements?{query}")

    assert response.status_code == 422


async def test_deduction_is_new_only_in_its_first_month(client, benefit):
    await store_rows(benefit, build_deduction("2026-11"), build_deduction("2026-12"))

    assert list_new_flags(await get_statement(client)) == [False, True]


async def test_first_month_of_a_range_is_compared_with_the_month_before(client, benefit):
    await store_rows(
        benefit,
        build_deduction("2025-12"),
        build_deduction("2026-01"),
        build_deduction("2026-01", contract="B2"),
    )

    assert list_new_flags(await get_statement(client, first="2026-01")) == [False, True]


async def test_deduction_that_skipped_a_month_is_new(client, benefit):
    await store_rows(benefit, build_deduction("2026-10"), build_deduction("2026-12"))

    assert list_new_flags(await get_statement(client, first="2026-11")) == [True]


async def test_deduction_without_a_contract_is_identified_by_creditor(client, benefit):
    await store_rows(
        benefit,
        build_deduction("2026-11", contract=None, creditor="Associação A"),
        build_deduction("2026-12", contract=None, creditor="Associação A"),
        build_deduction("2026-12", contract=None, creditor="Associação B"),
    )

    assert list_new_flags(await get_statement(client, first="2026-12")) == [False, True]


async def test_benefit_id_selects_one_of_two_benefits(client, user, benefit):
    await store_rows(benefit, build_credit("2026-12", "100.00"))
    await store_rows(await create_benefit(user), build_credit("2026-12", "200.00"))

    statement = await get_statement(client, benefitId=str(benefit.id))

    assert [entry["amount"] for entry in statement["entries"]] == ["100.00"]


async def test_another_users_benefit_returns_404(other_client, benefit):
    problem = await get_statement(other_client, benefitId=str(benefit.id))

    assert problem["status"] == 404


async def test_another_users_entries_are_not_returned(other_client, benefit):
    await store_rows(benefit, build_credit("2026-12"))

    assert (await get_statement(other_client))["entries"] == []


async def test_income_tax_defaults_to_the_newest_year(client, benefit):
    await store_rows(benefit, build_income_tax("2025"), build_income_tax("2026"))

    assert list_references(await get_statement(client, "income_tax")) == ["2026"]


async def test_loans_are_those_of_the_newest_month(client, benefit):
    await store_rows(benefit, build_loan("2026-11", paidInstalmentCount=57), build_loan("2026-12"))

    [entry] = (await get_statement(client, "payroll_loan"))["entries"]

    assert entry["meta"] == {
        "kind": "payroll_loan",
        "bank": "Banco Horizonte",
        "contract": "A1",
        "principal": "8500.00",
        "paidInstalmentCount": 58,
        "instalmentCount": 84,
        "monthlyRatePercent": "1.80",
    }


async def test_loan_margin_rounds_down(client, user):
    benefit = await create_benefit(user, monthly_amount=Decimal("1000.02"))
    await store_rows(benefit, build_loan("2026-12"))

    statement = await get_statement(client, "payroll_loan")

    assert statement["loanMargin"] == {"percent": "35", "amount": "350.00"}


async def test_contribution_entries_come_from_the_periods(client, user):
    await create_period(user)

    [entry] = (await get_statement(client, "contribution"))["entries"]

    assert (entry["description"], entry["amount"], entry["meta"]["endDate"]) == (
        "Tecelagem Santa Rita",
        "1800.00",
        "2014-12-31",
    )


async def test_latest_payment_has_the_net_amount_and_the_new_deductions(client, benefit):
    await store_rows(
        benefit,
        build_deduction("2026-11", "0.10"),
        build_credit("2026-12", "1.00"),
        build_deduction("2026-12", "0.10"),
        build_deduction("2026-12", "0.20", contract="B2"),
    )

    response = await client.get("/statements/latest-payments")

    assert response.json() == [
        {
            "benefitId": str(benefit.id),
            "benefitKind": "Aposentadoria por idade",
            "reference": "2026-12",
            "netAmount": "0.70",
            "newDeductionCount": 1,
        }
    ]


async def test_ended_benefit_has_no_latest_payment(client, user):
    benefit = await create_benefit(user, active=False, end_date=date(2021, 1, 31))
    await store_rows(benefit, build_credit("2021-01"))

    response = await client.get("/statements/latest-payments")

    assert response.json() == []
