"""The shape of groups.toml."""

import tomllib
from datetime import time
from pathlib import Path
from uuid import UUID

from pydantic import BaseModel, ConfigDict

from dev.seed.dishes import Dish


class Content(BaseModel):
    model_config = ConfigDict(extra="forbid")


class RestaurantContent(Content):
    name: str
    saver: str
    tags: list[str] = []
    price_band: int | None = None
    tip: str | None = None
    notes: dict[str, str] = {}
    # Both follow the order of the group's members.
    ratings: list[int] = []
    comments: list[str] = []
    visit_days_ago: list[int] = []
    # The first is the cover. They belong to the latest visit. The members take turns as authors.
    photos: list[Dish] = []


class PollContent(Content):
    title: str
    # Voters by restaurant name. In a poll past its deadline, the first restaurant has won.
    votes: dict[str, list[str]]
    # Restaurant names by member.
    vetoes: dict[str, str] = {}
    duration_hours: float


class MessageContent(Content):
    """Sets exactly one of the optional fields. With `photos`, `text` is the caption."""

    hours_ago: float
    sender: str
    text: str | None = None
    photos: list[Dish] = []
    # The text of an earlier message, and the members who reacted with each emoji.
    reply_to: str | None = None
    reactions: dict[str, list[str]] = {}
    pick: str | None = None
    saved: str | None = None
    poll: PollContent | None = None


class RoutineContent(Content):
    name: str
    run_time: time
    filter_name: str
    excluded_tags: list[str]
    unvisited_day_count: int


class GroupContent(Content):
    # The app derives a group's icon from its id.
    id: UUID
    name: str
    city: str
    invite_code: str
    # The first member is the owner.
    members: list[str]
    requesters: list[str] = []
    # Newest first. Random catalog places follow, up to `restaurant_count`.
    restaurants: list[RestaurantContent] = []
    restaurant_count: int
    newest_save_days_ago: int = 70
    # Random `filler_texts` precede `messages`, which are oldest first.
    filler_texts: list[str] = []
    filler_message_count: int = 0
    messages: list[MessageContent] = []
    unread_message_count: int = 0
    routine: RoutineContent | None = None


def load_group_contents() -> list[GroupContent]:
    document = tomllib.loads(Path(__file__).with_name("groups.toml").read_text(encoding="utf-8"))
    return [GroupContent.model_validate(group) for group in document["groups"]]
