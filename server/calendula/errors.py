"""Error codes, the error body, and the exceptions that routes raise."""

from collections.abc import Mapping
from enum import StrEnum, auto
from http import HTTPStatus

from pydantic import BaseModel


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    BODY_TOO_LARGE = auto()
    INTERNAL_ERROR = auto()
    METHOD_NOT_ALLOWED = auto()
    NOT_FOUND = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    VALIDATION_FAILED = auto()

    EMAIL_TAKEN = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_PASSWORD = auto()
    INVALID_RESET_TOKEN = auto()
    INVALID_TOKEN = auto()
    ONBOARDING_REQUIRED = auto()
    SIGNUP_RATE_LIMITED = auto()
    SLUG_TAKEN = auto()

    APPOINTMENT_HAS_PAYMENTS = auto()
    EDIT_CONFLICT = auto()
    INVALID_TRANSITION = auto()
    OVERLAP = auto()
    SERVICE_IN_USE = auto()

    BOOKING_CLOSED = auto()
    CANCEL_CUTOFF_PASSED = auto()
    SLOT_TAKEN = auto()
    SLOT_UNAVAILABLE = auto()

    PAYMENT_PENDING = auto()
    PRACTICE_DETAILS_REQUIRED = auto()
    RECEIPT_UNAVAILABLE = auto()

    IMPORT_EMPTY_FILE = auto()
    IMPORT_IMAGE_FILE = auto()
    IMPORT_NAME_COLUMN_MISSING = auto()
    IMPORT_SPREADSHEET_FILE = auto()
    IMPORT_TOO_MANY_ROWS = auto()
    IMPORT_UNSUPPORTED_FILE = auto()


class FieldCode(StrEnum):
    CONSENT_REQUIRED = auto()
    END_BEFORE_START = auto()
    FUTURE_DATE = auto()
    INVALID = auto()
    INVALID_EMAIL = auto()
    INVALID_PHONE = auto()
    INVALID_SLUG = auto()
    OUT_OF_RANGE = auto()
    OVERLAPPING_RANGES = auto()
    RANGE_TOO_LONG = auto()
    REQUIRED = auto()
    TOO_LONG = auto()
    TOO_SHORT = auto()


class ErrorBody(BaseModel):
    """`fields` is present on a 422 only. Its keys are dotted paths such as `services.0.name`."""

    code: ErrorCode
    detail: str
    fields: dict[str, FieldCode] | None = None


class ApiError(Exception):
    def __init__(
        self,
        status: int,
        code: ErrorCode,
        detail: str,
        *,
        fields: dict[str, FieldCode] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(detail)
        self.status = status
        self.body = ErrorBody(code=code, detail=detail, fields=fields)
        self.headers = headers


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED,
            ErrorCode.INVALID_TOKEN,
            "The token is missing, invalid, expired or revoked.",
            headers={"WWW-Authenticate": "Bearer"},
        )


class ForbiddenError(ApiError):
    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, code, detail)


class NotFoundError(ApiError):
    def __init__(self, resource_name: str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, ErrorCode.NOT_FOUND, f"{resource_name} not found.")


class ConflictError(ApiError):
    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(HTTPStatus.CONFLICT, code, detail)


class InvalidFieldsError(ApiError):
    def __init__(self, fields: dict[str, FieldCode]) -> None:
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            ErrorCode.VALIDATION_FAILED,
            f"Invalid fields: {', '.join(fields)}.",
            fields=fields,
        )


class FieldValueError(ValueError):
    """Raised by a Pydantic validator to report its field with a specific code."""

    def __init__(self, code: FieldCode) -> None:
        super().__init__(code.value)
        self.code = code
