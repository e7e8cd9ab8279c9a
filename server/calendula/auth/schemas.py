from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from calendula.fields import Email, LookupKey, ResponseSchema
from calendula.localization.language import Language

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH, repr=False)]
NewPassword = Annotated[
    str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH, repr=False)
]


class SignupRequest(BaseModel):
    email: Email
    password: NewPassword


class LoginRequest(BaseModel):
    email: Email
    password: Password


class RefreshRequest(BaseModel):
    refresh_token: LookupKey


class TokenPair(ResponseSchema):
    account_id: UUID
    access_token: str
    refresh_token: str


class ResetRequest(BaseModel):
    email: Email
    language: Language = Field(
        default=Language.EN, description="Language of the email if onboarding is not finished."
    )


class ResetConfirmation(BaseModel):
    token: LookupKey
    password: NewPassword


class PasswordConfirmation(BaseModel):
    password: Password


class PasswordChange(BaseModel):
    current_password: Password
    password: NewPassword


class EmailChange(PasswordConfirmation):
    email: Email
