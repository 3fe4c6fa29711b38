"""The retiree's two benefits, their statements and a declaration."""

from datetime import date
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from amparo.benefits.schemas import BenefitInput
from amparo.benefits.service import load_benefits, upsert_benefits
from amparo.declarations.schemas import DeclarationInput
from amparo.declarations.service import issue_declaration
from amparo.persons.models import InsuredPerson
from amparo.statements.operator_schemas import StatementEntryInput
from amparo.statements.references import shift_reference
from amparo.statements.service import replace_statement_lines
from seed.dates import TODAY, build_date
from seed.people import RETIREE_ID

LATEST_MONTH = shift_reference(f"{TODAY:%Y-%m}", -1)
THIRTEENTH_MONTHS = ("08", "11")
EXEMPT_MONTHLY_AMOUNT = Decimal("1903.98")


class Loan(NamedTuple):
    bank: str
    contract: str
    principal: str
    instalment: str
    paid_instalment_count: int


LOANS = [
    Loan("Crédito Boa Vista", "88120-455", "13600.00", "315.70", paid_instalment_count=1),
    Loan("Banco Horizonte", "4471-0932", "8160.00", "189.40", paid_instalment_count=58),
]


def build_entry(
    benefit: BenefitInput, reference: str, description: str, amount: object, **meta: object
) -> StatementEntryInput:
    is_payment = meta["kind"] in ("credit", "deduction")
    return StatementEntryInput(
        cpf=benefit.cpf,
        benefit_number=benefit.number,
        type="benefit_payment" if is_payment else meta["kind"],
        reference=reference,
        description=description,
        amount=amount,
        meta=meta,
    )


def build_credits(benefit: BenefitInput) -> list[StatementEntryInput]:
    amount = benefit.monthly_amount
    entries = []
    month = f"{benefit.start_date:%Y-%m}"
    while month <= LATEST_MONTH:
        entries.append(
            build_entry(benefit, month, "Valor do benefício", amount, kind="credit", code="101")
        )
        if month.endswith(THIRTEENTH_MONTHS):
            entries.append(
                build_entry(benefit, month, "Parcela do 13º", amount / 2, kind="credit", code="104")
            )
        month = shift_reference(month, 1)
    return entries


def build_income_tax(benefit: BenefitInput) -> list[StatementEntryInput]:
    exempt_amount = min(benefit.monthly_amount, EXEMPT_MONTHLY_AMOUNT)
    taxable_amount = benefit.monthly_amount - exempt_amount
    lines = [
        ("taxable", "Proventos do benefício", taxable_amount * 12),
        ("exempt", "Parcela isenta (65 anos ou mais)", exempt_amount * 12),
        ("exempt", "Parcela isenta do 13º", exempt_amount),
        ("thirteenth", "13º salário", taxable_amount),
    ]
    return [
        build_entry(benefit, str(year), description, amount, kind="income_tax", group=group)
        for year in range(benefit.start_date.year, TODAY.year)
        for group, description, amount in lines
        if amount
    ]


def build_loan_entries(benefit: BenefitInput, loan: Loan) -> list[StatementEntryInput]:
    """Return the loan's current state, and one deduction for each instalment paid."""
    state = build_entry(
        benefit,
        LATEST_MONTH,
        "Empréstimo consignado",
        loan.instalment,
        kind="payroll_loan",
        bank=loan.bank,
        contract=loan.contract,
        principal=loan.principal,
        paid_instalment_count=loan.paid_instalment_count,
        instalment_count=84,
        monthly_rate_percent="1.80",
    )
    deductions = [
        build_entry(
            benefit,
            shift_reference(LATEST_MONTH, -index),
            "Empréstimo consignado",
            loan.instalment,
            kind="deduction",
            code="216",
            creditor=loan.bank,
            contract=loan.contract,
        )
        for index in range(loan.paid_instalment_count)
    ]
    return [state, *deductions]


async def seed_statements(session: AsyncSession) -> None:
    retiree = await session.get_one(InsuredPerson, RETIREE_ID)
    retirement = BenefitInput(
        cpf=retiree.cpf,
        number="1872045513",
        kind="Aposentadoria por idade",
        start_date=build_date(years_ago=6, month=1, day=20),
        monthly_amount="2418.00",
        is_retirement=True,
    )
    survivor_pension = BenefitInput(
        cpf=retiree.cpf,
        number="2093317648",
        kind="Pensão por morte",
        start_date=build_date(years_ago=11, month=1, day=5),
        monthly_amount="1621.00",
        is_retirement=False,
    )
    await upsert_benefits(session, [retirement, survivor_pension])

    entries = []
    for benefit in (retirement, survivor_pension):
        entries += build_credits(benefit) + build_income_tax(benefit)
    for loan in LOANS:
        entries += build_loan_entries(retirement, loan)
    await replace_statement_lines(session, entries)

    newest_benefit, _ = await load_benefits(session, person_id=RETIREE_ID)
    last_year = TODAY.year - 1
    terms = DeclarationInput(
        benefit_id=newest_benefit.id,
        period_from=date(last_year, 1, 1),
        period_to=date(last_year, 12, 31),
    )
    await issue_declaration(session, person_id=RETIREE_ID, terms=terms)
