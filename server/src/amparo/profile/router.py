from datetime import timedelta

from fastapi import APIRouter

from amparo.accounts.passwords import confirm_password
from amparo.database import ReadConnection, Transaction, database
from amparo.profile import email_change, service
from amparo.profile.schemas import (
    EmailChangeConfirmation,
    EmailChangeInput,
    Profile,
    ProfileUpdate,
)
from amparo.sessions.dependencies import CurrentCaller, ReadingCaller
from amparo.throttling.service import Throttle

# Three, so that a user can correct a mistyped address without waiting.
RESEND_THROTTLE = Throttle("email_change_resend", 3, timedelta(minutes=5))
DAILY_THROTTLE = Throttle("email_change_daily", 10, timedelta(days=1))

router = APIRouter(tags=["profile"])


# Tagged "requests" too, because an approved request can change the bank account.
@router.get("/profile", tags=["requests"])
async def get_profile(caller: ReadingCaller, connection: ReadConnection) -> Profile:
    return await service.load_profile(connection, user_id=caller.user_id)


@router.patch("/profile")
async def update_profile(
    caller: CurrentCaller, session: Transaction, body: ProfileUpdate
) -> Profile:
    await service.update_contact(session, user_id=caller.user_id, changes=body)
    return await service.load_profile(session, user_id=caller.user_id)


@router.post("/profile/email-change", status_code=204)
async def request_email_change(
    caller: CurrentCaller, session: Transaction, body: EmailChangeInput
) -> None:
    """Send a 6-digit code to the new address. Errors: wrong_password, email_in_use, throttled."""
    await confirm_password(user_id=caller.user_id, password=body.password)
    await RESEND_THROTTLE.count_attempt(str(caller.user_id))
    await DAILY_THROTTLE.count_attempt(str(caller.user_id))
    await email_change.request_change(session, user_id=caller.user_id, email=body.email)


@router.post("/profile/email-change/confirmation")
async def confirm_email_change(caller: CurrentCaller, body: EmailChangeConfirmation) -> Profile:
    """Replace the address and tell the old one. Errors: invalid_email_code, email_in_use."""
    async with database.begin() as session:
        if await email_change.confirm_change(
            session, user_id=caller.user_id, email=body.email, code=body.code
        ):
            return await service.load_profile(session, user_id=caller.user_id)
    raise email_change.InvalidEmailCodeError("code is wrong, expired, used or out of attempts")
