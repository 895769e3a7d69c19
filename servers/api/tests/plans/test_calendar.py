import re
from datetime import UTC, datetime
from uuid import uuid4

from hypothesis import given, settings
from hypothesis import strategies as st
from icalendar import Calendar

from forkroll.core.i18n import Language
from forkroll.plans.calendar import build_calendar
from forkroll.plans.models import Plan
from tests.support.plans import build_start_time, create_plan, set_start_time


async def fetch_event(user, plan_path, **params):
    [event] = Calendar.from_ical((await user.get(f"{plan_path}/calendar", **params)).text).events
    return event


def build_file(note, include_note=True):
    now = datetime.now(UTC)
    plan = Plan(id=uuid4(), sequence_number=0, starts_at=now, updated_at=now, note=note)
    return build_calendar(plan, None, Language.EN, include_note=include_note)


async def test_event_has_the_time_and_place(server, group, member, plan_path):
    await set_start_time(server, group, "2027-01-15T19:30:00+09:00")

    lines = (await member.get(f"{plan_path}/calendar")).text.split("\r\n")

    expected = {"DTSTART:20270115T103000Z", "DTEND:20270115T123000Z", "SUMMARY:Forno Piccolo"}
    assert expected <= set(lines)


async def test_moved_event_replaces_the_earlier_one(member, plan_path):
    before = await fetch_event(member, plan_path)

    await member.patch(plan_path, startsAt=build_start_time(days=2))

    after = await fetch_event(member, plan_path)
    assert (after["uid"], after["sequence"]) == (before["uid"], before["sequence"] + 1)


async def test_cancelled_event_replaces_the_earlier_one(member, plan_path):
    await member.post(f"{plan_path}/cancel")

    event = await fetch_event(member, plan_path)

    assert (event["status"], event["sequence"]) == ("CANCELLED", 1)


async def test_undecided_event_has_a_translated_title(group, member):
    event = await fetch_event(member, await create_plan(group, member), language="ja")

    assert event["summary"] == "みんなでごはん"


def test_note_can_be_omitted():
    assert b"Sato" not in build_file("Booked under Sato", include_note=False)


def test_note_stays_text():
    note = "佐藤で予約; 7名, 西口\nEND:VEVENT\nATTENDEE:mailto:tom@example.com"

    [event] = Calendar.from_ical(build_file(note)).events

    assert event["description"] == note


@settings(derandomize=True, max_examples=100, deadline=None)
@given(st.text(max_size=300))
def test_every_content_line_is_valid(note):
    for line in build_file(note).split(b"\r\n"):
        assert len(line) <= 75
        assert not re.search(r"[\x00-\x08\x0a-\x1f\x7f]", line.decode())
