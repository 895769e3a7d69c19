import pytest

from forkroll.core.i18n import Language

PATHS = ["/privacy", "/terms", "/support", "/delete-account"]


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize("language", Language)
async def test_page_is_published_in_each_language(server, path, language):
    response = await server.http.get(path, params={"language": language.value})

    assert f'<html lang="{language}">' in response.text


async def test_page_follows_the_browser_language(server):
    response = await server.http.get("/privacy", headers={"Accept-Language": "fr,ja;q=0.8"})

    assert "プライバシーポリシー" in response.text


@pytest.mark.parametrize(
    ("mail_from", "expected_name"),
    [
        ('"Lunch, Inc." <hello@example.com>', "Lunch, Inc."),
        ("hello@example.com", "hello@example.com"),
    ],
)
def test_contact_defaults_to_the_sender(settings, mail_from, expected_name):
    contact = settings.model_copy(update={"mail_from": mail_from}).operator_contact

    assert (contact.name, contact.email) == (expected_name, "hello@example.com")


async def test_page_shows_the_configured_operator_as_text(server, monkeypatch):
    monkeypatch.setattr(server.settings, "operator_name", "Mei & {Co}")
    monkeypatch.setattr(server.settings, "support_email", "help@example.com")

    response = await server.http.get("/privacy")

    assert 'Mei &amp; {Co}<br /><a href="mailto:help@example.com">' in response.text
