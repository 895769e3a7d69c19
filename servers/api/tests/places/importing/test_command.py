import json
import subprocess
import sys

import pytest
from sqlalchemy import select

from forkroll.places.models import Place


def build_node(node_id, name, **tags):
    tags = {"name": name, **(tags or {"amenity": "cafe"})}
    return {"type": "node", "id": node_id, "lat": 35.66, "lon": 139.7, "tags": tags}


@pytest.fixture
def import_files(import_texts):
    """Each argument is the elements of one Overpass file."""
    return lambda *files, options=(): import_texts(
        *(json.dumps({"elements": elements}) for elements in files), options=options
    )


async def list_names(session):
    return list(await session.scalars(select(Place.name).order_by(Place.name)))


async def test_report_counts_places_and_skips_by_reason(import_files):
    result = import_files([build_node(1, "Lantern"), build_node(1, "Lantern"), build_node(2, "")])
    file_line, total_line, *_ = result.stdout.splitlines()
    assert file_line.endswith("0: 1 places; skipped: 1 duplicate, 1 no name")
    assert total_line == "1 added, 0 updated, 0 unchanged, 0 deleted"


async def test_repeated_import_updates_in_place(import_files, session):
    import_files([build_node(1, "Lantern"), build_node(2, "Koharu")])
    result = import_files([build_node(1, "Lantern"), build_node(2, "Koharu II")])
    assert "0 added, 1 updated, 1 unchanged" in result.stdout
    assert await list_names(session) == ["Koharu II", "Lantern"]


async def test_bad_file_leaves_the_catalog_unchanged(import_files, session):
    import_files([build_node(1, "Lantern")])
    result = import_files([build_node(2, "Koharu")], [{"type": "node"}], options=["--replace"])
    assert (result.exit_code, await list_names(session)) == (1, ["Lantern"])
    assert "1: invalid id" in result.stderr


async def test_file_without_places_is_refused(import_files):
    result = import_files([build_node(1, "Bank", amenity="bank")])
    assert (result.exit_code, "expected named restaurants" in result.stderr) == (1, True)


async def test_replace_deletes_places_that_the_files_lack(import_files, session):
    import_files([build_node(1, "Lantern")])
    import_files([build_node(2, "Koharu")], options=["--replace"])
    assert await list_names(session) == ["Koharu"]


async def test_landmark_in_a_later_file_names_the_area(import_files, session):
    import_files([build_node(1, "Lantern")], [build_node(2, "灯町二丁目", place="neighbourhood")])
    assert await session.scalar(select(Place.area)) == "灯町"


def test_api_loads_neither_osmium_nor_pyarrow():
    code = "import sys, forkroll.app, forkroll.cli, forkroll.dependencies; print(*sys.modules)"
    modules = subprocess.check_output([sys.executable, "-c", code], text=True).split()
    assert {"osmium", "pyarrow"}.isdisjoint(modules)
