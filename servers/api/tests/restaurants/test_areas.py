ADDRESS = "東京都港区六本木7-14-1"


async def test_list_has_the_area_in_latin_letters(group, owner):
    await group.save_restaurant(owner, "Moss", address=ADDRESS)
    [restaurant] = await owner.fetch_json(f"{group.path}/restaurants")
    assert (restaurant["area"], restaurant["areaEn"]) == ("六本木", "Roppongi")


async def test_chat_card_has_the_area_in_latin_letters(group, owner):
    await group.save_restaurant(owner, "Moss", address=ADDRESS)
    assert '"areaEn":"Roppongi"' in (await owner.get(f"{group.path}/messages")).text
