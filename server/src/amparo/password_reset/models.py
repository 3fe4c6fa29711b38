from amparo.mailed_codes import MailedCode


class PasswordResetCode(MailedCode):
    __tablename__ = "password_reset_codes"
