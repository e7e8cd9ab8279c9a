from http import HTTPStatus

from calendula.errors import ApiError, ErrorCode
from calendula.imports.records import MAX_ROW_COUNT


class UnreadableFileError(ApiError):
    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, detail)


class TooManyRowsError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            ErrorCode.IMPORT_TOO_MANY_ROWS,
            f"The file has more than {MAX_ROW_COUNT} rows. Split it into several files.",
        )
