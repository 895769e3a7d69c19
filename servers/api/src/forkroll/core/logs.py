"""JSON logs.

Exception messages can quote users' data, as PostgreSQL's "Failing row contains" does. A log
therefore keeps an exception's type and stack, and drops its message.
"""

import logging
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger


def describe_exception(error: BaseException) -> dict[str, object]:
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
        "causes": [describe_exception(cause) for cause in causes if cause is not None],
    }


def add_exception_description(logger: WrappedLogger, method: str, entry: EventDict) -> EventDict:
    exc_info = entry.pop("exc_info", None)
    if exc_info and exc_info[1] is not None:
        entry["exception"] = describe_exception(exc_info[1])
    return entry


def create_log_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.ExtraAdder(allow=["fields"]),
            add_exception_description,
        ],
        processor=structlog.processors.JSONRenderer(),
    )


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(create_log_formatter())
    # Below WARNING, libraries log URLs and client addresses.
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("forkroll").setLevel(logging.INFO)
