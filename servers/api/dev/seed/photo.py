from datetime import datetime
from uuid import UUID, uuid4

from obstore.store import ObjectStore

from dev.seed.dishes import Dish, draw_dish
from forkroll.photos.models import Photo
from forkroll.photos.service import store_files


async def store_photo(
    storage: ObjectStore, dish: Dish, group_id: UUID, author_id: UUID | None, created_at: datetime
) -> Photo:
    """Writes the files, and returns the row to add."""
    key, image = uuid4(), draw_dish(dish)
    await store_files(storage, key, image)
    return Photo(
        key=key,
        group_id=group_id,
        uploader_id=author_id,
        width=image.width,
        height=image.height,
        blurhash=image.blurhash,
        created_at=created_at,
    )
