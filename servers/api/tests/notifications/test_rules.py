"""Every combination of action, toggle, own action and open chat."""

import pytest

TOGGLES = {"activity": "notifyActivity", "requests": "notifyRequests", "messages": "notifyMessages"}


async def send_text(group, actor, context):
    await group.send_text(actor)


async def send_photo(group, actor, context):
    await group.send_photo(actor)


async def save_restaurant(group, actor, context):
    await group.save_restaurant(actor, "Koharu")


async def import_places(group, actor, context):
    await group.import_rows(actor, [{"place": {"name": name}} for name in ("Koharu", "Daikoku")])


async def pick_restaurant(group, actor, context):
    await group.pick_restaurant(actor)


async def start_poll(group, actor, context):
    await group.create_poll(actor, context["option_ids"])


async def close_poll(group, actor, context):
    await actor.post(f"{context['poll_path']}/close")


async def approve_member(group, actor, context):
    await actor.post(f"{context['request_path']}/approve")


CHAT_ACTIONS = {
    send_text: "messages",
    send_photo: "messages",
    save_restaurant: "activity",
    import_places: "activity",
    pick_restaurant: "activity",
    start_poll: "activity",
    close_poll: "activity",
    approve_member: "activity",
}

vary_toggle = pytest.mark.parametrize(
    "is_toggle_on", [True, False], ids=["toggle on", "toggle off"]
)
vary_chat = pytest.mark.parametrize("is_chat_open", [True, False], ids=["chat open", "chat closed"])


@pytest.fixture
async def context(group, owner, non_member):
    option_ids = await group.save_restaurants(owner, 2)
    return {
        "option_ids": option_ids,
        "poll_path": await group.create_poll(owner, option_ids),
        "request_path": await group.request_to_join(non_member),
    }


async def prepare_device(server, group, user, channel, is_toggle_on, is_chat_open):
    """Sets the other toggles to the opposite value, to show that only this one matters."""
    await server.deliver_pushes(user)
    await user.register_device()
    toggles = {field: (name == channel) == is_toggle_on for name, field in TOGGLES.items()}
    await user.patch("/account", **toggles)
    if is_chat_open:
        await (await server.connect_socket(user)).send_event("chat:open", groupId=group.id)


async def deliver_channels(server, user):
    return [notification.channel for notification in await server.deliver_pushes(user)]


@pytest.mark.parametrize("action", CHAT_ACTIONS)
@pytest.mark.parametrize("is_own_action", [True, False], ids=["own action", "other's action"])
@vary_toggle
@vary_chat
async def test_chat_action(
    server, group, owner, member, context, action, is_own_action, is_toggle_on, is_chat_open
):
    user, channel = owner if is_own_action else member, CHAT_ACTIONS[action]
    await prepare_device(server, group, user, channel, is_toggle_on, is_chat_open)

    await action(group, owner, context)

    is_expected = is_toggle_on and not is_own_action and not is_chat_open
    assert await deliver_channels(server, user) == ([channel] if is_expected else [])


@pytest.mark.parametrize("role", ["owner", "member", "requester"])
@vary_toggle
@vary_chat
async def test_new_request(
    server, group, owner, member, non_member, role, is_toggle_on, is_chat_open
):
    user = {"owner": owner, "member": member, "requester": non_member}[role]
    await prepare_device(server, group, user, "requests", is_toggle_on, is_chat_open)

    await group.request_to_join(non_member)

    is_expected = is_toggle_on and role == "owner"
    assert await deliver_channels(server, user) == (["requests"] if is_expected else [])


@pytest.mark.parametrize("decision", ["approve", "reject"])
@pytest.mark.parametrize("is_own_action", [True, False], ids=["owner", "requester"])
@vary_toggle
@vary_chat
async def test_decided_request(
    server, group, owner, non_member, decision, is_own_action, is_toggle_on, is_chat_open
):
    user = owner if is_own_action else non_member
    request_path = await group.request_to_join(non_member)
    await prepare_device(server, group, user, "requests", is_toggle_on, is_chat_open)

    await owner.post(f"{request_path}/{decision}")

    is_expected = is_toggle_on and not is_own_action
    assert await deliver_channels(server, user) == (["requests"] if is_expected else [])
