import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from forkroll.places.hours import parse_hours
from forkroll.places.importing.osm_hours import convert_opening_hours


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("24/7", "0000-2400;=;=;=;=;=;="),
        ("Mo-Fr 11:30-14:00,17:00-23:00", "1130-1400,1700-2300;=;=;=;=;off;="),
        ("18:00-02:00", "1800-2600;=;=;=;=;=;="),
        ("Mo-Sa 18:00-02:00; Su off", "1800-2600;=;=;=;=;=;off"),
        ("Mo-Su 18:00-02:00; Tu off", "1800-2600;off;1800-2600;=;=;=;="),
        ("Mo-Fr 18:00-26:00; Sa 12:00-20:00", "1800-2600;=;=;=;=;1200-2000;off"),
        ("Mo-Su 18:00-02:00; Su 18:00-24:00", "1800-2600;=;=;=;=;=;1800-2400"),
        ("Mo-Su 18:00-23:00; Fr 18:00-05:00", "1800-2300;=;=;=;1800-2900;1800-2300;="),
        ("Mo-Fr 09:00-17:00; PH off", "0900-1700;=;=;=;=;off;=;="),
        ("Mo-Fr 11:00-22:00; Sa,Su,PH 11:00-20:00", "1100-2200;=;=;=;=;1100-2000;=;="),
        ("Mo-Fr 07:00-23:00; Sa, Su 09:00-21:00", "0700-2300;=;=;=;=;0900-2100;="),
        ("Mo-Sa", "?;=;=;=;=;=;off"),
        ("Mo-Fr 00:00-24:00", "0000-2400;=;=;=;=;off;="),
        ("Su off", "?;=;=;=;=;=;off"),
        ("10:00-20:00; Mo[3] off", "?;1000-2000;=;=;=;=;="),
        ("10:00-20:00; Jan 01 off", "1000-2000;=;=;=;=;=;="),
        ('Mo-Sa 10:00-20:00; Su "by appointment"', "1000-2000;=;=;=;=;=;?"),
        ('10:00-20:00 "last order 19:30"', "1000-2000;=;=;=;=;=;="),
        ("１１：００～２２：００; ", "1100-2200;=;=;=;=;=;="),
    ],
)
def test_expression_becomes_weekly_hours(value, expected):
    assert convert_opening_hours(value, "JP") == expected


@pytest.mark.parametrize(
    "value",
    [
        "",
        "closed",
        "Tues-Sun 8am-10pm",
        "18:00+",
        "sunrise-sunset",
        '"call us"',
        "May-Sep 10:00-20:00",
        "2019 Mo-Su 10:00-20:00",
    ],
)
def test_expression_without_usual_hours_is_unknown(value):
    assert convert_opening_hours(value, "JP") is None


def test_holiday_rule_is_omitted_in_a_country_without_a_calendar():
    assert convert_opening_hours("09:00-17:00; PH off", "XK") == "0900-1700;=;=;=;=;=;="


TIMES = st.sampled_from(["00:00", "02:00", "11:30", "14:00", "18:00", "23:00", "24:00", "29:00"])
RULES = st.builds(
    "{} {}".format,
    st.sampled_from(["Mo-Su", "Mo-Fr", "Fr,Sa", "Su", "PH", "Sa-Mo", "We[1]"]),
    st.just("off")
    | st.lists(st.builds("{}-{}".format, TIMES, TIMES), min_size=1, max_size=3).map(",".join),
)


@settings(max_examples=150, derandomize=True, deadline=None)
@given(st.lists(RULES, min_size=1, max_size=3).map("; ".join))
def test_result_is_valid_weekly_hours(value):
    hours = convert_opening_hours(value, "JP")
    assert hours is None or len(parse_hours(hours)) in (7, 8)
