import socket

import pytest
from obstore.exceptions import GenericError

from forkroll.core.storage import create_file_storage


async def test_request_to_a_stalled_plain_http_bucket_times_out(monkeypatch):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        for name, value in {
            "AWS_ACCESS_KEY_ID": "test",
            "AWS_SECRET_ACCESS_KEY": "test",
            "AWS_ENDPOINT_URL": f"http://127.0.0.1:{listener.getsockname()[1]}",
            "AWS_ALLOW_HTTP": "true",
            "NO_PROXY": "127.0.0.1",
        }.items():
            monkeypatch.setenv(name, value)

        with pytest.raises(GenericError, match="TimedOut"):
            await create_file_storage("s3://bucket/prefix").get_async("photo.jpg")
