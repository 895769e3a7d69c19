"""The text of a notification."""

from typing import assert_never

from forkroll.core.i18n import Language, translate_text
from forkroll.core.text import collapse_whitespace
from forkroll.core.time_format import format_local_time
from forkroll.schemas.messages import (
    GroupRenamedMessage,
    MemberChangeMessage,
    MessageResponse,
    PhotoMessage,
    PickDecision,
    PickMessage,
    PlacesImportedMessage,
    PlanMessage,
    PollCancelledMessage,
    PollMessage,
    RestaurantSavedMessage,
    RoutineNoticeMessage,
    TextMessage,
)

MAX_EXCERPT_LENGTH = 200


def build_excerpt(text: str) -> str:
    line = collapse_whitespace(text)
    return line if len(line) <= MAX_EXCERPT_LENGTH else f"{line[:MAX_EXCERPT_LENGTH]}…"


def describe_plan_message(message: PlanMessage, sender: str, language: Language) -> str:
    restaurant = message.restaurant.name if message.restaurant else None
    plan = format_local_time(message.plan_time.starts_at, message.plan_time.time_zone, language)
    if restaurant:
        plan = translate_text(
            language, "plan_notification.place_and_time", restaurant=restaurant, time=plan
        )
    key = f"plan_notification.{message.system_type}"
    return translate_text(language, key, sender=sender, plan=plan, restaurant=restaurant)


def describe_message(
    message: MessageResponse, language: Language, *, is_mentioned: bool = False
) -> str:
    """Accepts the messages for which `get_message_channel` returns a channel."""
    deleted_user = translate_text(language, "notification.deleted_user")
    sender = message.sender_name or deleted_user

    def translate_line(key: str, **values: str) -> str:
        return translate_text(language, f"notification.{key}", sender=sender, **values)

    def translate_routine_line(key: str, routine: str, **values: str) -> str:
        return translate_text(language, f"routine_notification.{key}", routine=routine, **values)

    match message:
        case TextMessage() | PhotoMessage() if is_mentioned:
            return translate_line("mention", text=build_excerpt(message.text or ""))
        case TextMessage():
            return translate_line("text", text=build_excerpt(message.text or ""))
        case PhotoMessage():
            return translate_line("photo")
        case PickMessage(routine_name=str(routine)):
            return translate_routine_line("pick", routine, restaurant=message.restaurant.name)
        case PollMessage(routine_name=str(routine)):
            return translate_routine_line("poll", routine)
        case RoutineNoticeMessage():
            return translate_routine_line(message.system_type, message.routine_name)
        case PickMessage():
            key = "dice_pick" if message.pick_decision is PickDecision.DICE else "poll_pick"
            return translate_line(key, restaurant=message.restaurant.name)
        case PollMessage():
            return translate_line("poll")
        case RestaurantSavedMessage():
            return translate_line("restaurant_saved", restaurant=message.restaurant.name)
        case PlacesImportedMessage(place_import=summary) if summary.saved_count == 1:
            return translate_line("restaurant_saved", restaurant=summary.restaurants[0].name)
        case PlacesImportedMessage():
            return translate_line("places_imported", count=f"{message.place_import.saved_count:,}")
        case MemberChangeMessage():
            return translate_line(message.system_type, subject=message.subject_name or deleted_user)
        case PollCancelledMessage():
            return translate_line("poll_cancelled")
        case PlanMessage():
            return describe_plan_message(message, sender, language)
        case GroupRenamedMessage():
            raise ValueError(f"A {message.system_type} message has no notification text")
        case _:
            assert_never(message)
