import pytest

from forkroll.groups.search import MAX_SEARCH_RESULT_COUNT
from harness.cities import TOKYO_ID
from tests.support.clients import create_id, fetch_error, read_json


@pytest.fixture
def word():
    """A word that no other test's group has in its name."""
    return f"ramen{create_id()[:8]}"


async def search_groups(user, query):
    return await user.get("/group-search", cityId=TOKYO_ID, query=query)


async def search_names(user, query):
    return [group["name"] for group in read_json(await search_groups(user, query))["groups"]]


async def create_groups(owner, word, count):
    for index in range(count):
        await owner.create_group(f"Best {word} {index}")


@pytest.mark.parametrize("query", ["", " \u3000", "\u200b", "\u0301"])
async def test_search_needs_a_name(group, non_member, query):
    assert await fetch_error(search_groups(non_member, query)) == (422, "invalid_request")


@pytest.mark.parametrize("query", ["a", "a e"])
async def test_single_letters_list_nothing(group, non_member, query):
    assert await search_names(non_member, query) == []


async def test_name_of_single_letters_is_found_in_full(owner, non_member):
    await owner.create_group("Q Z")

    assert await search_names(non_member, "q z") == ["Q Z"]


async def test_one_han_character_is_a_word(owner, non_member):
    await owner.create_group("鰻の会")

    assert await search_names(non_member, "鰻") == ["鰻の会"]


async def test_exact_name_comes_first(owner, non_member, word):
    await create_groups(owner, word, MAX_SEARCH_RESULT_COUNT)
    await owner.create_group(word.title())

    assert (await search_names(non_member, word.upper()))[0] == word.title()


async def test_name_that_starts_with_the_query_precedes_others(owner, non_member, word):
    for name in (f"A {word}", f"{word} on Fridays"):
        await owner.create_group(name)

    assert await search_names(non_member, word) == [f"{word} on Fridays", f"A {word}"]


@pytest.mark.parametrize(("extra_count", "has_more"), [(0, False), (1, True)])
async def test_response_says_whether_it_was_cut(owner, non_member, word, extra_count, has_more):
    await create_groups(owner, word, MAX_SEARCH_RESULT_COUNT + extra_count)

    result = read_json(await search_groups(non_member, word))

    assert (len(result["groups"]), result["hasMore"]) == (MAX_SEARCH_RESULT_COUNT, has_more)
