"""The payment account, which only the agency writes."""

from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.accounts.models import User
from amparo.catalogue.models import ServiceType
from amparo.errors import ApiError, NotFoundError
from amparo.jobs.service import enqueue_job
from amparo.persons.models import InsuredPerson
from amparo.profile.models import BankAccount
from amparo.profile.schemas import BankAccountInput, BankAccountRecord
from amparo.requests.models import RequestStatus, ServiceRequest

BANK_CHANGE_SERVICE_CODE = "change_bank_account"
ACCOUNT_SUFFIX_LENGTH = len("21-4")


class IncompleteBankDetailsError(ApiError):
    status = 409
    code = "incomplete_bank_details"


async def load_bank_account(session: AsyncSession, *, person_id: UUID) -> BankAccountRecord:
    bank_account = await session.get(BankAccount, person_id, populate_existing=True)
    if bank_account is None:
        raise NotFoundError(f"Person {person_id} has no bank account")
    return BankAccountRecord.model_validate(bank_account)


async def store_bank_account(
    session: AsyncSession, *, person_id: UUID, details: BankAccountInput
) -> None:
    values = details.model_dump()
    await session.execute(
        insert(BankAccount)
        .values(person_id=person_id, **values)
        .on_conflict_do_update(index_elements=[BankAccount.person_id], set_=values)
    )


async def enqueue_change_notice(
    session: AsyncSession, *, person_id: UUID, details: BankAccountInput
) -> None:
    email = await session.scalar(select(User.email).where(User.id == person_id))
    if email is not None:
        enqueue_job(
            session,
            "send_bank_account_notice",
            person_id=str(person_id),
            recipient=email,
            bank_code=details.bank_code,
            account_suffix=details.account[-ACCOUNT_SUFFIX_LENGTH:],
        )


async def set_bank_account(
    session: AsyncSession, *, person_id: UUID, details: BankAccountInput
) -> None:
    """An operator's direct write. The person is told if it replaces a different account."""
    if await session.get(InsuredPerson, person_id) is None:
        raise NotFoundError(f"Person {person_id} does not exist")
    previous = await session.get(BankAccount, person_id, with_for_update=True)
    if previous and BankAccountRecord.model_validate(previous).model_dump() != details.model_dump():
        await enqueue_change_notice(session, person_id=person_id, details=details)
    await store_bank_account(session, person_id=person_id, details=details)


async def apply_bank_account_change(session: AsyncSession, *, request: ServiceRequest) -> None:
    """Apply `request` if it is an approved change of bank account."""
    if request.status is not RequestStatus.APPROVED:
        return
    service_type = await session.get_one(ServiceType, request.service_type_id)
    if service_type.code != BANK_CHANGE_SERVICE_CODE:
        return
    try:
        # Operators can edit the form, so it may have other fields, or lack these.
        details = BankAccountInput.model_validate(request.answers, extra="ignore")
    except ValidationError as error:
        raise IncompleteBankDetailsError(
            f"Request {request.id} lacks a valid bankCode, branch, account or accountKind"
        ) from error
    await store_bank_account(session, person_id=request.person_id, details=details)
    await enqueue_change_notice(session, person_id=request.person_id, details=details)
