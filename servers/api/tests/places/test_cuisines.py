import pytest

from forkroll.places.cuisines import parse_cuisines


@pytest.mark.parametrize(
    ("value", "expected_keys"),
    [
        ("Hotpot", ("hot_pot",)),
        ("とんかつ", ("tonkatsu",)),
        ("pizza_restaurant", ("pizza",)),
        ("bubble_tea_shop", ("bubble_tea",)),
        ("coffee; coffee_shop", ("coffee_shop",)),
        ("Sri Lankan", ("sri_lankan",)),
        ("片儿川", ()),
    ],
)
def test_source_values_map_to_keys(value, expected_keys):
    assert parse_cuisines([value]) == expected_keys


def test_specific_cuisine_precedes_a_broad_one():
    assert parse_cuisines(["chinese;Sichuan", "restaurant"]) == ("sichuan", "chinese", "restaurant")


def test_unlisted_cuisine_follows_the_amenity():
    assert parse_cuisines(["fine_dining", "restaurant"]) == ("restaurant", "fine_dining")
