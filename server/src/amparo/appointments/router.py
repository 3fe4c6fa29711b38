from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from amparo.appointments import queries, service
from amparo.appointments.schemas import (
    AppointmentBooking,
    AppointmentView,
    BranchAvailability,
    SlotChoice,
    SlotView,
)
from amparo.branches.models import Dataset
from amparo.branches.snapshots import SnapshotCache, load_dataset_version
from amparo.clock import get_current_time
from amparo.database import ReadConnection, Transaction
from amparo.idempotency.dependencies import Idempotency
from amparo.schemas import CalendarDate
from amparo.sessions.dependencies import CurrentCaller, ReadingCaller

AVAILABILITY_MAX_AGE_SECONDS = 30

BranchId = Annotated[UUID, Query(alias="branchId")]

router = APIRouter(tags=["appointments"])
availability_cache = SnapshotCache()


@router.get("/appointments")
async def list_appointments(
    caller: ReadingCaller, connection: ReadConnection
) -> list[AppointmentView]:
    """Up to 100 of the caller's appointments: the booked ones, then the others, newest first."""
    return await queries.load_own_appointments(connection, person_id=caller.user_id)


@router.get("/slots/availability", response_model=list[BranchAvailability])
async def list_branch_availability(
    _: ReadingCaller, connection: ReadConnection, request: Request
) -> Response:
    """The next free date of every branch that has one. It lags bookings by up to 30 seconds.

    It takes no filter, because a list of nearby branches would reveal the caller's position.
    """
    interval_index = get_current_time().timestamp() // AVAILABILITY_MAX_AGE_SECONDS
    snapshot = await availability_cache.get_snapshot(
        version=(await load_dataset_version(connection, dataset=Dataset.SLOTS), interval_index),
        load_items=lambda: queries.load_availability(connection),
    )
    return snapshot.build_response(request)


@router.get("/slots/dates")
async def list_free_dates(
    _: ReadingCaller, connection: ReadConnection, branch_id: BranchId
) -> list[date]:
    """The branch's local dates that have a free slot, earliest first."""
    return await queries.load_free_dates(connection, branch_id=branch_id)


@router.get("/slots")
async def list_slots(
    _: ReadingCaller,
    connection: ReadConnection,
    branch_id: BranchId,
    local_date: Annotated[CalendarDate | None, Query(alias="localDate")] = None,
) -> list[SlotView]:
    """The branch's free slots, earliest first: those of `localDate`, or the first 1,440."""
    return await queries.load_free_slots(connection, branch_id=branch_id, local_date=local_date)


@router.post("/appointments", status_code=201, tags=["requests"])
async def book_appointment(
    caller: CurrentCaller, session: Transaction, idempotency: Idempotency, body: AppointmentBooking
) -> AppointmentView:
    appointment_id = await idempotency.create_once(
        lambda: service.book_appointment(
            session, person_id=caller.user_id, request_id=body.request_id, slot_id=body.slot_id
        )
    )
    return await queries.load_appointment(session, appointment_id=appointment_id)


@router.post("/appointments/{appointment_id}/reschedule", tags=["requests"])
async def reschedule_appointment(
    caller: CurrentCaller, session: Transaction, appointment_id: UUID, body: SlotChoice
) -> AppointmentView:
    """Move the booking, up to 24 hours before it. If the slot is unavailable, the booking stays."""
    await service.reschedule_appointment(
        session, appointment_id=appointment_id, owner_id=caller.user_id, slot_id=body.slot_id
    )
    return await queries.load_appointment(session, appointment_id=appointment_id)


@router.post("/appointments/{appointment_id}/cancel", tags=["requests"])
async def cancel_appointment(
    caller: CurrentCaller, session: Transaction, appointment_id: UUID
) -> AppointmentView:
    """Cancel the booking, up to 24 hours before it. The request returns to `in_analysis`."""
    await service.cancel_appointment(
        session, appointment_id=appointment_id, owner_id=caller.user_id
    )
    return await queries.load_appointment(session, appointment_id=appointment_id)
