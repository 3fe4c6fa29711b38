"""Submitting and cancelling a request."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.accounts.models import User
from amparo.accounts.passwords import confirm_password
from amparo.catalogue.fields import form_fields_adapter
from amparo.catalogue.models import ServiceCategory, ServiceType
from amparo.database import database
from amparo.errors import ApiError, FieldError, InvalidFieldsError
from amparo.persons.models import InsuredPerson
from amparo.protocols import generate_protocol
from amparo.requests.answers import build_answer_labels, parse_form
from amparo.requests.attachments import attach_form_photos
from amparo.requests.models import (
    CLOSED_STATUSES,
    ContactPreference,
    EventAuthor,
    EventKind,
    RequestStatus,
    ServiceRequest,
)
from amparo.requests.period_review import build_review_snapshot
from amparo.requests.schemas import RequestSubmission
from amparo.requests.transitions import add_request_event, lock_request, move_request
from amparo.schemas import FieldErrorCode


class ServiceNotOfferedError(ApiError):
    status = 409
    code = "service_not_offered"


class RetirementAlreadyRequestedError(ApiError):
    status = 409
    code = "retirement_already_requested"


class RequestNotDeniedError(ApiError):
    status = 409
    code = "request_not_denied"


class ContactPhoneMissingError(ApiError):
    status = 409
    code = "contact_phone_missing"


def build_required_error(field: str) -> InvalidFieldsError:
    message = "The service requires this field"
    return InvalidFieldsError(
        FieldError(field=field, code=FieldErrorCode.REQUIRED, message=message)
    )


def check_presence(field: str, value: object, *, required: bool) -> None:
    """Raise unless `value` is given exactly when the service requires `field`."""
    if required and value is None:
        raise build_required_error(field)
    if not required and value is not None:
        message = "The service does not take this field"
        raise InvalidFieldsError(
            FieldError(field=field, code=FieldErrorCode.NOT_ALLOWED, message=message)
        )


async def confirm_required_password(*, user_id: UUID, submission: RequestSubmission) -> None:
    """Check the password if the service asks for it. Call this before the route's first query."""
    async with database.connect() as connection:
        requires_password = await connection.scalar(
            select(ServiceType.requires_password).where(
                ServiceType.id == submission.service_type_id
            )
        )
    if not requires_password:
        return
    if not submission.password:
        raise build_required_error("password")
    await confirm_password(user_id=user_id, password=submission.password)


async def get_offered_service(session: AsyncSession, service_type_id: UUID) -> ServiceType:
    service_type = await session.get(ServiceType, service_type_id)
    if service_type is None or not service_type.active or service_type.screen:
        raise ServiceNotOfferedError(f"Service type {service_type_id} does not take requests")
    return service_type


async def reject_second_retirement(session: AsyncSession, person_id: UUID) -> None:
    # The lock serialises a person's applications until commit, so two cannot both find none open.
    await session.get(InsuredPerson, person_id, with_for_update={"key_share": True})
    open_request_id = await session.scalar(
        select(ServiceRequest.id)
        .join(ServiceType)
        .where(
            ServiceRequest.person_id == person_id,
            ServiceRequest.status.not_in(CLOSED_STATUSES),
            ServiceType.category == ServiceCategory.RETIREMENT,
        )
    )
    if open_request_id:
        raise RetirementAlreadyRequestedError(
            f"Retirement request {open_request_id} is open", conflicting_id=open_request_id
        )


async def check_appealable(session: AsyncSession, *, request_id: UUID, person_id: UUID) -> None:
    """A late appeal is accepted: whether to hear it is the agency's decision."""
    request = await lock_request(session, request_id=request_id, owner_id=person_id)
    if request.status is not RequestStatus.DENIED:
        raise RequestNotDeniedError(f"Request {request_id} is {request.status}, not denied")


async def check_contact_phone(session: AsyncSession, person_id: UUID) -> None:
    if await session.scalar(select(User.phone).where(User.id == person_id)) is None:
        raise ContactPhoneMissingError("contactPreference is phone, but the profile has no phone")


async def submit_request(
    session: AsyncSession, *, person_id: UUID, submission: RequestSubmission
) -> UUID:
    """Create a request with its photos, and return its id. The route confirms the password."""
    service_type = await get_offered_service(session, submission.service_type_id)
    fields = form_fields_adapter.validate_python(service_type.form_fields)
    answers = parse_form(fields, answers=submission.answers, photos=submission.photos)
    review, appealed_id = submission.period_review, submission.appealed_request_id
    check_presence("periodReview", review, required=service_type.requires_period_review)
    check_presence(
        "appealedRequestId", appealed_id, required=service_type.requires_appealed_request
    )
    if service_type.category is ServiceCategory.RETIREMENT:
        await reject_second_retirement(session, person_id)
    if appealed_id:
        await check_appealable(session, request_id=appealed_id, person_id=person_id)
    if submission.contact_preference is ContactPreference.PHONE:
        await check_contact_phone(session, person_id)

    request = ServiceRequest(
        protocol=await generate_protocol(session),
        person_id=person_id,
        service_type_id=service_type.id,
        answers=answers,
        answer_labels=build_answer_labels(fields, answers),
        contact_preference=submission.contact_preference,
        appealed_request_id=appealed_id,
    )
    if review:
        request.period_review = await build_review_snapshot(
            session, person_id=person_id, review=review
        )
    session.add(request)
    await session.flush()
    await attach_form_photos(session, request=request, fields=fields, photos=submission.photos)
    await add_request_event(
        session, request=request, kind=EventKind.STATUS_CHANGED, author=EventAuthor.USER
    )
    return request.id


async def cancel_own_request(session: AsyncSession, *, request_id: UUID, person_id: UUID) -> None:
    """Cancel a submitted request. Cancelling it again changes nothing."""
    request = await lock_request(session, request_id=request_id, owner_id=person_id)
    if request.status is not RequestStatus.CANCELLED:
        await move_request(
            session, request=request, status=RequestStatus.CANCELLED, author=EventAuthor.USER
        )
