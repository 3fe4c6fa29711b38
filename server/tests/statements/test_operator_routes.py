import pytest

from tests.benefits.factories import create_benefit
from tests.statements.rows import build_credit, build_deduction, build_loan, store_rows
from tests.support.factories import create_person

OWNER = {"cpf": "012.345.678-90", "benefitNumber": "187.204.551-3"}


@pytest.fixture
async def benefit():
    return await create_benefit(await create_person(cpf="01234567890"), number="1872045513")


async def put_rows(operator_client, *rows):
    body = [OWNER | row for row in rows]
    return await operator_client.put("/operator/statement-entries", json=body)


async def list_amounts(operator_client, benefit):
    path = f"/operator/persons/{benefit.person_id}/statements?type=benefit_payment"
    return [entry["amount"] for entry in (await operator_client.get(path)).json()["entries"]]


async def test_identical_lines_of_one_month_are_all_kept(operator_client, benefit):
    await put_rows(operator_client, build_credit("2026-12", "1"), build_credit("2026-12", "1"))

    assert await list_amounts(operator_client, benefit) == ["1.00", "1.00"]


async def test_rows_replace_only_the_months_that_they_name(operator_client, benefit):
    await store_rows(
        benefit,
        build_credit("2026-11", "1"),
        build_credit("2026-12", "2"),
        build_deduction("2026-12", "3"),
    )

    await put_rows(operator_client, build_credit("2026-12", "4"))

    assert await list_amounts(operator_client, benefit) == ["4.00", "1.00"]


async def test_repeated_call_changes_nothing(operator_client, benefit):
    rows = [build_credit("2026-12"), build_deduction("2026-12"), build_loan("2026-12")]
    await put_rows(operator_client, *rows)

    response = await put_rows(operator_client, *rows)

    assert response.json() == {"changedRowCount": 0}


async def test_thirty_years_are_stored_in_one_call(operator_client, benefit):
    months = [f"{year}-{month:02d}" for year in range(1997, 2027) for month in range(1, 13)]

    response = await put_rows(operator_client, *map(build_credit, months * 4))

    assert response.json() == {"changedRowCount": 1440}


async def test_benefit_of_another_cpf_refuses_the_batch(operator_client, benefit):
    rows = [build_credit("2026-11"), build_credit("2026-12") | {"cpf": "11144477735"}]

    response = await put_rows(operator_client, *rows)

    assert response.json()["fieldErrors"][0]["field"] == "1.benefitNumber"
    assert await list_amounts(operator_client, benefit) == []


@pytest.mark.parametrize(
    "row",
    [
        build_credit("2026"),
        build_credit("2026-12", "-1"),
        build_credit("2026-12") | {"type": "payroll_loan"},
        build_credit("2026-12") | {"type": "contribution"},
        build_deduction("2026-12", creditor="Banco\x00"),
        build_deduction("2026-12", unknown="value"),
        build_loan("2026-12", paidInstalmentCount=85),
    ],
)
async def test_bad_row_returns_422(operator_client, benefit, row):
    response = await put_rows(operator_client, row)

    assert response.status_code == 422


async def test_delete_withdraws_one_month(operator_client, benefit):
    await store_rows(benefit, build_credit("2026-11", "1"), build_credit("2026-12", "2"))

    await operator_client.delete(
        f"/operator/benefits/{benefit.id}/statement-entries/benefit_payment/2026-12"
    )

    assert await list_amounts(operator_client, benefit) == ["1.00"]
