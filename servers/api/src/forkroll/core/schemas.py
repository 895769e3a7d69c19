"""The base class of every JSON body, and input types that several resources share."""

from collections.abc import Callable
from typing import Annotated, Any

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from forkroll.core.text import clean_line

MAX_QUERY_LENGTH = 100


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        use_attribute_docstrings=True,
        json_schema_serialization_defaults_required=True,
    )


def create_optional_field() -> Any:
    """For a field that is usually None. The response then omits it."""
    return Field(default=None, exclude_if=lambda value: value is None)


def build_text_normalizer(normalize: Callable[[str], str]) -> BeforeValidator:
    """Put the result last in `Annotated`, so that it runs before the length constraints."""
    return BeforeValidator(lambda value: normalize(value) if isinstance(value, str) else value)


# PostgreSQL cannot store NUL, and a constrained string also rejects lone surrogates.
# Lengths count code points after trimming, as the app does.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]

SINGLE_LINE = build_text_normalizer(clean_line)
# Keeps the text as typed, unless it would draw nothing.
MULTILINE = build_text_normalizer(lambda text: text if clean_line(text) else "")

SearchQuery = Annotated[Text, Field(max_length=MAX_QUERY_LENGTH)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class Coordinate(Schema):
    """WGS-84 degrees."""

    lat: Latitude
    lng: Longitude
