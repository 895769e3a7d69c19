"""Members who write plans and imports during the faults, and send each request twice.

The second request is what the app sends after a lost response.
"""

import asyncio
from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from harness.accounts import Account
from harness.chat_client import RetryingClient

WRITE_INTERVAL_SECONDS = 1
IMPORT_ROW_COUNT = 5
PLAN_CARD_TYPES = ("plan_created", "plan_moved", "plan_cancelled")


@dataclass
class RepeatedWrites:
    """`group_id` is a group of its own, so its chat holds only the cards of these writes."""

    client: RetryingClient
    group_id: UUID
    organizer: Account
    invitee: Account
    start_times_by_plan_id: dict[str, datetime] = field(default_factory=dict)
    import_ids: list[str] = field(default_factory=list)
    restaurant_names: list[str] = field(default_factory=list)

    async def read_json(self, path: str) -> Any:
        path = f"/groups/{self.group_id}{path}"
        response = await self.client.send_request(self.organizer, "GET", path)
        return response.raise_for_status().json()

    async def write_twice(
        self, account: Account, method: str, path: str, body: object = None
    ) -> Any:
        path = f"/groups/{self.group_id}{path}"
        for _ in range(2):
            response = await self.client.send_request(account, method, path, body)
            response.raise_for_status()
        return response.json()

    async def write_plan(self) -> None:
        start_time = datetime.now(UTC).replace(microsecond=0) + timedelta(days=1)
        body = {"clientMessageId": str(uuid4()), "startsAt": start_time.isoformat()}
        plan_id = (await self.write_twice(self.organizer, "POST", "/plans", body))["id"]
        path = f"/plans/{plan_id}"
        start_time += timedelta(hours=1)
        await self.write_twice(self.organizer, "PATCH", path, {"startsAt": start_time.isoformat()})
        answer = {"status": "maybe", "moveCount": 1}
        await self.write_twice(self.invitee, "PUT", f"{path}/rsvp", answer)
        # A group has a limited number of active plans.
        await self.write_twice(self.organizer, "POST", f"{path}/cancel")
        self.start_times_by_plan_id[plan_id] = start_time

    async def write_import(self) -> None:
        names = [uuid4().hex for _ in range(IMPORT_ROW_COUNT)]
        rows = [{"place": {"name": name}} for name in names]
        body = {"clientMessageId": str(uuid4()), "rows": rows}
        result = await self.write_twice(self.organizer, "POST", "/imports", body)
        self.import_ids.append(result["importId"])
        self.restaurant_names.extend(names)

    async def run_writes(self, is_running: Callable[[], bool]) -> None:
        while is_running():
            await self.write_plan()
            await self.write_import()
            await asyncio.sleep(WRITE_INTERVAL_SECONDS)

    async def list_messages(self) -> list[dict[str, Any]]:
        messages: list[dict[str, Any]] = []
        while page := (await self.read_json(f"/messages/newer?after={len(messages)}"))["messages"]:
            messages.extend(page)
        return messages

    async def check_plans(self) -> dict[str, bool]:
        start_times = self.start_times_by_plan_id
        plans = [await self.read_json(f"/plans/{plan_id}") for plan_id in start_times]
        card_counts = Counter(
            (message["planId"], message["systemType"])
            for message in await self.list_messages()
            if message["systemType"] in PLAN_CARD_TYPES
        )
        return {
            f"{len(plans)} plans and their cards exist once": card_counts
            == {(plan_id, card): 1 for plan_id in start_times for card in PLAN_CARD_TYPES},
            "each plan moved once, to its new time": all(
                plan["moveCount"] == 1
                and datetime.fromisoformat(plan["startsAt"]) == start_times[plan["id"]]
                for plan in plans
            ),
            "each plan has both answers once": all(
                (plan["goingCount"], plan["maybeCount"]) == (1, 1) for plan in plans
            ),
        }

    async def check_imports(self) -> dict[str, bool]:
        card_ids = [
            message["id"]
            for message in await self.list_messages()
            if message["systemType"] == "places_imported"
        ]
        saved_names = [restaurant["name"] for restaurant in await self.read_json("/restaurants")]
        return {
            f"{len(self.import_ids)} imports have one card each": card_ids == self.import_ids,
            f"{len(self.restaurant_names)} imported places exist once": (
                sorted(saved_names) == sorted(self.restaurant_names)
            ),
        }
