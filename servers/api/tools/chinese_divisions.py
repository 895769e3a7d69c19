"""Finds the Chinese name of a mainland settlement among the official administrative divisions."""

import csv
import re
from collections import defaultdict
from collections.abc import Iterable
from functools import cache
from pathlib import Path

from pypinyin import Style, pinyin

from forkroll.core.search_text import compact_search_text

# The GB/T 2260 code of each GeoNames admin1 code.
PROVINCE_CODES = dict(
    pair.split(":")
    for pair in """
        01:34 02:33 03:36 04:32 05:22 06:63 07:35 08:23 09:41 10:13 11:43 12:42 13:65 14:54 15:62
        16:45 18:52 19:21 20:15 21:64 22:11 23:31 24:14 25:37 26:61 28:12 29:53 30:44 31:46 32:51
        33:50
    """.split()  # noqa: SIM905
)
DIVISION_SUFFIX = re.compile(r"(?<=..)(街道|地区|新区|市|区|县|镇|乡|旗|盟)$")
ENGLISH_SUFFIX = re.compile(r" (Shi|City|County|Xian|Zhen|Qu|Chengguanzhen|Jiedao)$")


@cache
def _build_pinyin_pattern(name: str) -> re.Pattern[str]:
    readings = pinyin(list(name), style=Style.NORMAL, heteronym=True)
    return re.compile(
        "".join(f"({'|'.join(map(re.escape, group))})" for group in readings).replace("v", "[uv]")
    )


def find_pinyin_match(names: Iterable[str], english_name: str) -> list[str]:
    """Returns those of `names`, whole or without their suffix, that read as `english_name`."""
    key = compact_search_text(ENGLISH_SUFFIX.sub("", english_name))
    forms = (form for name in names for form in (DIVISION_SUFFIX.sub("", name), name))
    return [form for form in dict.fromkeys(forms) if _build_pinyin_pattern(form).fullmatch(key)]


def _read_names(*paths: Path) -> dict[str, list[str]]:
    """Returns the names under each province's two-digit and each prefecture's four-digit code."""
    names_by_code = defaultdict(list)
    for path in paths:
        for row in csv.DictReader(path.read_text(encoding="utf-8").splitlines()):
            for length in (2, 4):
                names_by_code[row["code"][:length]].append(row["name"])
    return names_by_code


class ChineseDivisions:
    def __init__(self, directory: Path) -> None:
        self._provinces = _read_names(directory / "provinces.csv")
        self._cities = _read_names(directory / "cities.csv", directory / "areas.csv")
        self._townships = _read_names(directory / "streets.csv")

    def get_province_name(self, admin1_code: str) -> str:
        return self._provinces[PROVINCE_CODES[admin1_code]][0]

    def find_name(
        self, english_name: str, admin1_code: str, admin2_code: str, known_names: list[str]
    ) -> str | None:
        """GeoNames often lists the subdistrict of a city's seat first, so the pinyin decides."""
        province_code = PROVINCE_CODES[admin1_code]
        for names in (
            self._cities[admin2_code],
            known_names,
            self._cities[province_code],
            self._townships[admin2_code],
        ):
            if matches := find_pinyin_match(names, english_name):
                return matches[0]
        matches = find_pinyin_match(self._townships[province_code], english_name)
        return matches[0] if len(matches) == 1 else None
