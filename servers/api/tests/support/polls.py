async def cast_votes(user, poll_path, *restaurant_ids):
    return await user.put(f"{poll_path}/votes", restaurantIds=restaurant_ids)


async def cast_veto(user, poll_path, restaurant_id):
    return await user.put(f"{poll_path}/veto", restaurantId=restaurant_id)


async def list_option_values(user, poll_path, field):
    return [option[field] for option in (await user.fetch_json(poll_path))["options"]]


async def expire_poll(server, group):
    await server.execute_sql(
        "UPDATE polls SET closes_at = now() - interval '1 hour' WHERE group_id = :id", id=group.id
    )


async def list_results(group):
    messages = await group.list_messages(group.owner)
    return [message for message in messages if message["kind"] == "pick"]


async def close_and_read_result(group, creator, poll_path):
    await creator.post(f"{poll_path}/close")
    [result] = await list_results(group)
    return result["restaurant"]["id"], result["pickDecision"]
