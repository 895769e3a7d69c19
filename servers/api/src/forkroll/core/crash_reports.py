"""Sentry reports. Like the logs, they keep an exception's type and stack and drop its message."""

import logging

import sentry_sdk
import structlog
from sentry_sdk.integrations.atexit import AtexitIntegration
from sentry_sdk.integrations.logging import LoggingIntegration
from sentry_sdk.types import Event, Hint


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
