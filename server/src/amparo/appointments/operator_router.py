from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from amparo.appointments import service, slots
from amparo.appointments.operator_schemas import (
    AppointmentCancellation,
    AppointmentFilters,
    AppointmentOutcome,
    AppointmentRecord,
    AppointmentRecordPage,
    AppointmentReschedule,
    DateRange,
    SlotPattern,
    SlotPublicationResult,
    SlotRecord,
    SlotWithdrawal,
    SlotWithdrawalResult,
)
from amparo.appointments.queries import load_record, load_record_page
from amparo.database import Transaction
from amparo.operators.dependencies import Audit

router = APIRouter(tags=["appointments"])


@router.get("/branches/{branch_id}/slots")
async def list_slot_records(
    session: Transaction, branch_id: UUID, date_range: Annotated[DateRange, Query()]
) -> list[SlotRecord]:
    """The branch's slots, the taken and the withdrawn ones included."""
    return await slots.load_slot_records(session, branch_id=branch_id, date_range=date_range)


@router.post("/branches/{branch_id}/slots")
async def publish_slots(
    session: Transaction, audit: Audit, branch_id: UUID, body: SlotPattern
) -> SlotPublicationResult:
    """Publish a weekly pattern over a date range. Repeating the call adds nothing."""
    audit.add_record_keys([f"{body.first_date}/{body.last_date}"])
    published_count = await slots.publish_slots(session, branch_id=branch_id, pattern=body)
    return SlotPublicationResult(published_count=published_count)


@router.post("/branches/{branch_id}/slots/withdraw")
async def withdraw_slots(
    session: Transaction, audit: Audit, branch_id: UUID, body: SlotWithdrawal
) -> SlotWithdrawalResult:
    """Withdraw future slots. Their bookings are cancelled, and those users are notified."""
    audit.add_record_keys([f"{body.first_date}/{body.last_date}"])
    withdrawn_count, cancelled_count = await slots.withdraw_slots(
        session, branch_id=branch_id, withdrawal=body
    )
    return SlotWithdrawalResult(withdrawn_count=withdrawn_count, cancelled_count=cancelled_count)


@router.get("/appointments")
async def list_appointment_records(
    session: Transaction, filters: Annotated[AppointmentFilters, Query()]
) -> AppointmentRecordPage:
    return await load_record_page(session, filters=filters)


@router.post("/appointments/{appointment_id}/reschedule")
async def reschedule_appointment_as_operator(
    session: Transaction, audit: Audit, appointment_id: UUID, body: AppointmentReschedule
) -> AppointmentRecord:
    audit.add_record_keys([body.slot_id])
    await service.reschedule_appointment(
        session,
        appointment_id=appointment_id,
        owner_id=None,
        slot_id=body.slot_id,
        message=body.message,
    )
    return await load_record(session, appointment_id=appointment_id)


@router.post("/appointments/{appointment_id}/cancel")
async def cancel_appointment_as_operator(
    session: Transaction, appointment_id: UUID, body: AppointmentCancellation
) -> AppointmentRecord:
    await service.cancel_appointment(
        session, appointment_id=appointment_id, owner_id=None, message=body.message
    )
    return await load_record(session, appointment_id=appointment_id)


@router.post("/appointments/{appointment_id}/outcome")
async def record_appointment_outcome(
    session: Transaction, appointment_id: UUID, body: AppointmentOutcome
) -> AppointmentRecord:
    """Record attended or missed, from the appointment's start on."""
    await service.record_outcome(session, appointment_id=appointment_id, status=body.status)
    return await load_record(session, appointment_id=appointment_id)
