"""Checks the outage table of docs/deployment.md (`npm run test:faults`)."""

import asyncio
import shutil
import sys
import tempfile
from pathlib import Path
from typing import Annotated

import typer

from faults import overload, recovery, routines, stalls
from faults.deployment import start_deployment

SCENARIOS = {
    "paused-postgresql": stalls.check_paused_postgresql,
    "paused-redis": stalls.check_paused_redis,
    "paused-api": stalls.check_paused_api,
    "locked-group": stalls.check_locked_group,
    "busy-group": overload.check_busy_group,
    "large-uploads": overload.check_large_uploads,
    "routines": routines.check_routines,
    "recovery": recovery.check_recovery,
}


async def run_scenarios(directory: Path, names: list[str]) -> list[bool]:
    outcomes = []
    async with start_deployment(directory) as deployment:
        for name in names:
            for description, has_passed in (await SCENARIOS[name](deployment)).items():
                print("PASS" if has_passed else "FAIL", description, flush=True)
                outcomes.append(has_passed)
            for api in deployment.apis:
                await api.wait_until_ready()
    return outcomes


def main(names: Annotated[list[str] | None, typer.Argument()] = None) -> None:
    """Runs the scenarios in NAMES, or all of them."""
    if not set(names or ()) <= SCENARIOS.keys():
        sys.exit(f"The scenarios are {', '.join(SCENARIOS)}")
    directory = Path(tempfile.mkdtemp(prefix="forkroll-faults-"))
    outcomes = asyncio.run(run_scenarios(directory, names or list(SCENARIOS)))
    print(f"{outcomes.count(True)} passed, {outcomes.count(False)} failed")
    if not all(outcomes):
        sys.exit(f"The logs are in {directory}")
    shutil.rmtree(directory)


if __name__ == "__main__":
    typer.run(main)
