"""Runs the whole server for the end-to-end tests, on a new database named after DEV_PORT."""

import asyncio
import shutil
from multiprocessing import get_context

from dev.database import build_database_url, delete_data, prepare_database
from dev.e2e_router import router
from dev.inbox import serve_inbox
from dev.processes import run_scheduler, run_worker, serve_api
from dev.settings import ADDRESSES, OUTPUT_DIRECTORY, DevelopmentSettings
from harness.waiting import wait_for_url

# Every test connects from the same address, and so shares the limits that count by address.
RATE_LIMIT_MULTIPLIER = 1000


def main() -> None:
    port = ADDRESSES.dev_port
    storage_directory = OUTPUT_DIRECTORY / f"e2e-{port}" / "storage"
    settings = DevelopmentSettings(
        # DATABASE_URL selects only the server: the database that it names is never dropped.
        database_url=build_database_url(f"forkroll_e2e_{port}"),
        redis_key_prefix=f"forkroll-e2e-{port}",
        public_url=ADDRESSES.api_url,
        smtp_url=ADDRESSES.smtp_url,
        storage_url=storage_directory.as_uri(),
        rate_limit_multiplier=RATE_LIMIT_MULTIPLIER,
    )
    shutil.rmtree(storage_directory, ignore_errors=True)
    delete_data(settings)
    prepare_database(settings)

    # The seed has started the storage library's threads, which a forked process would lack.
    context = get_context("spawn")
    context.Process(target=serve_inbox, daemon=True).start()
    context.Process(target=run_worker, args=[settings], daemon=True).start()
    context.Process(target=run_scheduler, args=[settings], daemon=True).start()
    # Tests start as soon as the API answers, and the first ones read the inbox.
    asyncio.run(wait_for_url(ADDRESSES.inbox_url))
    # Playwright stops the whole process group.
    serve_api(settings, router)


if __name__ == "__main__":
    main()
