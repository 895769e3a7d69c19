"""The text of a notification."""

from forkroll.core.i18n import Language, translate_text
from forkroll.core.text import collapse_whitespace
from forkroll.schemas.messages import MessageKind, MessageResponse, PickDecision

MAX_EXCERPT_LENGTH = 200


def build_excerpt(text: str) -> str:
    line = collapse_whitespace(text)
    return line if len(line) <= MAX_EXCERPT_LENGTH else f"{line[:MAX_EXCERPT_LENGTH]}…"


def describe_message(message: MessageResponse, language: Language) -> str:
    if message.kind is MessageKind.PICK:
        key = "dice_pick" if message.pick_decision is PickDecision.DICE else "poll_pick"
    else:
        key = message.system_type or message.kind
    deleted_user = translate_text(language, "notification.deleted_user")
    return translate_text(
        language,
        f"notification.{key}",
        sender=message.sender_name or deleted_user,
        subject=message.subject_name or deleted_user,
        restaurant=message.restaurant.name if message.restaurant else "",
        text=build_excerpt(message.text or ""),
    )
