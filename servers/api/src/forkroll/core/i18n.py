"""Translations of the text that the server writes: mail, pages and notifications."""

import re
import tomllib
from enum import StrEnum, auto
from functools import cache
from importlib import resources


class Language(StrEnum):
    EN = auto()
    ZH = auto()
    JA = auto()


def match_language(locales: str) -> Language:
    """Returns the first supported language of a locale or an `Accept-Language` list."""
    for locale in locales.lower().split(","):
        subtag = re.split(r"[-_;]", locale.strip())[0]
        if subtag in list(Language):
            return Language(subtag)
    return Language.EN


@cache
def load_translations(language: Language) -> dict[str, dict[str, str]]:
    """Merges the files in `locales/` whose names end in `<language>.toml`."""
    return {
        section: texts
        for path in (resources.files("forkroll") / "locales").iterdir()
        if path.name.endswith(f"{language}.toml")
        for section, texts in tomllib.loads(path.read_text(encoding="utf-8")).items()
    }


def translate_text(language: Language, key: str, **parameters: object) -> str:
    """`key` has the form `section.name`."""
    section, name = key.split(".")
    return load_translations(language)[section][name].format(**parameters)
