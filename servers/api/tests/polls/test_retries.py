import pytest

from tests.support.clients import create_id, fetch_error


@pytest.mark.parametrize(
    ("option_count", "changes"), [(2, {}), (3, {"title": "Lunch"}), (3, {"durationMinutes": 61})]
)
async def test_edited_retry_reports_the_first_attempt(
    group, member, option_ids, option_count, changes
):
    client_message_id = create_id()
    await group.post_poll(member, option_ids, clientMessageId=client_message_id)

    request = group.post_poll(
        member, option_ids[:option_count], clientMessageId=client_message_id, **changes
    )

    assert await fetch_error(request) == (409, "poll_already_started")
