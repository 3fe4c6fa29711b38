"""Rows in the operator's format, without the CPF and the benefit number."""

from amparo.database import database
from amparo.persons.models import InsuredPerson
from amparo.statements.operator_schemas import StatementEntryInput
from amparo.statements.service import replace_statement_lines


def build_row(statement_type, reference, amount, **meta):
    return {
        "type": statement_type,
        "reference": reference,
        "description": "Linha",
        "amount": amount,
        "meta": meta,
    }


def build_credit(month, amount="2418.00"):
    return build_row("benefit_payment", month, amount, kind="credit", code="101")


def build_deduction(month, amount="315.70", **overrides):
    meta = {"kind": "deduction", "code": "216", "creditor": "Banco Horizonte", "contract": "A1"}
    return build_row("benefit_payment", month, amount, **meta | overrides)


def build_income_tax(year):
    return build_row("income_tax", year, "6168.24", kind="income_tax", group="taxable")


def build_loan(month, **overrides):
    meta = {
        "kind": "payroll_loan",
        "bank": "Banco Horizonte",
        "contract": "A1",
        "principal": "8500",
        "paidInstalmentCount": 58,
        "instalmentCount": 84,
        "monthlyRatePercent": "1.8",
    }
    return build_row("payroll_loan", month, "189.40", **meta | overrides)


async def store_rows(benefit, *rows):
    async with database.begin() as session:
        holder = await session.get(InsuredPerson, benefit.person_id)
        owner = {"cpf": holder.cpf, "benefitNumber": benefit.number}
        inputs = [StatementEntryInput.model_validate(row | owner) for row in rows]
        await replace_statement_lines(session, inputs)
