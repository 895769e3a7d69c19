import bz2
import gzip
import json

import osmium
import pyarrow
import pyarrow.parquet
import pytest
import shapely

from forkroll.places.importing.formats import read_place_file
from forkroll.places.importing.items import PlaceFileError, SkipReason
from forkroll.places.records import PlaceRecord

TAGS = {"amenity": "cafe", "name": "喫茶 Lantern"}
XML_TAGS = '<tag k="amenity" v="cafe"/><tag k="name" v="喫茶 Lantern"/>'
XML_NODES = '<node id="2" lat="35.2" lon="139.2"/><node id="1" lat="35.0" lon="139.0"/>'
XML_WAY = f'<way id="7"><nd ref="1"/><nd ref="2"/><nd ref="404"/>{XML_TAGS}</way>'
CORNERS = [{"lat": 35.0, "lon": 139.0}, {"lat": 35.2, "lon": 139.2}]
NODES = [{"type": "node", "id": index + 1, **corner} for index, corner in enumerate(CORNERS)]
WAY = {"type": "way", "id": 7, "tags": TAGS}


def build_xml(body):
    return f'<osm version="0.6" generator="Overpass API">\n{body}\n</osm>'.encode()


def build_overpass(*elements, **fields):
    return json.dumps({"elements": elements, **fields}).encode()


def build_geojson(geometry, feature_id="way/7"):
    feature = {"type": "Feature", "id": feature_id, "properties": TAGS, "geometry": geometry}
    return json.dumps({"type": "FeatureCollection", "features": [feature]}).encode()


def build_overture_row(**overrides):
    return {
        "id": "abc",
        "geometry": shapely.Point(-105.27, 40.01).wkb,
        "names": {"primary": "Lantern Pizza"},
        "taxonomy": {"hierarchy": ["food_and_drink", "restaurant", "pizza_restaurant"]},
        "addresses": [{"freeform": "9 Elm St Ste 2", "locality": "BOULDER", "country": "US"}],
        "operating_status": "open",
    } | overrides


@pytest.fixture
def path(tmp_path):
    return tmp_path / "download"


def read_locations(path):
    return [(item.place_id, item.name, item.lat, item.lng) for item in read_place_file(path)]


def read_overture_rows(path, *rows):
    pyarrow.parquet.write_table(pyarrow.Table.from_pylist(list(rows)), path)
    return list(read_place_file(path))


WAY_FILES = {
    "XML": build_xml(XML_NODES + XML_WAY),
    "XML with ways first": build_xml(XML_WAY + XML_NODES),
    "gzip XML": gzip.compress(build_xml(XML_NODES + XML_WAY), mtime=0),
    "bzip2 XML": bz2.compress(build_xml(XML_NODES + XML_WAY)),
    "node references": build_overpass(WAY | {"nodes": [1, 2, 404]}, *NODES),
    "out center": build_overpass(WAY | {"center": {"lat": 35.1, "lon": 139.1}}),
    "out geom": build_overpass(WAY | {"geometry": [*CORNERS, None]}),
    "byte order mark": b"\xef\xbb\xbf" + build_overpass(WAY | {"geometry": CORNERS}),
    "gzip JSON": gzip.compress(build_overpass(WAY | {"geometry": CORNERS}), mtime=0),
    "GeoJSON point": build_geojson({"type": "Point", "coordinates": [139.1, 35.1]}),
    "GeoJSON polygon": build_geojson(shapely.box(139.0, 35.0, 139.2, 35.2).__geo_interface__),
}


@pytest.mark.parametrize("content", WAY_FILES.values(), ids=WAY_FILES)
def test_every_format_gives_the_same_place(path, content):
    path.write_bytes(content)
    assert read_locations(path) == [("osm:way/7", "喫茶 Lantern", 35.1, 139.1)]


def test_pbf_relation_is_located_by_its_member_ways(tmp_path):
    path = tmp_path / "city.osm.pbf"
    with osmium.SimpleWriter(path) as writer:
        for node in NODES:
            writer.add(osmium.osm.mutable.Node(id=node["id"], location=(node["lon"], node["lat"])))
        writer.add(osmium.osm.mutable.Way(id=7, nodes=[1, 2]))
        writer.add(osmium.osm.mutable.Relation(id=9, members=[("w", 7, "outer")], tags=TAGS))
    assert read_locations(path) == [("osm:relation/9", "喫茶 Lantern", 35.1, 139.1)]


@pytest.mark.parametrize(
    ("element", "expected_items"),
    [
        (NODES[0] | {"tags": {"amenity": "cafe", "name": " "}}, [SkipReason.UNNAMED]),
        (WAY | {"nodes": [404]}, [SkipReason.NO_LOCATION]),
        (NODES[0] | {"tags": {"disused:amenity": "cafe", "name": "Gone"}}, []),
    ],
)
def test_unusable_element_gives_no_place(path, element, expected_items):
    path.write_bytes(build_overpass(element))
    assert list(read_place_file(path)) == expected_items


def test_overture_food_row_becomes_a_place(path):
    bank = build_overture_row(id="bank", taxonomy={"hierarchy": ["services", "bank"]})
    assert read_overture_rows(path, build_overture_row(), bank) == [
        PlaceRecord(
            place_id="overture:abc",
            name="Lantern Pizza",
            lat=40.01,
            lng=-105.27,
            address="9 Elm St Ste 2, Boulder",
            area="Elm St",
            cuisines=("pizza", "restaurant"),
        )
    ]


def test_closed_overture_place_is_skipped(path):
    row = build_overture_row(operating_status="permanently_closed")
    assert read_overture_rows(path, row) == [SkipReason.CLOSED]


def test_other_parquet_file_names_the_missing_columns(path):
    with pytest.raises(PlaceFileError, match="lacks the columns geometry, names"):
        read_overture_rows(path, {"id": "abc"})


BAD_FILES = {
    "the file is empty": b"",
    "the file starts with b'name,lat'": b"name,lat",
    "premature EOF": build_overpass(*NODES)[:-9],
    "neither an `elements` array": b'{"error": "busy"}',
    "incomplete: runtime error: timed out": build_overpass(remark="runtime error: timed out"),
    "incomplete: runtime error: memory": build_xml("<remark> runtime error: memory </remark>"),
    "invalid lat 'n/a'": build_overpass(NODES[0] | {"lat": "n/a"}),
    "node/1 has latitude 139": build_overpass(NODES[0] | {"lat": 139, "tags": TAGS}),
    "way/7 has an invalid geometry": build_geojson({"type": "Point", "coordinates": [None, 1]}),
    "expected an OpenStreetMap id": build_geojson(None, feature_id=1),
    "Unknown top-level element: html": b"<html>Too many requests</html>",
    "XML parsing error": build_xml(XML_NODES)[:-9],
}


@pytest.mark.parametrize(("expected_cause", "content"), BAD_FILES.items(), ids=BAD_FILES)
def test_bad_file_is_refused_with_its_path_and_cause(path, expected_cause, content):
    path.write_bytes(content)
    with pytest.raises(PlaceFileError, match=f"(?s)download: .*{expected_cause}"):
        list(read_place_file(path))
