from string import Formatter

import pytest

from forkroll.core.i18n import Language, load_translations


def list_parameters_by_key(language):
    return {
        f"{section}.{name}": {field for _, field, _, _ in Formatter().parse(text) if field}
        for section, texts in load_translations(language).items()
        for name, text in texts.items()
    }


@pytest.mark.parametrize("language", [Language.ZH, Language.JA])
def test_language_has_every_key_and_parameter(language):
    assert list_parameters_by_key(language) == list_parameters_by_key(Language.EN)
