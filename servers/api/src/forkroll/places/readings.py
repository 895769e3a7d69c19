"""The Latin spellings by which search finds a Japanese or Chinese name or area."""

import re
from collections.abc import Iterable, Sequence

from forkroll.cities.table import CityRecord
from forkroll.core.search_text import compact_search_text, contains_cjk
from forkroll.places.records import PlaceRecord
from forkroll.places.romanization import read_chinese_syllables, read_japanese_words, romanize_area

_HAN_NAME = re.compile(r"[^\u3040-\u30ff\uac00-\ud7a3]*")
# The ward or district, and the Chinese street, within an address.
_DISTRICT = re.compile(r"([^\W\d_a-zA-Z都省市区區]{1,4}[区區])")
_STREET = re.compile(r"([^\W\d_a-zA-Z省市区區]{2,8}?(?:路|大道|街))")
# Signs write an n before these letters as m: Shimbashi, Namba.
_LABIAL_N = re.compile(r"n(?=[bmp])")


def list_name_readings(
    record: PlaceRecord, search_names: Sequence[str], city: CityRecord
) -> list[str]:
    """Returns each reading as words between spaces: "xing ba ke" for 星巴克."""
    if city.country_code == "JP":
        names = [name for name in (record.name, record.name_ja) if name and contains_cjk(name)]
        readings = [" ".join(read_japanese_words(name)) for name in names]
    else:
        names = [name for name in search_names if contains_cjk(name) and _HAN_NAME.fullmatch(name)]
        readings = [" ".join(read_chinese_syllables(name)) for name in names]
        # People type ü as v or as u.
        readings += [reading.replace("v", "u") for reading in readings]
    return _remove_blanks_and_repeats(readings)


def list_area_readings(record: PlaceRecord, city: CityRecord) -> list[str]:
    """Returns the normalized Latin spellings of the branch, area, landmark, ward and street."""
    address = record.address or ""
    areas = [record.branch and record.branch.removesuffix("店"), record.area]
    areas += _DISTRICT.findall(address)[:1]
    if city.country_code != "JP":
        areas += _STREET.findall(address)[:1]
    spellings = [record.landmark_en, *(romanize_area(area, city.id) for area in areas)]
    readings = [compact_search_text(spelling) for spelling in spellings if spelling]
    if city.country_code == "JP":
        readings += [_LABIAL_N.sub("m", reading) for reading in readings]
    return _remove_blanks_and_repeats(readings)


def _remove_blanks_and_repeats(readings: Iterable[str]) -> list[str]:
    return list(dict.fromkeys(filter(None, readings)))
