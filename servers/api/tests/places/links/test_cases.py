from dataclasses import replace
from pathlib import Path

import pytest

from evaluation.links import find_differences, load_cases

CASES = load_cases(Path(__file__).with_name("cases.jsonl"))
VARIATIONS = {
    "unchanged": lambda text: text,
    "crlf": lambda text: text.replace("\n", "\r\n"),
    "collapsed_lines": lambda text: text.replace("\n", " "),
    "no_scheme": lambda text: text.replace("https://", "", 1),
    "http": lambda text: text.replace("https://", "HTTP://", 1),
    "html_ampersands": lambda text: text.replace("&", "&amp;"),
    "zero_width_characters": lambda text: "\ufeff" + text.replace("/", "/\u200b"),
    "trailing_period": lambda text: text + ".",
    "trailing_chinese_prose": lambda text: text + "，周六去吗？",
    "trailing_english_prose": lambda text: text + " see you there",
    "leading_prose_line": lambda text: "How about this one?\n" + text,
    "pasted_twice": lambda text: text + "\n" + text,
}


@pytest.mark.parametrize("variation", VARIATIONS)
async def test_variation_of_each_case_gives_the_expected_result(variation):
    differences = {}
    for case in CASES:
        differences[case.id] = await find_differences(
            replace(case, input=VARIATIONS[variation](case.input))
        )

    assert {case_id: found for case_id, found in differences.items() if found} == {}


async def test_evaluation_reports_a_wrong_coordinate():
    case = CASES[0]
    moved = replace(case, expected={**case.expected, "lat": case.expected["lat"] + 0.0001})

    assert len(await find_differences(moved)) == 1
