from uuid import UUID

from fastapi import APIRouter

from amparo.database import Transaction
from amparo.identity import registration
from amparo.identity.schemas import IssuedRegistrationCode

router = APIRouter(tags=["identity"])


@router.post("/persons/{person_id}/registration-code", status_code=201)
async def issue_registration_code(session: Transaction, person_id: UUID) -> IssuedRegistrationCode:
    """Issue a code that creates or recovers the account. Check the person's documents first.

    The code is shown once, works once, and replaces the person's previous code.
    """
    return await registration.issue_code(session, person_id=person_id)
