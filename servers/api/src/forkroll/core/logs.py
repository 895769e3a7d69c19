"""JSON logs and crash reports.

Exception messages can quote users' data, as PostgreSQL's "Failing row contains" does. Logs and
reports therefore keep an exception's type and stack, and drop its message.
"""

import logging
import traceback

import sentry_sdk
import structlog
from sentry_sdk.integrations.atexit import AtexitIntegration
from sentry_sdk.integrations.logging import LoggingIntegration
from sentry_sdk.types import Event, Hint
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


def scrub_crash_report(event: Event, hint: Hint) -> Event:
    event.pop("extra", None)
    event["logentry"] = {"message": event.get("logentry", {}).get("message", "")}
    for exception in event.get("exception", {}).get("values", []):
        exception["value"] = ""
        for frame in exception.get("stacktrace", {}).get("frames", []):
            frame.pop("vars", None)
    event["tags"] = structlog.contextvars.get_contextvars()
    return event


def configure_crash_reports(sentry_dsn: str | None) -> None:
    """Reports each log record of level ERROR or above, and nothing else."""
    if sentry_dsn is None:
        return
    sentry_sdk.init(
        dsn=sentry_dsn,
        default_integrations=False,
        auto_enabling_integrations=False,
        integrations=[
            LoggingIntegration(level=None, event_level=logging.ERROR, breadcrumb_level=None),
            AtexitIntegration(),
        ],
        before_send=scrub_crash_report,
    )
