"""After any sequence of writes, a fetch plus the changes since then equals a fresh fetch."""

from random import Random

import pytest

from tests.support.clients import create_id

STEP_COUNT = 40
ID_FIELDS = {"members": "userId", "messages": "id", "restaurants": "id"}


class Scenario:
    """`observer` stays a member. Each action is one that the server must accept."""

    def __init__(self, server, group, observer, seed):
        self.server, self.group, self.observer = server, group, observer
        self.random = Random(seed)
        self.members = [group.owner, observer]
        self.former_members = []

    async def choose_restaurant(self):
        """Returns the path of a restaurant, and a member who manages it."""
        if not await self.group.list_restaurants(self.observer):
            await self.save_restaurant()
        restaurant = self.random.choice(await self.group.list_restaurants(self.observer))
        savers = [user for user in self.members if user.id == restaurant["addedById"]]
        return self.group.build_restaurant_path(restaurant), (savers or [self.group.owner])[0]

    def take_ordinary_member(self):
        users = [user for user in self.members if user not in (self.group.owner, self.observer)]
        if users:
            self.members.remove(users[0])
        return next(iter(users), None)

    async def send_text(self):
        await self.group.send_text(self.random.choice(self.members))

    async def delete_text(self):
        sender = self.random.choice(self.members)
        for message in await self.group.list_messages(sender):
            if message["kind"] == "text" and message["senderId"] == sender.id:
                await sender.delete(f"{self.group.path}/messages/{message['id']}")

    async def save_restaurant(self):
        await self.group.save_restaurant(self.random.choice(self.members), create_id())

    async def edit_restaurant(self):
        path, manager = await self.choose_restaurant()
        await manager.patch(path, name=create_id())

    async def remove_restaurant(self):
        path, manager = await self.choose_restaurant()
        await manager.delete(path)
        if self.random.random() < 0.5:
            await manager.post(f"{path}/restore")

    async def record_visit(self):
        path, manager = await self.choose_restaurant()
        await manager.put(f"{path}/visits/2024-05-{self.random.randint(10, 28)}")

    async def add_member(self):
        is_returning = self.former_members and self.random.random() < 0.5
        user = self.former_members.pop() if is_returning else await self.server.create_user()
        await self.group.add_member(user)
        self.members.append(user)
        await self.group.save_restaurant(user, create_id())

    async def remove_member(self):
        if user := self.take_ordinary_member():
            await self.group.remove_member(user)
            self.former_members.append(user)

    async def delete_account(self):
        user = self.former_members.pop() if self.former_members else self.take_ordinary_member()
        if user:
            await user.delete_account()

    async def rename_user(self):
        user = self.random.choice(self.members + self.former_members)
        await user.patch("/account", displayName=create_id()[:8])

    async def transfer_ownership(self):
        user = self.random.choice(self.members)
        await self.group.owner.put(f"{self.group.path}/owner", userId=user.id)
        self.group.owner = user

    async def rename_group(self):
        await self.group.owner.patch(self.group.path, name=create_id())

    ACTIONS = (
        send_text,
        delete_text,
        save_restaurant,
        edit_restaurant,
        remove_restaurant,
        record_visit,
        add_member,
        remove_member,
        delete_account,
        rename_user,
        transfer_ownership,
        rename_group,
    )


async def fetch_state(group, user):
    lists = {
        "members": await user.fetch_json(f"{group.path}/members"),
        "messages": await group.list_messages(user),
        "restaurants": await group.list_restaurants(user),
    }
    entities = {
        name: {item[ID_FIELDS[name]]: item for item in items} for name, items in lists.items()
    }
    return {"group": await group.find_card(user), **entities}


def apply_changes(state, changes):
    state["group"] = changes["group"]
    for name, id_field in ID_FIELDS.items():
        if entities := changes["entities"][name]:
            state[name].update({item[id_field]: item for item in entities["updated"]})
            for entity_id in entities["removedIds"]:
                state[name].pop(entity_id, None)
    if users := changes["entities"]["users"]:
        updates = {user["id"]: (user["id"], user["displayName"]) for user in users["updated"]}
        updates |= dict.fromkeys(users["removedIds"], (None, None))
        for message in state["messages"].values():
            for role in ("sender", "subject"):
                if update := updates.get(message.get(f"{role}Id")):
                    message[f"{role}Id"], message[f"{role}Name"] = update


@pytest.mark.parametrize("seed", range(4))
async def test_changes_lead_to_the_fresh_state(server, group, member, seed):
    scenario = Scenario(server, group, member, seed)
    state = await fetch_state(group, member)

    for _ in range(STEP_COUNT):
        action = scenario.random.choice(Scenario.ACTIONS)
        await action(scenario)
        # Otherwise the events were lost, and a later request covers several writes.
        if scenario.random.random() < 0.5:
            after = state["group"]["revision"]
            apply_changes(state, await member.fetch_json(f"{group.path}/changes", after=after))
            assert state == await fetch_state(group, member), action.__name__
