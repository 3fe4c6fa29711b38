"""The people whom the other modules refer to by id, and their accounts."""

from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from amparo.accounts.models import User
from amparo.accounts.passwords import hash_password
from amparo.persons.models import InsuredPerson, Sex
from amparo.schemas import StateCode
from seed.dates import TODAY, add_years, build_date, build_instant

PASSWORD = "amparo123"

WORKER_ID = UUID("00000000-0000-4000-8000-000000000001")
RETIREE_ID = UUID("00000000-0000-4000-8000-000000000002")
NEW_USER_ID = UUID("00000000-0000-4000-8000-000000000003")
UNREGISTERED_ID = UUID("00000000-0000-4000-8000-000000000004")


def build_people() -> list[InsuredPerson]:
    return [
        InsuredPerson(
            id=WORKER_ID,
            cpf="30548291381",
            full_name="Helena Duarte Nogueira",
            sex=Sex.FEMALE,
            birth_date=add_years(TODAY, -60),
            mother_name="Conceição Duarte",
            birth_state=StateCode("MG"),
        ),
        InsuredPerson(
            id=RETIREE_ID,
            cpf="20461357844",
            full_name="Sebastião Ramos Figueiredo",
            sex=Sex.MALE,
            birth_date=build_date(years_ago=71, month=1, day=20),
            mother_name="Alzira Ramos",
            birth_state=StateCode("PE"),
        ),
        InsuredPerson(
            id=NEW_USER_ID,
            cpf="41872536026",
            full_name="Rafael Teixeira Campos",
            sex=Sex.MALE,
            birth_date=build_date(years_ago=34, month=9, day=12),
            mother_name="Sônia Teixeira Campos",
            birth_state=StateCode("PR"),
        ),
        InsuredPerson(
            id=UNREGISTERED_ID,
            cpf="11144477735",
            full_name="Maria d'Ávila Conceição",
            sex=Sex.FEMALE,
            # Fixed, like her contribution periods, so that dev/README.md can list the answers.
            birth_date=date(1966, 3, 1),
            mother_name="Lúcia Conceição",
            birth_state=StateCode("BA"),
        ),
    ]


async def seed_people(session: AsyncSession) -> None:
    session.add_all(build_people())
    await session.flush()

    registered_at = build_instant(days_ago=600, clock_time="19:30")
    registration = {
        "password_hash": await hash_password(PASSWORD),
        "verified_at": registered_at,
        "terms_accepted_at": registered_at,
        "created_at": registered_at,
    }
    session.add_all(
        [
            User(id=WORKER_ID, email="helena@example.com", phone="31991234567", **registration),
            User(id=RETIREE_ID, email="sebastiao@example.com", phone="81998765432", **registration),
            User(id=NEW_USER_ID, email="rafael@example.com", **registration),
        ]
    )
