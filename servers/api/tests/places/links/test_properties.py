import asyncio
import re
from pathlib import Path

from hypothesis import given, settings
from hypothesis import strategies as st

from evaluation.links import create_redirect_client, load_cases
from forkroll.places.links.model import LinkUnavailableError, UnreadableLinkError
from forkroll.places.links.resolver import contains_map_link, resolve_link
from forkroll.restaurants.schemas import PlaceInput

CASES = load_cases(Path(__file__).with_name("cases.jsonl"))
SAMPLES = [text for case in CASES for text in (case.input, *case.redirects)]
TOKENS = sorted({token for text in SAMPLES for token in re.split(r"(?=[/?&!,@ \n])", text)})
EDGE_TOKENS = ["\x00", "%00", "\ud800", "%ED%A0%80", "[", "\\", "-999999999", "90", "nan", "²"]
ANY_TEXT = st.text(st.characters(exclude_categories=()))
SETTINGS = settings(max_examples=400)


@st.composite
def draw_mutated_sample(draw):
    text = draw(st.sampled_from(SAMPLES))
    for _ in range(draw(st.integers(0, 3))):
        start = draw(st.integers(0, len(text)))
        insertion = draw(ANY_TEXT | st.sampled_from(TOKENS) | st.sampled_from(EDGE_TOKENS))
        text = text[:start] + insertion + text[start + draw(st.integers(0, 8)) :]
    return text


def assert_storable(link):
    for value in (link.url, link.name, link.address, link.external_id):
        assert value != ""
        assert not re.search(r"[\x00\ud800-\udfff]", value or "")
    assert PlaceInput(name=link.name or "A", address=link.address, source_url=link.url).source_url
    assert link.external_id or link.lat is not None or (link.name and link.address)
    assert (link.lat, link.lng) == (None, None) or (abs(link.lat) <= 90 and abs(link.lng) <= 180)


@SETTINGS
@given(ANY_TEXT | draw_mutated_sample())
def test_any_text_gives_a_storable_place_or_a_refusal(text):
    client = create_redirect_client(["https://maps.google.com/?cid=12"])
    try:
        link = asyncio.run(resolve_link(text, client))
    except UnreadableLinkError:
        return
    assert_storable(link)
    assert contains_map_link(text)


@SETTINGS
@given(draw_mutated_sample())
def test_any_location_gives_a_storable_place_or_a_link_error(location):
    client = create_redirect_client([location.encode(errors="replace").decode()])
    try:
        link = asyncio.run(resolve_link("https://naver.me/Ab1", client))
    except (UnreadableLinkError, LinkUnavailableError):
        return
    assert_storable(link)
