async def count_unread(group, user):
    return (await group.find_card(user))["unreadCount"]


async def test_only_other_members_messages_are_unread(group, owner, member):
    for sender in (member, member, owner):
        await group.send_text(sender)

    assert await count_unread(group, owner) == 2


async def test_new_member_has_no_unread_history(group, owner, non_member):
    await group.send_text(owner)

    await group.add_member(non_member)

    assert await count_unread(group, non_member) == 0


async def test_count_stops_at_100(group, owner, member):
    for _ in range(101):
        await group.send_text(member)

    assert await count_unread(group, owner) == 100


async def test_opening_the_chat_clears_the_count(server, group, owner, member):
    await group.send_text(member)
    socket = await server.connect_socket(owner)

    await socket.send_event("chat:open", groupId=group.id)

    assert await count_unread(group, owner) == 0


async def test_reading_leaves_later_messages_unread(server, group, owner, member):
    first_message = await group.send_text(member)
    await group.send_text(member)
    socket = await server.connect_socket(owner)

    await socket.send_event(
        "chat:read", groupId=group.id, sequenceNumber=first_message["sequenceNumber"]
    )

    assert await count_unread(group, owner) == 1


async def test_read_position_never_moves_backward(server, group, owner, member):
    await group.send_text(member)
    socket = await server.connect_socket(owner)
    await socket.send_event("chat:open", groupId=group.id)

    await socket.send_event("chat:read", groupId=group.id, sequenceNumber=1)

    assert await count_unread(group, owner) == 0


async def test_reading_ahead_does_not_hide_future_messages(server, group, owner, member):
    socket = await server.connect_socket(owner)
    await socket.send_event("chat:read", groupId=group.id, sequenceNumber=999)

    await group.send_text(member)

    assert await count_unread(group, owner) == 1


async def test_reading_updates_the_users_other_devices(server, group, owner, member):
    await group.send_text(member)
    tablet_socket = await server.connect_socket(await server.create_second_device(owner))
    phone_socket = await server.connect_socket(owner)

    await phone_socket.send_event("chat:open", groupId=group.id)

    assert await tablet_socket.drain_events() == [
        {
            "type": "unread:changed",
            "groupId": group.id,
            "revision": (await group.find_card(owner))["revision"],
            "unreadCount": 0,
            "lastSequenceNumber": 2,
            "readSequenceNumber": 2,
        }
    ]
