import unicodedata

from marshmallow import fields, validate

from duskpanel_hub.accounts.codes import Code
from duskpanel_hub.schemas import CamelCaseSchema, Name, Text, Timestamp

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


class Email(Text):
    def __init__(self) -> None:
        super().__init__(
            required=True,
            validate=[validate.Length(max=254), validate.Email()],
            metadata={"format": "email", "description": "Case and white space are ignored."},
        )

    def normalize_text(self, text: str) -> str:
        return "".join(text.split()).lower()


class Password(Text):
    def __init__(self, min_length: int = 1) -> None:
        super().__init__(required=True, validate=validate.Length(min_length, MAX_PASSWORD_LENGTH))

    def normalize_text(self, text: str) -> str:
        # Keyboards differ in whether they compose accented letters.
        return unicodedata.normalize("NFC", text)


class AccountSchema(CamelCaseSchema):
    email = fields.String(required=True)
    created_at = Timestamp(required=True)


class SignInSchema(CamelCaseSchema):
    email = Email()
    password = Password()


class SessionSchema(CamelCaseSchema):
    token = fields.String(required=True)
    account = fields.Nested(AccountSchema, required=True)


class PasswordChangeSchema(CamelCaseSchema):
    current_password = Password()
    new_password = Password(MIN_PASSWORD_LENGTH)


class AccountDeletionSchema(CamelCaseSchema):
    current_password = Password()


class ResetCodeRequestSchema(CamelCaseSchema):
    email = Email()


class PasswordResetSchema(CamelCaseSchema):
    email = Email()
    code = Code()
    new_password = Password(MIN_PASSWORD_LENGTH)


class ApiTokenRequestSchema(CamelCaseSchema):
    name = Name(required=True)


class ApiTokenSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    created_at = Timestamp(required=True)
    last_used_at = Timestamp(required=True, allow_none=True)


class CreatedApiTokenSchema(CamelCaseSchema):
    token = fields.String(required=True, metadata={"description": "Returned only this once."})
    api_token = fields.Nested(ApiTokenSchema, required=True)


class SocketAuthSchema(CamelCaseSchema):
    token = Text(required=True)
