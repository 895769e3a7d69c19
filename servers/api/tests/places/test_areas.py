import pytest

from forkroll.places.areas import parse_area


@pytest.mark.parametrize(
    ("address", "expected_area"),
    [
        ("〒150-0041 東京都渋谷区神南１丁目２２−７", "神南"),
        ("東京都港区六本木7-14-1", "六本木"),
        ("東京都港区六本木一丁目4-5", "六本木"),
        ("大阪府大阪市北区梅田1-2-3", "梅田"),
        ("1 Chome-22-7 Jinnan, Shibuya City, Tokyo 150-0041", "Jinnan"),
        ("上海市静安区愚园路12号", "静安区"),
        ("浦东新区世纪大道1-3号", "浦东新区"),
        ("108台北市萬華區武昌街二段5號", "萬華區"),
        ("서울 마포구 와우산로 1", "마포구"),
        ("幸福小区3号楼", None),
        ("12 Main St, Boulder, CO 80302", None),
    ],
)
def test_area_is_read_only_where_the_format_marks_it(address, expected_area):
    assert parse_area(address) == expected_area
