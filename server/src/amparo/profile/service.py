from uuid import UUID

from sqlalchemy import bindparam, func, select

from amparo.accounts.models import User
from amparo.database import Executor
from amparo.persons.models import InsuredPerson
from amparo.profile.schemas import Profile

SELECT_PROFILE = (
    select(
        InsuredPerson.__table__,
        func.coalesce(InsuredPerson.social_name, InsuredPerson.full_name).label("display_name"),
        User.email,
        User.phone,
        User.verified_at,
    )
    .join(User, User.id == InsuredPerson.id)
    .where(InsuredPerson.id == bindparam("user_id"))
)


async def read_profile(executor: Executor, *, user_id: UUID) -> Profile:
    return Profile.model_validate(
        (await executor.execute(SELECT_PROFILE, {"user_id": user_id})).one()
    )
