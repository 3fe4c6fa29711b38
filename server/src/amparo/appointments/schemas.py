from datetime import date, datetime, time
from typing import Annotated
from uuid import UUID

from pydantic import Field, WithJsonSchema

from amparo.appointments.models import AppointmentStatus
from amparo.branches.schemas import BranchView
from amparo.requests.models import EventAuthor
from amparo.schemas import RequestModel, ResponseModel

# Not OpenAPI's "time" format, which requires an offset.
TimeOfDay = Annotated[
    time, WithJsonSchema({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9](:00)?$"})
]


class SlotChoice(RequestModel):
    slot_id: UUID


class AppointmentBooking(SlotChoice):
    request_id: UUID


class StartFields(ResponseModel):
    start: datetime
    local_date: date = Field(description="The date of `start` at the branch")
    local_time: TimeOfDay = Field(description="The time of `start` at the branch, as HH:MM:SS")


class SlotView(StartFields):
    id: UUID
    branch_id: UUID


class BranchAvailability(ResponseModel):
    branch_id: UUID
    next_free_date: date


class AppointmentView(StartFields):
    id: UUID
    request_id: UUID
    protocol: str
    service_name: str
    slot_id: UUID
    status: AppointmentStatus
    branch: BranchView
    change_deadline: datetime = Field(description="The user's last instant to reschedule or cancel")
    changed_by: EventAuthor | None = Field(description="Who last rescheduled or cancelled it")
    change_message: str | None = Field(description="The operator's reason for that change")
    created_at: datetime
