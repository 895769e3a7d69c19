"""Upper bounds on an imported file, far above real use."""

from forkroll.core.errors import ErrorCode, TooLargeError, UnprocessableError

MEGABYTE = 1024 * 1024
MAX_UPLOAD_BYTES = 20 * MEGABYTE
# Of one list, and of all the lists that an archive expands to.
MAX_LIST_BYTES = 10 * MEGABYTE
MAX_ARCHIVE_ENTRY_COUNT = 2000
# Takeout's ZIP holds a KMZ, itself a ZIP, for each of My Maps.
MAX_ARCHIVE_DEPTH = 2
MAX_ELEMENT_DEPTH = 32
MAX_ROW_COUNT = 10_000
# These bound the work on a file that has few rows among much else.
MAX_LINE_COUNT = 5 * MAX_ROW_COUNT
MAX_ELEMENT_COUNT = 50 * MAX_ROW_COUNT
MAX_SHORT_LINK_COUNT = 50


def enforce_byte_limit(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise TooLargeError(
            ErrorCode.IMPORT_TOO_LARGE, f"The file has {byte_count} bytes; the limit is {max_bytes}"
        )


def enforce_row_limit(count: int, max_count: int = MAX_ROW_COUNT) -> None:
    if count > max_count:
        raise TooLargeError(
            ErrorCode.IMPORT_TOO_MANY_ROWS, f"The file has over {max_count} rows, lines or elements"
        )


def build_depth_error() -> UnprocessableError:
    return UnprocessableError(ErrorCode.IMPORT_TOO_DEEP, "The file is nested too deeply")


def build_damage_error(format_name: str, cause: Exception) -> UnprocessableError:
    return UnprocessableError(
        ErrorCode.IMPORT_DAMAGED, f"The file is not valid {format_name}: {cause}"
    )
