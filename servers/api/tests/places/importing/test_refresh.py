import json

import pytest
from sqlalchemy import select

from forkroll.places.models import Place

TAGS = '<tag k="amenity" v="cafe"/><tag k="name" v="{}"/>'


def build_node(node_id, name, lat=35.66, lon=139.7, **fields):
    tags = {"name": name, "amenity": "cafe"}
    return {"type": "node", "id": node_id, "lat": lat, "lon": lon, "tags": tags, **fields}


def build_overpass(*elements, timestamp=None):
    metadata = {"osm3s": {"timestamp_osm_base": timestamp}} if timestamp else {}
    return json.dumps({**metadata, "elements": elements})


def build_xml_node(node_id, name, attributes=""):
    return f'<node id="{node_id}" lat="35.66" lon="139.7" {attributes}>{TAGS.format(name)}</node>'


def build_xml(*elements):
    return f'<osm version="0.6">{"".join(elements)}</osm>'


CORNERS = [
    build_node(1, "Corner", 35.65, 139.69),
    build_node(2, "Corner", 35.65, 139.71),
    build_node(3, "Corner", 35.67, 139.70),
]
CLOSED = build_node(4, "Closed", 35.655, 139.70)
NEIGHBOR = build_node(5, "Next ward", 35.669, 139.709)
SINGAPORE = build_node(6, "Singapore", 1.3, 103.85)


@pytest.fixture
def refresh_corners(import_texts):
    import_texts(build_overpass(*CORNERS, CLOSED, NEIGHBOR, SINGAPORE))
    return lambda *options, answer=None: import_texts(
        build_overpass(*CORNERS), options=options, answer=answer
    )


async def fetch_names(session):
    return set(await session.scalars(select(Place.name)))


async def test_replace_area_deletes_only_within_the_area_of_the_files(refresh_corners, session):
    refresh_corners("--replace-area")
    assert await fetch_names(session) == {"Corner", "Next ward", "Singapore"}


async def test_report_counts_the_deleted_places(refresh_corners):
    assert "0 added, 0 updated, 3 unchanged, 1 deleted" in refresh_corners("--replace-area").stdout


@pytest.mark.parametrize("answer", ["n\n", None])
async def test_unconfirmed_deletion_outside_the_area_changes_nothing(
    refresh_corners, session, answer
):
    result = refresh_corners("--replace", answer=answer)
    assert (result.exit_code, len(await fetch_names(session))) == (1, 4)
    assert "3 places, 2 of them outside" in result.output


@pytest.mark.parametrize(("options", "answer"), [((), "y\n"), (("--yes",), None)])
async def test_confirmed_replace_deletes_everywhere(refresh_corners, session, options, answer):
    refresh_corners("--replace", *options, answer=answer)
    assert await fetch_names(session) == {"Corner"}


async def test_replace_bbox_deletes_within_the_box(refresh_corners, session):
    refresh_corners("--replace-bbox", "35.6,139.6,35.7,139.8", "--yes")
    assert await fetch_names(session) == {"Corner", "Singapore"}


@pytest.mark.parametrize(
    "options",
    [
        ("--replace-bbox", "139.6,35.6,139.8,35.7"),
        ("--replace-bbox", "Tokyo"),
        ("--replace", "--replace-area"),
    ],
)
async def test_invalid_replace_option_is_refused(refresh_corners, options):
    assert refresh_corners(*options).exit_code == 2


async def test_area_excludes_what_lies_between_two_cities_of_one_file(import_texts, session):
    import_texts(build_overpass(build_node(7, "Taipei", 25.04, 121.51)))
    beijing = build_node(8, "Beijing", 39.9, 116.4)
    import_texts(build_overpass(*CORNERS, SINGAPORE, beijing), options=["--replace-area"])
    assert "Taipei" in await fetch_names(session)


async def test_deleting_more_places_than_the_files_have_needs_confirmation(import_texts):
    import_texts(build_overpass(*(build_node(index, "Diner") for index in range(10, 20))))
    assert import_texts(build_overpass(*CORNERS), options=["--replace-area"]).exit_code == 1


OLDER_AND_NEWER_FILES = {
    "element versions": (
        build_xml(build_xml_node(1, "Old", 'version="9"')),
        build_overpass(build_node(1, "New", version=10)),
    ),
    "file timestamps": (
        build_overpass(build_node(1, "Old"), timestamp="2024-05-01T00:00:00Z"),
        build_overpass(build_node(1, "New"), timestamp="2026-05-01T00:00:00Z"),
    ),
}


@pytest.mark.parametrize("step", [1, -1])
@pytest.mark.parametrize("case", OLDER_AND_NEWER_FILES)
async def test_newer_version_wins_in_either_order(import_texts, session, case, step):
    import_texts(*OLDER_AND_NEWER_FILES[case][::step])
    assert await fetch_names(session) == {"New"}


@pytest.mark.parametrize("attribute", ["action='delete'", 'visible="false"'])
async def test_deleted_element_is_skipped(import_texts, session, attribute):
    import_texts(build_xml(build_xml_node(1, "Open"), build_xml_node(2, "Gone", attribute)))
    assert await fetch_names(session) == {"Open"}


async def test_deletion_in_a_newer_file_wins(import_texts, session):
    import_texts(
        build_xml(build_xml_node(1, "Open"), '<node id="2" version="3" visible="false"/>'),
        build_xml(build_xml_node(2, "Gone", 'version="2"')),
    )
    assert await fetch_names(session) == {"Open"}


def build_unuploaded_way(name, lat):
    return build_xml(
        f'<node id="-1" lat="{lat}" lon="139.5"/><node id="-2" lat="{lat}" lon="139.7"/>',
        f'<way id="-3"><nd ref="-1"/><nd ref="-2"/>{TAGS.format(name)}</way>',
    )


async def test_way_with_negative_node_ids_is_located(import_texts, session):
    import_texts(build_unuploaded_way("Drawn", 35.66))
    assert (await session.execute(select(Place.lat, Place.lng))).all() == [(35.66, 139.6)]


async def test_relation_with_a_negative_way_id_is_located(import_texts, session):
    relation = f'<relation id="-4"><member type="way" ref="-3" role=""/>{TAGS.format("Hall")}'
    import_texts(build_unuploaded_way("", 35.66).replace("</osm>", f"{relation}</relation></osm>"))
    assert await fetch_names(session) == {"Hall"}


async def test_negative_ids_of_two_files_do_not_collide(import_texts, session):
    import_texts(build_unuploaded_way("First", 35.66), build_unuploaded_way("Second", 35.67))
    assert await fetch_names(session) == {"First", "Second"}
