"""Scores places that match only some of a query's words."""

from collections.abc import Sequence

from forkroll.places.query import PlaceQuery

# A part that is a place's whole name is better evidence than one within a longer name.
WHOLE_NAME_WEIGHT = 4
NAME_PART_WEIGHT = 2


def score_partial_match(query: PlaceQuery, names: Sequence[str], search_text: str) -> int:
    """Returns 0 unless a name has a distinctive part of the query; more is better.

    The score counts UTF-8 bytes, because a CJK character says as much as about three letters.
    """
    compact_names = [name.replace(" ", "") for name in names]
    all_names = " ".join(compact_names)
    name_score, best_part = 0, ""
    for part in query.name_parts:
        if part not in all_names:
            continue
        is_whole_name = part in compact_names
        score = len(part.encode()) * (WHOLE_NAME_WEIGHT if is_whole_name else NAME_PART_WEIGHT)
        if score > name_score and (is_whole_name or part in query.word_runs):
            name_score, best_part = score, part
    if name_score == 0:
        return 0
    hints = query.list_hints(best_part)
    return name_score + sum(len(word.encode()) for word in hints if word in search_text)
