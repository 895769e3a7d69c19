"""Files and pasted lines as people really save and type them."""

import httpx
import pytest

from forkroll.imports import limits
from forkroll.places.catalog import CatalogPlaceProvider
from forkroll.places.links.model import ListLinkError
from tests.support.clients import fetch_error
from tests.support.fakes import KNOWN_LINK, KNOWN_PLACE, UNAVAILABLE_LINK

PLACE_URL = "https://www.google.com/maps/place/Soba+Hana/data=!4m2!3m1!1s0x60188b4046e4c79d:0x1a"
LIST_URL = "https://www.google.com/maps/placelists/list/4q69dTcada4PR0Nfytt"


@pytest.fixture
def read_rows(group, member):
    async def read_rows(data, file_name="list.txt"):
        return (await group.preview_import(member, data, file_name))["rows"]

    return read_rows


@pytest.mark.parametrize(
    ("encoding", "header", "name", "address"),
    [
        ("cp932", "店名,住所", "焼鳥 とり松", "東京都港区新橋2-10-5"),
        ("gbk", "店名,地址", "蜀香楼", "上海市静安区南京西路1号"),
        ("big5", "名稱,地址", "鼎泰豐", "台北市大安區信義路二段194號"),
        ("cp1252", "Name,Address", "Café Müller", "12 Rue Hélène"),
        ("utf-16", "Name,Address", "Café 麺", "1-8-4 Ebisu"),
    ],
)
async def test_spreadsheet_encoding_is_detected(read_rows, encoding, header, name, address):
    [row] = await read_rows(f"{header}\r\n{name},{address}\r\n".encode(encoding), "list.csv")

    assert (row["place"]["name"], row["place"]["address"]) == (name, address)


@pytest.mark.parametrize(
    "header",
    ["Titel,Notiz,URL,Tags,Kommentar", "제목,메모,URL,태그,댓글", "Titre,Note,URL,Commentaire"],
)
async def test_takeout_list_is_read_in_any_language(read_rows, header):
    [row] = await read_rows(f"To try, soon\n\n{header}\n,,,\nSoba Hana,Cold,{PLACE_URL},", "a.csv")

    assert (row["place"]["name"], row["note"]) == ("Soba Hana", "Cold")


async def test_rows_copied_from_a_spreadsheet_are_a_table(read_rows):
    [row] = await read_rows("Restaurant\tGenre\tNotes (optional)\nSoba Hana\tラーメン\tCold")

    assert (row["place"]["cuisine"], row["note"]) == ("ramen", "Cold")


async def test_code_fence_around_a_table_is_ignored(read_rows):
    rows = await read_rows("```csv\nName,Note\nSoba Hana,Cold\n```\n")

    assert [row["place"]["name"] for row in rows] == ["Soba Hana"]


async def test_own_spreadsheet_keeps_a_row_with_a_web_link(read_rows):
    [row] = await read_rows("Name,Link\nSoba Hana,https://example.com/menu", "list.csv")

    assert (row["status"], row["place"]["sourceUrl"]) == ("ready", "https://example.com/menu")


async def test_tips_column_stays_private(read_rows):
    [row] = await read_rows("Name,Tips\nSoba Hana,Ask for Ken", "list.csv")

    assert (row["note"], row["facts"]) == ("Ask for Ken", None)


async def test_decimal_comma_gives_a_pin(read_rows):
    [row] = await read_rows("Name;Lat;Lng\nSoba Hana;35,65;139,7", "list.csv")

    assert (row["place"]["lat"], row["place"]["lng"]) == (35.65, 139.7)


@pytest.mark.parametrize(
    ("header", "cells"),
    [("Note", "a" * 301), ("Tags", "a" * 25), ("Lat,Lng", "139.7,35.6"), ("Phone", "ask")],
)
async def test_value_that_does_not_fit_is_reported(read_rows, header, cells):
    [row] = await read_rows(f"Name,{header}\nSoba Hana,{cells}", "list.csv")

    assert row["isIncomplete"]


@pytest.mark.parametrize(
    ("line", "expected_name"),
    [
        ("12) Soba Hana", "Soba Hana"),
        ("・そば花", "そば花"),
        ("３．蜀香楼", "蜀香楼"),
        ("- [x] Soba Hana", "Soba Hana"),
        ("21 Club", "21 Club"),
        ("2.5 Cafe", "2.5 Cafe"),
        ("Wine, Pasta & Jazz", "Wine, Pasta & Jazz"),
        (f"Our soba: {PLACE_URL}", "Our soba"),
        (KNOWN_LINK, KNOWN_PLACE.name),
        ("35.6581, 139.7017", None),
    ],
)
async def test_pasted_line_gives_a_name(read_rows, line, expected_name):
    assert [row["place"]["name"] for row in await read_rows(line)] == [expected_name]


async def test_shared_text_is_one_row(read_rows):
    url = "https://tabelog.com/tokyo/A1301/A130103/13725155/"

    [row] = await read_rows(f"割烹 しの風\n03-0000-0102\n東京都港区新橋3-14-7\n{url}")

    assert [row["place"][field] for field in ("name", "address", "sourceUrl")] == [
        "割烹 しの風",
        "東京都港区新橋3-14-7",
        url,
    ]


async def test_link_to_another_place_does_not_join_the_name_above(read_rows):
    rows = await read_rows(f"Forno Piccolo\n{PLACE_URL}")

    assert [row["place"]["name"] for row in rows] == ["Forno Piccolo", "Soba Hana"]


@pytest.mark.parametrize(
    ("url", "expected_reason"),
    [
        (LIST_URL, "list_link"),
        (UNAVAILABLE_LINK, "link_unavailable"),
        ("https://example.com/menu", "not_a_place"),
    ],
)
async def test_skipped_link_has_a_reason(read_rows, url, expected_reason):
    [row] = await read_rows(url)

    assert (row["reason"], row["sourceText"]) == (expected_reason, url)


async def test_short_links_are_limited(read_rows):
    rows = await read_rows(f"{KNOWN_LINK}\n" * (limits.MAX_SHORT_LINK_COUNT + 1))

    assert [row["reason"] for row in rows[-2:]] == ["repeat", "too_many_short_links"]


async def test_named_row_keeps_an_unreachable_short_link(read_rows):
    [row] = await read_rows(f"Soba Hana {UNAVAILABLE_LINK}")

    assert (row["status"], row["place"]["sourceUrl"]) == ("ready", UNAVAILABLE_LINK)


@pytest.mark.usefixtures("use_real_catalog")
async def test_list_link_in_add_is_recognized(group, member):
    assert await fetch_error(group.post_link(member, LIST_URL)) == (422, "link_is_list")


async def test_short_link_to_a_list_is_recognized():
    transport = httpx.MockTransport(lambda _: httpx.Response(302, headers={"Location": LIST_URL}))

    with pytest.raises(ListLinkError):
        await CatalogPlaceProvider(transport).read_link(KNOWN_LINK)


@pytest.mark.parametrize(
    ("column", "field", "expected"),
    [("Note", "note", "cheap\nquiet"), ("Tags", "tags", ["cheap", "quiet"])],
)
async def test_repeated_place_keeps_the_values_of_both_rows(read_rows, column, field, expected):
    rows = await read_rows(f"Name,{column}\nSoba Hana,cheap\nSoba Hana,quiet", "list.csv")

    assert rows[0][field] == expected


async def test_repeated_place_is_incomplete_if_its_notes_are_too_long_together(read_rows):
    rows = await read_rows(f"Name,Note\nSoba,{'a' * 200}\nSoba,{'b' * 200}", "list.csv")

    assert (len(rows[0]["note"]), rows[0]["isIncomplete"]) == (300, True)
