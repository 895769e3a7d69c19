from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import delete
from typer.testing import CliRunner

from forkroll.cli import app
from forkroll.places.models import Place


@pytest.fixture
async def import_texts(settings, session, tmp_path):
    """Each argument is the content of one file. The command commits."""

    def import_texts(*texts, options=(), answer=None):
        paths = [tmp_path / str(index) for index in range(len(texts))]
        for path, text in zip(paths, texts, strict=True):
            path.write_text(text)
        # The command starts an event loop, so it cannot run on the thread of the test's loop.
        with ThreadPoolExecutor() as executor:
            return executor.submit(
                CliRunner().invoke,
                app,
                ["import-places", *options, *map(str, paths)],
                input=answer,
                env={"DATABASE_URL": settings.database_url},
                catch_exceptions=False,
            ).result()

    yield import_texts
    await session.execute(delete(Place))
    await session.commit()
