from datetime import timedelta

from fastapi import APIRouter

from amparo.database import Transaction, database
from amparo.errors import ApiError
from amparo.identity import registration, service
from amparo.identity.schemas import (
    IdentityAnswersInput,
    IdentityCheckInput,
    QuestionSet,
    RegistrationCodeInput,
    RegistrationGrant,
)
from amparo.throttling.service import ClientAddress, Throttle

ADDRESS_THROTTLE = Throttle("identity_by_address", 300, timedelta(minutes=15))
CHECK_THROTTLE = Throttle("identity_check_by_cpf", 10, timedelta(hours=1))
CODE_THROTTLE = Throttle("registration_code_by_cpf", 10, timedelta(hours=1))

router = APIRouter(tags=["identity"])


@router.post("/identity/check")
async def check_identity(address: ClientAddress, body: IdentityCheckInput) -> QuestionSet:
    """Match the identity fields and return four questions.

    Errors: identity_mismatch, account_exists, registration_locked (with unlockAt),
    insufficient_record, throttled.
    """
    await ADDRESS_THROTTLE.count_attempt(address)
    await CHECK_THROTTLE.count_attempt(body.cpf)
    # Two transactions, so that a match resets the throttle even if no set can be opened.
    async with database.begin() as session:
        person = await service.match_person(session, fields=body)
        await CHECK_THROTTLE.reset_attempts(session, body.cpf)
    async with database.begin() as session:
        return await service.open_question_set(session, person=person)


@router.post("/identity/answers")
async def submit_identity_answers(body: IdentityAnswersInput) -> RegistrationGrant:
    """Answer a set, once. After a failure, POST /identity/check gives the next set.

    Errors: wrong_answers (with attemptsLeft), registration_locked (with unlockAt),
    questions_expired.
    """
    async with database.begin() as session:
        result = await service.grade_answers(
            session, question_set_id=body.question_set_id, option_indexes=body.option_indexes
        )
    if isinstance(result, ApiError):
        raise result
    return result


@router.post("/identity/registration-code")
async def redeem_registration_code(
    address: ClientAddress, session: Transaction, body: RegistrationCodeInput
) -> RegistrationGrant:
    """Prove identity with a code from the agency. Errors: invalid_registration_code, throttled."""
    await ADDRESS_THROTTLE.count_attempt(address)
    await CODE_THROTTLE.count_attempt(body.cpf)
    return await registration.redeem_code(session, cpf=body.cpf, code=body.code)
