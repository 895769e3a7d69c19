"""Times in the text that the server writes."""

from datetime import datetime
from zoneinfo import ZoneInfo

from babel.dates import format_skeleton, format_time

from forkroll.core.i18n import Language, translate_text


def format_local_time(instant: datetime, time_zone: str, language: Language) -> str:
    """Returns text such as "Fri, Jan 15, 7:30 PM", in the IANA zone `time_zone`."""
    local_time = instant.astimezone(ZoneInfo(time_zone))
    return translate_text(
        language,
        "time.date_and_time",
        date=format_skeleton("MMMEd", local_time, locale=language.value),
        time=format_time(local_time, "short", locale=language.value),
    )
