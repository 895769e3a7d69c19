"""The errors that the API reports. The app translates each `ErrorCode`."""

from enum import StrEnum, auto
from uuid import UUID

from forkroll.core.schemas import Schema


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    NOT_FOUND = auto()
    CONFLICT = auto()
    BODY_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()
    SESSION_EXPIRED = auto()
    INVALID_CREDENTIALS = auto()
    EMAIL_NOT_VERIFIED = auto()
    WRONG_PASSWORD = auto()
    EMAIL_UNCHANGED = auto()
    OWNS_GROUPS = auto()
    ACCOUNT_SUSPENDED = auto()
    BLOCK_LIMIT_REACHED = auto()
    CITY_NOT_FOUND = auto()
    GROUP_NOT_FOUND = auto()
    OWNER_REQUIRED = auto()
    OWNER_CANNOT_LEAVE = auto()
    MEMBER_NOT_FOUND = auto()
    GROUP_LIMIT_REACHED = auto()
    MEMBER_LIMIT_REACHED = auto()
    INVITE_NOT_FOUND = auto()
    ALREADY_MEMBER = auto()
    REQUEST_ALREADY_PENDING = auto()
    REQUEST_NOT_PENDING = auto()
    REQUEST_LIMIT_REACHED = auto()
    REQUEST_NOT_ALLOWED = auto()
    LINK_UNREADABLE = auto()
    LINK_UNAVAILABLE = auto()
    LINK_IS_LIST = auto()
    RESTAURANT_NOT_FOUND = auto()
    VISIT_NOT_FOUND = auto()
    RESTAURANT_ALREADY_SAVED = auto()
    RESTAURANT_LIMIT_REACHED = auto()
    SAVER_REQUIRED = auto()
    TAG_LIMIT_REACHED = auto()
    REVIEW_NOT_FOUND = auto()
    IMPORT_EMPTY = auto()
    IMPORT_UNSUPPORTED = auto()
    IMPORT_WORKBOOK = auto()
    IMPORT_DAMAGED = auto()
    IMPORT_NO_NAME_COLUMN = auto()
    IMPORT_NETWORK_LINK = auto()
    IMPORT_TOO_LARGE = auto()
    IMPORT_TOO_MANY_ROWS = auto()
    IMPORT_TOO_DEEP = auto()
    MESSAGE_NOT_FOUND = auto()
    SENDER_REQUIRED = auto()
    PHOTO_NOT_FOUND = auto()
    PHOTO_LIMIT_REACHED = auto()
    PHOTO_TOO_LARGE = auto()
    PHOTO_NOT_JPEG = auto()
    PHOTO_DIMENSIONS_INVALID = auto()
    NO_CANDIDATES = auto()
    POLL_NOT_FOUND = auto()
    POLL_ALREADY_STARTED = auto()
    POLL_CLOSED = auto()
    POLL_CREATOR_REQUIRED = auto()
    POLL_OPTION_NOT_FOUND = auto()
    LAST_OPTION_VETO = auto()
    PLAN_NOT_FOUND = auto()
    PLAN_ORGANIZER_REQUIRED = auto()
    PLAN_ALREADY_EXISTS = auto()
    PLAN_ALREADY_DECIDED = auto()
    PLAN_UNDECIDED = auto()
    PLAN_CLOSED = auto()
    PLAN_MOVED = auto()
    PLAN_NOT_STARTED = auto()
    PLAN_TIME_INVALID = auto()
    PLAN_LIMIT_REACHED = auto()
    FILTER_NOT_FOUND = auto()
    FILTER_NAME_TAKEN = auto()
    FILTER_LIMIT_REACHED = auto()
    FILTER_IN_USE = auto()
    FILTER_NEEDS_POSITION = auto()
    ROUTINE_NOT_FOUND = auto()
    ROUTINE_CREATOR_REQUIRED = auto()
    ROUTINE_LIMIT_REACHED = auto()
    ROUTINE_DATE_INVALID = auto()


class FieldError(Schema):
    field: str
    """The dotted path of the value, such as `place.name`."""
    code: str
    """The Pydantic error type, such as `string_too_long`."""


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    fields: list[FieldError] | None = None
    retry_after_seconds: int | None = None
    restaurant_id: UUID | None = None
    is_certain: bool | None = None
    """Whether the place is certainly that restaurant. If not, `isDifferentPlace` saves it."""


class ApiError(Exception):
    """A refusal that the client can act on. Each subclass selects an HTTP status."""

    status_code: int

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        retry_after_seconds: int | None = None,
        restaurant_id: UUID | None = None,
        is_certain: bool | None = None,
    ) -> None:
        super().__init__(message)
        self.body = ErrorResponse(
            code=code,
            message=message,
            retry_after_seconds=retry_after_seconds,
            restaurant_id=restaurant_id,
            is_certain=is_certain,
        )


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class UnprocessableError(ApiError):
    status_code = 422


class RateLimitedError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
