from hypothesis import given
from hypothesis import strategies as st

from forkroll.restaurants.identity.comparison import (
    Likelihood,
    PlaceDescription,
    build_place_keys,
    compare_places,
)
from forkroll.restaurants.identity.index import MAX_SCAN_COUNT, PlaceIndex, PlaceSet

NAMES = ["一蘭", "一蘭 渋谷店", "一蘭新宿店", "Ichiran", "Ichiran Shibuya", "Daikoku", "🍜"]
EMPTY_PLACE = PlaceDescription._make([None] * len(PlaceDescription._fields))
PLACES = st.builds(
    lambda lat, **fields: EMPTY_PLACE._replace(lat=lat, lng=lat and 139.7, **fields),
    lat=st.sampled_from([None, 35.6599, 35.6601, 35.662, 35.7]),
    place_id=st.sampled_from([None, "osm:1", "osm:2", "custom:1"]),
    link_id=st.sampled_from([None, "google:1", "google:2", "tabelog:1"]),
    name=st.sampled_from(NAMES),
    name_en=st.sampled_from([None, *NAMES]),
    branch=st.sampled_from([None, "渋谷店", "Shinjuku"]),
    address=st.sampled_from([None, "神南一丁目22-7", "1-22-7 Jinnan", "新宿3-34-11", "Ebisu"]),
)


def compare_descriptions(first, second):
    return compare_places(build_place_keys(first), build_place_keys(second))


@given(PLACES, PLACES)
def test_comparison_is_symmetric(first, second):
    assert compare_descriptions(first, second) == compare_descriptions(second, first)


@given(st.lists(PLACES, max_size=12), PLACES)
def test_buckets_find_what_a_scan_finds(places, place):
    index = PlaceIndex()
    for item, other in enumerate(places):
        index.add_place(item, other)

    results = [index.list_matches(place) for _ in range(MAX_SCAN_COUNT + 1)]

    assert results[-1] == results[0]


@given(st.lists(PLACES, max_size=12), PLACES)
def test_set_finds_the_certain_match_that_a_scan_finds(places, place):
    place_set = PlaceSet()
    for other in places:
        place_set.add_place(other)

    likelihoods = [compare_descriptions(place, other) for other in places]

    assert place_set.has_certain_match(place) == (Likelihood.CERTAIN in likelihoods)


def test_branch_is_found_among_hundreds_of_a_chain():
    branches = [
        EMPTY_PLACE._replace(name="Doutor", lat=35 + item / 500, lng=139.7) for item in range(500)
    ]
    index = PlaceIndex()
    for item, branch in enumerate(branches):
        index.add_place(item, branch)

    matches = [index.find_match(branch._replace(lat=branch.lat + 0.0003)) for branch in branches]

    assert [match.item for match in matches] == list(range(500))
