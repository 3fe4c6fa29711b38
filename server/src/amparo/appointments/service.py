"""Booking, rescheduling, cancelling and closing an appointment.

Every function locks the request before it touches a slot. An `owner_id` of None is an operator.
"""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.appointments import errors
from amparo.appointments.models import (
    MIN_CHANGE_NOTICE,
    Appointment,
    AppointmentStatus,
    AssessmentSlot,
)
from amparo.appointments.queries import IS_BOOKABLE
from amparo.catalogue.models import ServiceType
from amparo.clock import get_current_time
from amparo.errors import NotFoundError
from amparo.notifications.models import NotificationKind
from amparo.notifications.service import notify_person
from amparo.requests.models import EventAuthor, EventKind, RequestStatus, ServiceRequest
from amparo.requests.transitions import add_request_event, lock_request, move_request


async def book_appointment(
    session: AsyncSession, *, person_id: UUID, request_id: UUID, slot_id: UUID
) -> UUID:
    request = await lock_request(session, request_id=request_id, owner_id=person_id)
    await _check_needs_assessment(session, request)
    await move_request(
        session, request=request, status=RequestStatus.ASSESSMENT_SCHEDULED, author=EventAuthor.USER
    )
    appointment = Appointment(person_id=person_id, request_id=request_id)
    await _take_slot(session, appointment, slot_id)
    session.add(appointment)
    await session.flush()
    return appointment.id


async def reschedule_appointment(
    session: AsyncSession,
    *,
    appointment_id: UUID,
    owner_id: UUID | None,
    slot_id: UUID,
    message: str | None = None,
) -> None:
    """Move a booking to `slot_id`. Moving it to its own slot changes nothing."""
    appointment, request = await _lock_appointment(session, appointment_id, owner_id)
    _check_booked(appointment)
    previous_slot_id = appointment.slot_id
    if slot_id == previous_slot_id:
        return
    author = _authorize_change(appointment, owner_id)
    await _take_slot(session, appointment, slot_id)
    await _free_slot(session, previous_slot_id)
    appointment.changed_by = author
    appointment.change_message = message
    appointment.reminder_sent_at = None
    await add_request_event(
        session,
        request=request,
        kind=EventKind.ASSESSMENT_RESCHEDULED,
        author=author,
        message=message,
    )


async def cancel_appointment(
    session: AsyncSession,
    *,
    appointment_id: UUID,
    owner_id: UUID | None,
    message: str | None = None,
) -> None:
    """Cancel a booking and free its slot. Cancelling it again changes nothing."""
    appointment, request = await _lock_appointment(session, appointment_id, owner_id)
    if appointment.status is AppointmentStatus.CANCELLED:
        return
    _check_booked(appointment)
    author = _authorize_change(appointment, owner_id)
    await _resume_analysis(session, request, author=author, message=message, notifies=False)
    await _release_booking(session, appointment, request, author=author, message=message)


async def release_future_booking(
    session: AsyncSession, *, request: ServiceRequest, message: str | None
) -> bool:
    """Cancel the future booking of a locked request, and return whether there was one.

    A past booking stays, awaiting its outcome.
    """
    appointment = await session.scalar(
        select(Appointment).where(
            Appointment.request_id == request.id,
            Appointment.status == AppointmentStatus.BOOKED,
            Appointment.starts_at > get_current_time(),
        )
    )
    if appointment:
        await _release_booking(
            session, appointment, request, author=EventAuthor.OPERATOR, message=message
        )
    return appointment is not None


async def record_outcome(
    session: AsyncSession, *, appointment_id: UUID, status: AppointmentStatus
) -> None:
    """Record attended or missed. Recording the same outcome again changes nothing."""
    appointment, request = await _lock_appointment(session, appointment_id, owner_id=None)
    if appointment.status is status:
        return
    _check_booked(appointment)
    if get_current_time() < appointment.starts_at:
        raise errors.AppointmentNotStartedError(
            f"Appointment {appointment_id} starts at {appointment.starts_at.isoformat()}"
        )
    appointment.status = status
    await _resume_analysis(
        session, request, author=EventAuthor.OPERATOR, message=None, notifies=True
    )


async def _lock_appointment(
    session: AsyncSession, appointment_id: UUID, owner_id: UUID | None
) -> tuple[Appointment, ServiceRequest]:
    appointment = await session.get(Appointment, appointment_id)
    if appointment is None or owner_id not in (None, appointment.person_id):
        raise NotFoundError(f"Appointment {appointment_id} does not exist")
    request = await lock_request(session, request_id=appointment.request_id, owner_id=owner_id)
    await session.refresh(appointment)  # It may have changed before the lock was granted.
    return appointment, request


async def _check_needs_assessment(session: AsyncSession, request: ServiceRequest) -> None:
    service_type = await session.get_one(ServiceType, request.service_type_id)
    if not service_type.requires_assessment:
        raise errors.AssessmentNotRequiredError(f"Request {request.id} requires no assessment")
    for appointment in await session.scalars(
        select(Appointment).where(Appointment.request_id == request.id)
    ):
        if appointment.status is AppointmentStatus.BOOKED:
            raise errors.AssessmentAlreadyBookedError(
                f"Request {request.id} has a booking", conflicting_id=appointment.id
            )
        if appointment.status is AppointmentStatus.ATTENDED:
            raise errors.AssessmentAlreadyAttendedError(
                f"The assessment of request {request.id} was attended"
            )


def _check_booked(appointment: Appointment) -> None:
    if appointment.status is not AppointmentStatus.BOOKED:
        raise errors.AppointmentNotBookedError(
            f"Appointment {appointment.id} is {appointment.status}, not booked"
        )


def _authorize_change(appointment: Appointment, owner_id: UUID | None) -> EventAuthor:
    """Return the author of a change, after checking the deadline that applies to users."""
    if owner_id is None:
        return EventAuthor.OPERATOR
    deadline = appointment.starts_at - MIN_CHANGE_NOTICE
    if get_current_time() > deadline:
        raise errors.ChangeDeadlinePassedError(
            f"Appointment {appointment.id} could be changed until {deadline.isoformat()}"
        )
    return EventAuthor.USER


async def _take_slot(session: AsyncSession, appointment: Appointment, slot_id: UUID) -> None:
    """Of concurrent callers, one updates the row; the others wait, then find it taken."""
    result = await session.execute(
        update(AssessmentSlot)
        .where(AssessmentSlot.id == slot_id, IS_BOOKABLE)
        .values(taken=True)
        .returning(AssessmentSlot.branch_id, AssessmentSlot.starts_at),
        {"now": get_current_time()},
        execution_options={"synchronize_session": False},
    )
    slot = result.first()
    if slot is None:
        raise errors.SlotUnavailableError(f"Slot {slot_id} is taken, withdrawn, past or unknown")
    appointment.slot_id = slot_id
    appointment.branch_id = slot.branch_id
    appointment.starts_at = slot.starts_at


async def _free_slot(session: AsyncSession, slot_id: UUID) -> None:
    await session.execute(
        update(AssessmentSlot).where(AssessmentSlot.id == slot_id).values(taken=False)
    )


async def _release_booking(
    session: AsyncSession,
    appointment: Appointment,
    request: ServiceRequest,
    *,
    author: EventAuthor,
    message: str | None,
) -> None:
    appointment.status = AppointmentStatus.CANCELLED
    appointment.changed_by = author
    appointment.change_message = message
    await _free_slot(session, appointment.slot_id)
    if author is not EventAuthor.USER:
        await notify_person(
            session,
            person_id=request.person_id,
            kind=NotificationKind.ASSESSMENT_CANCELLED,
            subject_id=request.id,
            protocol=request.protocol,
        )


async def _resume_analysis(
    session: AsyncSession,
    request: ServiceRequest,
    *,
    author: EventAuthor,
    message: str | None,
    notifies: bool,
) -> None:
    # An operator may have moved the request on while a past booking awaited its outcome.
    if request.status is RequestStatus.ASSESSMENT_SCHEDULED:
        await move_request(
            session,
            request=request,
            status=RequestStatus.IN_ANALYSIS,
            author=author,
            message=message,
            notifies=notifies,
        )
