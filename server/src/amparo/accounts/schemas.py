from typing import Literal

from amparo.accounts.passwords import NewPassword
from amparo.schemas import Email, RequestModel, ShortText


class AccountInput(RequestModel):
    registration_token: ShortText
    email: Email
    password: NewPassword
    accepts_terms: Literal[True]
    device_name: ShortText
