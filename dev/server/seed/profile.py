"""Addresses and bank accounts. The new user has neither."""

from sqlalchemy.ext.asyncio import AsyncSession

from amparo.profile.models import BankAccount, BankAccountKind
from amparo.profile.schemas import AddressInput, ProfileUpdate
from amparo.profile.service import update_contact
from amparo.schemas import StateCode
from seed.people import RETIREE_ID, WORKER_ID

ADDRESSES = {
    WORKER_ID: AddressInput(
        cep="31015180",
        street="Rua dos Jasmins",
        number="48",
        district="Floresta",
        city="Belo Horizonte",
        state=StateCode.MG,
    ),
    RETIREE_ID: AddressInput(
        cep="50710310",
        street="Travessa das Mangueiras",
        number="312",
        complement="Casa B",
        district="Torre",
        city="Recife",
        state=StateCode.PE,
    ),
}


async def seed_profiles(session: AsyncSession) -> None:
    for user_id, address in ADDRESSES.items():
        await update_contact(session, user_id=user_id, changes=ProfileUpdate(address=address))
    session.add_all(
        [
            BankAccount(
                person_id=WORKER_ID,
                bank_code="104",
                branch="0087",
                account="553021-4",
                account_kind=BankAccountKind.CHECKING,
            ),
            BankAccount(
                person_id=RETIREE_ID,
                bank_code="001",
                branch="1850-3",
                account="40976-X",
                account_kind=BankAccountKind.SAVINGS,
            ),
        ]
    )
