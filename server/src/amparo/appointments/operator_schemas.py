from datetime import time
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from amparo.appointments.models import AppointmentStatus
from amparo.appointments.schemas import AppointmentView, SlotChoice, SlotView, TimeOfDay
from amparo.pagination import Page
from amparo.requests.operator_schemas import RequesterFields
from amparo.schemas import CalendarDate, LongText, RequestModel, ResponseModel

MAX_RANGE_DAYS = 366


def check_local_time(value: time) -> time:
    if value.tzinfo or value.second or value.microsecond:
        raise ValueError("Time must be HH:MM on the branch's clock, without seconds or an offset")
    return value


LocalTime = Annotated[TimeOfDay, AfterValidator(check_local_time)]
LocalTimes = Annotated[list[LocalTime], Field(min_length=1, max_length=200)]
Weekday = Annotated[int, Field(ge=1, le=7, description="ISO 8601: 1 is Monday, 7 is Sunday")]


class DateRange(RequestModel):
    """Dates at the branch, both included."""

    first_date: CalendarDate
    last_date: CalendarDate

    @model_validator(mode="after")
    def check_range(self) -> Self:
        if not 0 <= (self.last_date - self.first_date).days < MAX_RANGE_DAYS:
            raise ValueError(f"lastDate must be 0 to {MAX_RANGE_DAYS - 1} days after firstDate")
        return self


class SlotPattern(DateRange):
    weekdays: list[Weekday] = Field(min_length=1, max_length=7)
    times: LocalTimes
    excluded_dates: list[CalendarDate] = Field(
        default=[], max_length=MAX_RANGE_DAYS, description="Holidays"
    )


class SlotPublicationResult(ResponseModel):
    published_count: int


class SlotWithdrawal(DateRange):
    times: LocalTimes | None = Field(default=None, description="Every time of day by default")
    message: LongText | None = Field(default=None, description="Shown to those who had booked")


class SlotWithdrawalResult(ResponseModel):
    withdrawn_count: int
    cancelled_count: int


class SlotRecord(SlotView):
    taken: bool
    withdrawn: bool


class AppointmentFilters(RequestModel):
    branch_id: UUID | None = None
    person_id: UUID | None = None
    request_id: UUID | None = None
    status: AppointmentStatus | None = None
    local_date: CalendarDate | None = None
    cursor: str | None = Field(default=None, max_length=200)


class AppointmentRecord(RequesterFields, AppointmentView):
    pass


class AppointmentRecordPage(Page[AppointmentRecord]):
    pass


class AppointmentCancellation(RequestModel):
    message: LongText | None = Field(default=None, description="The reason, shown to the user")


class AppointmentReschedule(SlotChoice, AppointmentCancellation):
    pass


class AppointmentOutcome(RequestModel):
    status: Literal[AppointmentStatus.ATTENDED, AppointmentStatus.MISSED]
