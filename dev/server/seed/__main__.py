"""`python -m seed` loads the data in one transaction, unless it is already there."""

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.database import run_in_transaction
from amparo.jobs.models import Job
from amparo.metadata import load_metadata
from amparo.persons.models import InsuredPerson
from seed.assessments import seed_slots
from seed.branches import seed_branches
from seed.contributions import seed_contributions
from seed.ombudsman import seed_ombudsman
from seed.people import WORKER_ID, seed_people
from seed.profile import seed_profiles
from seed.requests import seed_requests
from seed.statements import seed_statements

# In order: a step may use the rows of the steps before it.
SEED_STEPS = [
    seed_people,
    seed_contributions,
    seed_statements,
    seed_branches,
    seed_slots,
    seed_requests,
    seed_profiles,
    seed_ombudsman,
]


async def seed_database(session: AsyncSession) -> None:
    if await session.get(InsuredPerson, WORKER_ID):
        return
    for seed_step in SEED_STEPS:
        await seed_step(session)
        await session.flush()
    # The steps replay the past, so the mail that they queued is not sent.
    await session.execute(delete(Job))


load_metadata()
run_in_transaction(seed_database)
