from tests.support.photos import upload_photos


async def test_page_has_no_photo_of_the_restaurant(group, member, restaurant, browser):
    [photo_key] = await upload_photos(group, member)
    await member.post(f"{group.build_restaurant_path(restaurant)}/photos", photoKeys=[photo_key])

    page = (await browser.open_page()).text

    assert restaurant["name"] in page
    assert photo_key not in page
