from amparo.errors import ApiError


class SlotUnavailableError(ApiError):
    status = 409
    code = "slot_unavailable"


class AssessmentNotRequiredError(ApiError):
    status = 409
    code = "assessment_not_required"


class AssessmentAlreadyBookedError(ApiError):
    status = 409
    code = "assessment_already_booked"


class AssessmentAlreadyAttendedError(ApiError):
    status = 409
    code = "assessment_already_attended"


class AppointmentNotBookedError(ApiError):
    status = 409
    code = "appointment_not_booked"


class ChangeDeadlinePassedError(ApiError):
    status = 409
    code = "change_deadline_passed"


class AppointmentNotStartedError(ApiError):
    status = 409
    code = "appointment_not_started"


class BranchWithoutAssessmentsError(ApiError):
    status = 409
    code = "branch_without_assessments"
