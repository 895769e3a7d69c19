"""What must hold once every service is back."""

from collections.abc import Awaitable, Callable
from mailbox import Maildir
from pathlib import Path

from faults.workload import Workload
from harness.chat_client import ChatClient
from harness.waiting import wait_until

MAX_RESPONSE_SECONDS = 5
EXPECTED_STATUSES = {200, 201, 204, 409, 503}


async def check_convergence(predicate: Callable[[], Awaitable[bool]]) -> bool:
    try:
        await wait_until(predicate, interval_seconds=1)
    except TimeoutError:
        return False
    return True


async def run_checks(workload: Workload, chats: list[ChatClient], maildir: Path) -> dict[str, bool]:
    client = workload.client
    message_count = len(workload.client_message_ids) + len(workload.restaurant_names)

    async def has_every_message() -> bool:
        return all(len(chat.messages) >= message_count for chat in chats)

    async def has_every_mail() -> bool:
        addresses = {message["To"] for message in Maildir(maildir)}
        return all(recipient.account.email in addresses for recipient in workload.recipients)

    async def has_every_notification() -> bool:
        for recipient in workload.recipients:
            response = await client.send_request(recipient.account, "GET", "/notifications")
            if len(response.json()) != 1:
                return False
        return True

    has_converged = await check_convergence(has_every_message)
    messages = chats[0].messages
    posted_ids = [message["clientMessageId"] for message in messages if message["kind"] != "system"]
    saved = await client.send_request(chats[0].account, "GET", f"{workload.group_path}/restaurants")
    saved_names = [restaurant["name"] for restaurant in saved.json()]
    statuses = {response.status_code for response in client.responses}
    slowest_seconds = max(response.elapsed.total_seconds() for response in client.responses)
    return {
        "every client converged without a restart": (
            has_converged and all(chat.messages == messages for chat in chats)
        ),
        f"{len(workload.client_message_ids)} messages and picks exist once": (
            sorted(posted_ids) == sorted(workload.client_message_ids)
        ),
        f"{len(workload.restaurant_names)} restaurants and their cards exist once": (
            sorted(saved_names) == sorted(workload.restaurant_names)
            and len(messages) == message_count
        ),
        f"{len(workload.recipients)} mails arrived": await check_convergence(has_every_mail),
        f"{len(workload.recipients)} notifications arrived": await check_convergence(
            has_every_notification
        ),
        f"the statuses were {sorted(statuses)}": statuses <= EXPECTED_STATUSES,
        f"the slowest response took {slowest_seconds:.1f} s": slowest_seconds
        <= MAX_RESPONSE_SECONDS,
    }
