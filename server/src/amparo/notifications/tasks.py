from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.accounts.models import User
from amparo.appointments.models import Appointment, AppointmentStatus, AssessmentSlot
from amparo.branches.models import Branch
from amparo.jobs.service import JobHandler
from amparo.mail.service import send_mail
from amparo.notifications.models import Notification, NotificationKind
from amparo.notifications.reminders import send_assessment_reminders, send_requirement_reminders
from amparo.persons.models import InsuredPerson
from amparo.requests.models import RequestStatus, ServiceRequest

BOOKING_KINDS = (NotificationKind.ASSESSMENT_REMINDER, NotificationKind.ASSESSMENT_RESCHEDULED)
DEADLINE_KINDS = (NotificationKind.REQUIREMENT_REMINDER, NotificationKind.DEADLINE_EXTENDED)


async def load_template_values(
    session: AsyncSession, notification: Notification
) -> dict[str, object] | None:
    """Read the current booking or deadline. Return None if the message would be about neither."""
    if notification.kind in BOOKING_KINDS:
        rows = await session.execute(
            select(
                AssessmentSlot.local_date, AssessmentSlot.local_time, Branch.name, Branch.address
            )
            .join_from(Appointment, AssessmentSlot)
            .join(Branch, Branch.id == Appointment.branch_id)
            .where(
                Appointment.request_id == notification.subject_id,
                Appointment.status == AppointmentStatus.BOOKED,
            )
        )
        booking = rows.first()
        return {"booking": booking} if booking else None

    is_new_requirement = (
        notification.kind is NotificationKind.STATUS_CHANGED
        and notification.status is RequestStatus.PENDING_REQUIREMENT
    )
    if notification.kind in DEADLINE_KINDS or is_new_requirement:
        request = await session.get_one(ServiceRequest, notification.subject_id)
        return {"due_date": request.requirement_due_date} if request.requirement_due_date else None
    return {}


async def send_notification_mail(session: AsyncSession, *, notification_id: str) -> None:
    """Send nothing to someone without an account, or about a booking or deadline that is gone."""
    notification = await session.get_one(Notification, UUID(notification_id))
    user = await session.get(User, notification.person_id)
    values = await load_template_values(session, notification)
    if user is None or values is None:
        return
    person = await session.get_one(InsuredPerson, user.id)
    await send_mail(
        recipient=user.email,
        template_name=f"notifications/{notification.kind}",
        name=person.display_name,
        protocol=notification.protocol,
        status=notification.status,
        **values,
    )


async def send_due_reminders(session: AsyncSession) -> None:
    await send_assessment_reminders(session)
    await send_requirement_reminders(session)


JOB_HANDLERS: dict[str, JobHandler] = {"send_notification_mail": send_notification_mail}
