import os
import subprocess

import pytest

from forkroll.config import Settings
from forkroll.core.storage import create_file_storage
from harness.processes import FORKROLL_PATH, build_environment, find_free_port
from harness.waiting import TIMEOUT_SECONDS


def run_command(settings, command, **variables):
    environment = {**os.environ, **build_environment(settings), **variables}
    return subprocess.run(
        [FORKROLL_PATH, command],
        env=environment,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


@pytest.mark.parametrize("name", ["photos", "写真 #1 100%"])
def test_storage_url_can_be_a_plain_path(settings, tmp_path, name):
    storage_url = Settings(**{**dict(settings), "storage_url": str(tmp_path / name)}).storage_url

    create_file_storage(storage_url).put("photo.jpg", b"data")

    assert (tmp_path / name / "photo.jpg").read_bytes() == b"data"


@pytest.mark.parametrize(
    ("command", "variable", "value"),
    [
        ("serve", "STORAGE_URL", "photos"),
        ("serve", "STORAGE_URL", "file://photos/2027"),
        ("worker", "STORAGE_URL", "/dev/null/photos"),
        ("serve", "REDIS_URL", "redis://:secret/word@127.0.0.1"),
        ("worker", "SMTP_URL", "smtp://mei:secret/word@127.0.0.1"),
        ("migrate", "DATABASE_URL", "postgresql://mei:secret@127.0.0.1:port/forkroll"),
        ("migrate", "DATABASE_URL", "postgresql://mei:secret@127.0.0.1:{free_port}/forkroll"),
    ],
)
def test_unusable_setting_is_named_without_a_traceback(settings, command, variable, value):
    result = run_command(settings, command, **{variable: value.format(free_port=find_free_port())})

    assert result.returncode == 1
    assert variable in result.stderr
    assert "Traceback" not in result.stderr
    assert "secret" not in result.stderr
