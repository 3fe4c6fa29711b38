from amparo.errors import ApiError


class IdentityMismatchError(ApiError):
    status = 403
    code = "identity_mismatch"


class InsufficientRecordError(ApiError):
    status = 409
    code = "insufficient_record"


class QuestionsExpiredError(ApiError):
    status = 410
    code = "questions_expired"


class WrongAnswersError(ApiError):
    status = 403
    code = "wrong_answers"


class RegistrationLockedError(ApiError):
    status = 423
    code = "registration_locked"


class InvalidRegistrationCodeError(ApiError):
    status = 403
    code = "invalid_registration_code"


class RegistrationExpiredError(ApiError):
    status = 410
    code = "registration_expired"
