from uuid import UUID

from fastapi import APIRouter

from amparo.database import Transaction
from amparo.profile import bank_accounts
from amparo.profile.schemas import BankAccountInput, BankAccountRecord

router = APIRouter(tags=["persons"])


@router.get("/persons/{person_id}/bank-account")
async def get_bank_account(session: Transaction, person_id: UUID) -> BankAccountRecord:
    return await bank_accounts.load_bank_account(session, person_id=person_id)


@router.put("/persons/{person_id}/bank-account")
async def set_bank_account(
    session: Transaction, person_id: UUID, body: BankAccountInput
) -> BankAccountRecord:
    """Record the account that the agency pays. Replacing a different one mails the user."""
    await bank_accounts.set_bank_account(session, person_id=person_id, details=body)
    return await bank_accounts.load_bank_account(session, person_id=person_id)
