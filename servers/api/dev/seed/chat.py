from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from obstore.store import ObjectStore
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.content import GroupContent, MessageContent, PollContent
from dev.seed.photo import store_photo
from forkroll.accounts.models import User
from forkroll.chat.mentions import parse_mentions
from forkroll.chat.models import Message, MessageReaction
from forkroll.membership.models import Membership
from forkroll.photos.models import Photo
from forkroll.photos.service import describe_photo
from forkroll.places.links.resolver import contains_map_link
from forkroll.polls.models import Poll, PollVeto, PollVote
from forkroll.polls.tally import count_ballots
from forkroll.restaurants.models import Restaurant
from forkroll.schemas.messages import (
    MessageKind,
    MessageRestaurant,
    PickDecision,
    SystemMessageType,
)

OLDEST_FILLER_HOURS = 240
NEWEST_FILLER_HOURS = 8


@dataclass
class ChatBuilder:
    session: AsyncSession
    storage: ObjectStore
    group_id: UUID
    users: dict[str, User]
    restaurants: dict[str, Restaurant]
    messages: list[Message] = field(default_factory=list)
    photos: list[Photo] = field(default_factory=list)
    reactions: list[MessageReaction] = field(default_factory=list)

    async def add_content(self, content: MessageContent) -> None:
        sent_at = datetime.now(UTC) - timedelta(hours=content.hours_ago)
        message = self.add_message(sent_at, self.users[content.sender].id)
        if content.photos:
            await self.attach_photos(message, content)
        elif content.text:
            message.kind, message.text = MessageKind.TEXT, content.text
            message.has_map_link = contains_map_link(content.text)
            names = {user.id: user.display_name for user in self.users.values()}
            mentions = parse_mentions(content.text, names)
            message.mentions = [mention.model_dump(mode="json") for mention in mentions] or None
        elif content.pick:
            self.attach_pick(message, content.pick, PickDecision.DICE)
        elif content.saved:
            message.kind = MessageKind.SYSTEM
            message.system_type = SystemMessageType.RESTAURANT_SAVED
            self.attach_restaurant(message, content.saved)
        elif content.poll:
            await self.attach_poll(message, content.poll)
        if content.reply_to:
            [original] = [item for item in self.messages if item.text == content.reply_to]
            message.reply_to_id = original.id
        self.add_reactions(message, content.reactions)

    def add_reactions(self, message: Message, keys_by_emoji: dict[str, list[str]]) -> None:
        for index, (emoji, keys) in enumerate(keys_by_emoji.items()):
            created_at = message.created_at + timedelta(seconds=index)
            self.reactions += [
                MessageReaction(
                    message_id=message.id,
                    user_id=self.users[key].id,
                    emoji=emoji,
                    created_at=created_at,
                )
                for key in keys
            ]

    def add_message(self, sent_at: datetime, sender_id: UUID | None) -> Message:
        message = Message(
            id=uuid4(),
            group_id=self.group_id,
            sequence_number=len(self.messages) + 1,
            created_at=sent_at,
            sender_id=sender_id,
        )
        self.messages.append(message)
        return message

    def attach_restaurant(self, message: Message, name: str) -> None:
        snapshot = MessageRestaurant.model_validate(self.restaurants[name])
        message.restaurant = snapshot.model_dump(mode="json")

    def attach_pick(self, message: Message, name: str, decision: PickDecision) -> None:
        message.kind, message.pick_decision = MessageKind.PICK, decision
        self.attach_restaurant(message, name)

    async def attach_photos(self, message: Message, content: MessageContent) -> None:
        photos = [
            await store_photo(
                self.storage, dish, self.group_id, message.sender_id, message.created_at
            )
            for dish in content.photos
        ]
        for photo in photos:
            photo.message_id, photo.caption = message.id, content.text
        self.photos += photos
        message.kind, message.text = MessageKind.PHOTO, content.text
        message.photos = [describe_photo(photo).model_dump(mode="json") for photo in photos]

    async def attach_poll(self, message: Message, content: PollContent) -> None:
        poll = Poll(
            group_id=self.group_id,
            creator_id=message.sender_id,
            title=content.title,
            restaurant_ids=[self.restaurants[name].id for name in content.votes],
            closes_at=message.created_at + timedelta(hours=content.duration_hours),
        )
        self.session.add(poll)
        await self.session.flush()
        message.kind, message.text, message.poll_id = MessageKind.POLL, poll.title, poll.id

        def get_ballot_ids(key: str, name: str) -> dict[str, UUID]:
            user_id, restaurant_id = self.users[key].id, self.restaurants[name].id
            return {"poll_id": poll.id, "user_id": user_id, "restaurant_id": restaurant_id}

        for name, keys in content.votes.items():
            self.session.add_all(PollVote(**get_ballot_ids(key, name)) for key in keys)
        for key, name in content.vetoes.items():
            self.session.add(PollVeto(**get_ballot_ids(key, name)))

        if poll.closes_at < datetime.now(UTC):
            poll.closed_at, poll.winner_id = poll.closes_at, poll.restaurant_ids[0]
            poll.final_tally = (await count_ballots(self.session, poll)).model_dump(mode="json")
            result = self.add_message(poll.closes_at, sender_id=None)
            result.text, result.poll_id = poll.title, poll.id
            self.attach_pick(result, next(iter(content.votes)), PickDecision.MOST_VOTES)


def list_filler_messages(content: GroupContent) -> list[MessageContent]:
    random = Random(content.name)
    count = content.filler_message_count
    return [
        MessageContent(
            hours_ago=OLDEST_FILLER_HOURS
            - (OLDEST_FILLER_HOURS - NEWEST_FILLER_HOURS) * index / count,
            sender=random.choice(content.members),
            text=content.filler_texts[index % len(content.filler_texts)],
        )
        for index in range(count)
    ]


async def seed_chat(
    session: AsyncSession,
    storage: ObjectStore,
    content: GroupContent,
    users: dict[str, User],
    restaurants: dict[str, Restaurant],
) -> None:
    builder = ChatBuilder(session, storage, content.id, users, restaurants)
    for message_content in [*list_filler_messages(content), *content.messages]:
        await builder.add_content(message_content)
    session.add_all(builder.messages)
    await session.flush()
    session.add_all([*builder.photos, *builder.reactions])
    if content.unread_message_count:
        last_read_message = builder.messages[-content.unread_message_count - 1]
        await session.execute(
            update(Membership)
            .where(Membership.group_id == content.id)
            .values(last_read_at=last_read_message.created_at)
        )
