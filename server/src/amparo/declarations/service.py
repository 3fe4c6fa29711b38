from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.benefits.models import Benefit
from amparo.database import Executor
from amparo.declarations.codes import VERIFICATION_PATH, encode_qr_code, generate_verification_code
from amparo.declarations.models import Declaration
from amparo.declarations.schemas import DeclarationInput, DeclarationPage, DeclarationRecord
from amparo.errors import ApiError, NotFoundError
from amparo.pagination import decode_cursor, paginate_statement, split_page
from amparo.persons.models import InsuredPerson
from amparo.settings import get_settings

SELECT_OWN = select(Declaration.__table__).where(Declaration.person_id == bindparam("person_id"))
SELECT_OWN_BY_ID = SELECT_OWN.where(Declaration.id == bindparam("id"))
SELECT_OWN_PAGE = paginate_statement(SELECT_OWN, Declaration.issued_at, Declaration.id)
SELECT_BY_CODE = select(Declaration.__table__).where(
    Declaration.verification_code == bindparam("code")
)


class PeriodOutsideBenefitError(ApiError):
    status = 422
    code = "period_outside_benefit"


async def issue_declaration(
    session: AsyncSession, *, person_id: UUID, terms: DeclarationInput
) -> UUID:
    benefit = await session.get(Benefit, terms.benefit_id)
    if benefit is None or benefit.person_id != person_id:
        raise NotFoundError("Benefit does not exist")
    if terms.period_from < benefit.start_date:
        raise PeriodOutsideBenefitError("periodFrom is before the benefit's startDate")
    if benefit.end_date and terms.period_to > benefit.end_date:
        raise PeriodOutsideBenefitError("periodTo is after the benefit's endDate")

    holder = await session.get_one(InsuredPerson, person_id)
    code = generate_verification_code()
    verification_url = get_settings().public_url.rstrip("/") + VERIFICATION_PATH
    declaration = Declaration(
        person_id=person_id,
        benefit_id=benefit.id,
        period_from=terms.period_from,
        period_to=terms.period_to,
        verification_code=code,
        verification_url=verification_url,
        qr_code=encode_qr_code(f"{verification_url}?code={code}"),
        holder_name=holder.full_name,
        holder_social_name=holder.social_name,
        holder_cpf=holder.cpf,
        benefit_number=benefit.number,
        benefit_kind=benefit.kind,
        benefit_start_date=benefit.start_date,
        benefit_end_date=benefit.end_date,
        benefit_active=benefit.active,
        monthly_amount=benefit.monthly_amount,
    )
    session.add(declaration)
    await session.flush()
    return declaration.id


async def load_declaration(
    executor: Executor, *, declaration_id: UUID, person_id: UUID
) -> DeclarationRecord:
    rows = await executor.execute(SELECT_OWN_BY_ID, {"id": declaration_id, "person_id": person_id})
    return DeclarationRecord.model_validate(rows.one())


async def load_declaration_page(
    executor: Executor, *, person_id: UUID, cursor: str | None
) -> DeclarationPage:
    rows = await executor.execute(SELECT_OWN_PAGE, {"person_id": person_id} | decode_cursor(cursor))
    items, next_cursor = split_page(
        [DeclarationRecord.model_validate(row) for row in rows],
        lambda declaration: (declaration.issued_at, declaration.id),
    )
    return DeclarationPage(items=items, next_cursor=next_cursor)


async def find_declaration_by_code(executor: Executor, *, code: str) -> DeclarationRecord | None:
    row = (await executor.execute(SELECT_BY_CODE, {"code": code})).first()
    return DeclarationRecord.model_validate(row) if row else None
