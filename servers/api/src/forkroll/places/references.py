"""What a link or an imported row says about a place."""

from dataclasses import dataclass
from typing import Self

from forkroll.cities.table import CityRecord, locate_city
from forkroll.places.links.model import Coordinate, ParsedLink


@dataclass(frozen=True, kw_only=True)
class PlaceReference:
    """The fields take precedence over those of `link`; `merge_link` fills the missing ones."""

    name: str | None = None
    address: str | None = None
    coordinate: Coordinate | None = None
    """An exact WGS-84 position."""
    link: ParsedLink | None = None

    def merge_link(self) -> Self:
        """Returns the reference with the link's name, address and pin where it has none."""
        link = self.link
        if link is None:
            return self
        link_address = link.address
        if self.name and link_address and self.name.endswith(link_address):
            # The link's label was split at a comma that belongs to the name.
            link_address = None
        return type(self)(
            name=self.name or link.name,
            address=self.address or link_address,
            coordinate=self.coordinate or (None if link.is_approximate else link.coordinate),
            link=link,
        )

    @property
    def best_coordinate(self) -> Coordinate | None:
        """The pin, else the link's map center, else its estimate."""
        if self.coordinate or self.link is None:
            return self.coordinate
        return self.link.coordinate or self.link.estimated_coordinate

    def locate_city(self) -> CityRecord | None:
        return locate_city(*coordinate) if (coordinate := self.best_coordinate) else None
