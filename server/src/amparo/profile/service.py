from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.accounts.models import User
from amparo.database import Executor
from amparo.persons.models import InsuredPerson
from amparo.persons.service import DISPLAY_NAME
from amparo.profile.bank_accounts import ACCOUNT_SUFFIX_LENGTH
from amparo.profile.models import BankAccount
from amparo.profile.schemas import MaskedBankAccount, Profile, ProfileUpdate

SELECT_PROFILE = (
    select(
        InsuredPerson.__table__,
        DISPLAY_NAME.label("display_name"),
        User.email,
        User.phone,
        User.address,
        User.verified_at,
        User.created_at,
        BankAccount.bank_code,
        BankAccount.account_kind,
        func.right(BankAccount.account, ACCOUNT_SUFFIX_LENGTH).label("account_suffix"),
    )
    .join(User, User.id == InsuredPerson.id)
    .outerjoin(BankAccount, BankAccount.person_id == InsuredPerson.id)
    .where(InsuredPerson.id == bindparam("user_id"))
)


async def load_profile(executor: Executor, *, user_id: UUID) -> Profile:
    row = (await executor.execute(SELECT_PROFILE, {"user_id": user_id})).one()
    bank_account = MaskedBankAccount.model_validate(row) if row.bank_code else None
    return Profile.model_validate(row._asdict() | {"bank_account": bank_account})


async def update_contact(session: AsyncSession, *, user_id: UUID, changes: ProfileUpdate) -> None:
    values = changes.model_dump(mode="json", include=changes.model_fields_set)
    if values:
        await session.execute(update(User).where(User.id == user_id).values(values))
