import pytest

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"
FINGERPRINTS = [":".join([byte] * 32) for byte in ("AB", "0C")]


@pytest.fixture
def configure_apps(server, monkeypatch):
    monkeypatch.setattr(server.settings, "apple_team_id", "A1B2C3D4E5")
    fingerprints = ", ".join(FINGERPRINTS).lower()
    monkeypatch.setattr(server.settings, "android_certificate_fingerprints", fingerprints)


async def test_apple_file_names_the_app_and_its_paths(server, configure_apps):
    [app] = (await server.http.get(APPLE_PATH)).json()["applinks"]["details"]

    assert app == {
        "appIDs": ["A1B2C3D4E5.app.forkroll"],
        "components": [{"/": "/join/*"}, {"/": "/meal/*"}],
    }


async def test_android_file_lists_each_certificate(server, configure_apps):
    [statement] = (await server.http.get(ANDROID_PATH)).json()

    assert statement["target"]["sha256_cert_fingerprints"] == FINGERPRINTS


@pytest.mark.parametrize(
    ("path", "expected"), [(APPLE_PATH, {"applinks": {"details": []}}), (ANDROID_PATH, [])]
)
async def test_no_app_is_named_without_the_settings(server, path, expected):
    assert (await server.http.get(path)).json() == expected
