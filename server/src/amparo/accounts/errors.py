from amparo.errors import ApiError


class AccountExistsError(ApiError):
    status = 409
    code = "account_exists"


class EmailInUseError(ApiError):
    status = 409
    code = "email_in_use"
