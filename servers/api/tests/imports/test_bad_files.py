import asyncio
from contextlib import suppress
from io import BytesIO
from zipfile import ZIP_BZIP2, ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given
from hypothesis import strategies as st

from forkroll.core.errors import ApiError
from forkroll.imports import limits
from forkroll.imports.drafts import build_drafts
from forkroll.imports.links import read_links
from forkroll.imports.reading.files import read_file
from forkroll.restaurants.schemas import SaveRestaurantRequest
from tests.support.clients import encode_image, fetch_error
from tests.support.fakes import FakePlaceProvider


def compress_files(*files, name="list.csv", method=ZIP_DEFLATED):
    output = BytesIO()
    with ZipFile(output, "w", method) as archive:
        for index, data in enumerate(files):
            archive.writestr(f"{index}/{name}", data)
    return output.getvalue()


ARCHIVE = compress_files("Name\nSoba Hana")
ENTITY_KML = '<!DOCTYPE kml [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;">]><kml>&b;</kml>'
BAD_FILES = {
    "empty file": ("a.csv", "", "import_empty"),
    "header only": ("a.csv", "Name,Note\n", "import_empty"),
    "archive without a list": ("a.zip", compress_files("<p>", name="a.html"), "import_empty"),
    "photo": ("a.jpg", encode_image(), "import_unsupported"),
    "web page": ("a.html", "<html><p>Soba</p></html>", "import_unsupported"),
    "other JSON": ("a.json", '{"places": 1}', "import_unsupported"),
    "bzip2 archive": ("a.zip", compress_files("A", method=ZIP_BZIP2), "import_unsupported"),
    "workbook": ("a.XLSX", ARCHIVE, "import_workbook"),
    "no header": ("a.csv", "Soba Hana,Ebisu\nCurry Kobo,Ginza", "import_no_name_column"),
    "unclosed quote": ("a.csv", 'Name,Note\nSoba,"Cold\nCurry,Hot', "import_damaged"),
    "cut JSON": ("a.json", '{"features": [', "import_damaged"),
    "cut KML": ("a.kml", "<kml><Placemark>", "import_damaged"),
    "cut archive": ("a.zip", ARCHIVE[:40], "import_damaged"),
    "XML entities": ("a.kml", ENTITY_KML, "import_damaged"),
    "online map": ("a.kml", "<kml><NetworkLink/></kml>", "import_network_link"),
    "deep JSON": ("a.json", '{"features":' + "[" * 100_000, "import_too_deep"),
    "deep KML": ("a.kml", "<kml>" + "<Folder>" * 100, "import_too_deep"),
    "deep archive": (
        "a.zip",
        compress_files(compress_files(ARCHIVE, name="b.zip"), name="c.zip"),
        "import_too_deep",
    ),
    "large list": ("a.csv", b" " * (limits.MAX_LIST_BYTES + 1), "import_too_large"),
    "expanding archive": (
        "a.zip",
        compress_files(b" " * (limits.MAX_LIST_BYTES + 1)),
        "import_too_large",
    ),
    "many files": (
        "a.zip",
        compress_files(*[""] * (limits.MAX_ARCHIVE_ENTRY_COUNT + 1)),
        "import_too_large",
    ),
    "many lines": ("a.txt", "A" + "\n" * 100_000 + "B", "import_too_many_rows"),
    "many rows": ("a.csv", "Name\n" + "A\n" * (limits.MAX_ROW_COUNT + 1), "import_too_many_rows"),
}
FRAGMENTS = [
    *',;\t"\n\r\x00\u200b{}[]<>= ',
    "Name",
    "Tags",
    "Lat",
    "Lng",
    "URL",
    "麺",
    "nan",
    "35.6",
]


@pytest.mark.parametrize("case", BAD_FILES)
async def test_bad_file_gets_the_code_of_its_cause(group, member, case):
    file_name, data, expected_code = BAD_FILES[case]

    _, code = await fetch_error(group.preview_import(member, data, file_name))

    assert code == expected_code


@given(
    st.sampled_from(["", "Name,Tags,Note,Lat,Lng,URL\n"]),
    st.lists(st.sampled_from([*FRAGMENTS, "geo:35.6,139.7", "a" * 400]), max_size=30),
    st.sampled_from(["a.csv", "a.txt"]),
)
def test_any_text_is_refused_or_gives_rows_that_can_be_saved(header, fragments, file_name):
    entries = []
    with suppress(ApiError):
        entries = read_file((header + "".join(fragments)).encode(), file_name)

    with asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner:
        drafts = build_drafts(entries, runner.run(read_links(FakePlaceProvider(), entries)))

    for row in (draft.row for draft in drafts if draft.row.place.name):
        assert SaveRestaurantRequest.model_validate(row.model_dump()).place.name == row.place.name
