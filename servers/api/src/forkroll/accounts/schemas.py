from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from forkroll.accounts.models import LanguageSetting
from forkroll.core.i18n import Language, translate_text
from forkroll.core.mail import contains_encoded_word
from forkroll.core.schemas import SINGLE_LINE, Schema, Text
from forkroll.core.search_text import compact_search_text
from forkroll.core.text import normalize_width

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


def normalize_email(email: str) -> str:
    try:
        address = validate_email(
            normalize_width(email), check_deliverability=False, allow_smtputf8=False
        )
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "Not an email address") from error
    if contains_encoded_word(address.local_part):
        raise PydanticCustomError("invalid_email", "The local part contains '=?'")
    return f"{address.local_part}@{address.ascii_domain}".lower()


def refuse_reserved_name(name: str) -> str:
    """The app shows a deleted account under a name of its own, in any of its languages."""
    reserved_names = [
        translate_text(language, "notification.deleted_user") for language in Language
    ]
    if compact_search_text(name) in map(compact_search_text, reserved_names):
        raise PydanticCustomError("reserved_name", "The name stands for a deleted account")
    return name


Email = Annotated[Text, Field(min_length=1, max_length=254), AfterValidator(normalize_email)]
DisplayName = Annotated[
    Text, Field(min_length=1, max_length=30), AfterValidator(refuse_reserved_name), SINGLE_LINE
]
# Unlike `Text`, a password keeps its surrounding spaces.
Password = Annotated[
    str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH, pattern=r"^[^\x00]*$")
]
NewPassword = Annotated[Password, Field(min_length=MIN_PASSWORD_LENGTH)]


class MailRequest(Schema):
    email: Email
    language: Language
    """The app's current language, used unless the account has a language setting."""


class SignUpRequest(MailRequest):
    password: NewPassword
    display_name: DisplayName


class LoginRequest(Schema):
    email: Email
    password: Password
    language: Language = Language.EN
    """For the new verification mail, which is sent if the last link has expired."""


class ChangePasswordRequest(Schema):
    password: Password
    new_password: NewPassword
    language: Language


class ChangeEmailRequest(MailRequest):
    password: Password


class AccountResponse(Schema):
    id: UUID
    email: str
    pending_email: str | None
    """The address that replaces `email` once the link sent to it is used."""
    display_name: str
    language: LanguageSetting
    notify_activity: bool
    notify_requests: bool
    notify_messages: bool
    notify_plans: bool
    notify_by_mail: bool
    """Whether a plan or join request that no device has acknowledged is sent by mail."""
    auto_city: bool
    blocked_user_ids: list[UUID]
    created_at: datetime


class LoginResponse(Schema):
    access_token: str
    user: AccountResponse


class UpdateAccountRequest(Schema):
    """A field that is absent or null keeps its value."""

    display_name: DisplayName | None = None
    language: LanguageSetting | None = None
    notify_activity: bool | None = None
    notify_requests: bool | None = None
    notify_messages: bool | None = None
    notify_plans: bool | None = None
    notify_by_mail: bool | None = None
    auto_city: bool | None = None


class DeleteAccountRequest(Schema):
    password: Password


class DataExportResponse(Schema):
    exported_at: datetime
    account: AccountResponse
    records: dict[str, list[dict[str, Any]]]
    """By kind, such as `notes`. A photo's `url` works for 6 hours, for a member of its group."""
