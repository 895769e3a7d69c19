from forkroll.places.links.model import LinkUnavailableError, ParsedLink, UnreadableLinkError
from forkroll.places.resolving import resolve_references
from forkroll.places.schemas import PlaceSearchResponse, ResolvedPlace

KNOWN_LINK = "https://maps.app.goo.gl/Koharu"
UNAVAILABLE_LINK = "https://maps.app.goo.gl/Timeout"
KNOWN_PLACE = ResolvedPlace(
    place_id="fake:koharu",
    name="麺屋 こはる",
    area="Ebisu",
    cuisine="ramen",
    lat=35.647,
    lng=139.71,
)


class FakeMailer:
    def __init__(self):
        self.messages = []
        self.errors_by_recipient = {}

    def fail_next_mail(self, recipient, error):
        self.errors_by_recipient[recipient] = error

    async def send_mail(self, message):
        if error := self.errors_by_recipient.pop(message["To"], None):
            raise error
        self.messages.append(message)


class RecordingPushGateway:
    """Records each push and passes it to the real gateway."""

    def __init__(self, gateway):
        self.gateway = gateway
        self.pushes = []

    async def register(self, token):
        await self.gateway.register(token)

    async def send(self, user_id, payload):
        await self.gateway.send(user_id, payload)
        self.pushes.append((str(user_id), payload))


class FakePlaceProvider:
    resolve_references = staticmethod(resolve_references)

    async def search_places(self, session, query, city, position, offset):
        places = [KNOWN_PLACE] if query in KNOWN_PLACE.name else []
        return PlaceSearchResponse(places=places, has_catalog=True, attributions=[])

    async def read_link(self, text):
        if text == KNOWN_LINK:
            return ParsedLink("google", text, name=KNOWN_PLACE.name, link_id="google:7")
        raise LinkUnavailableError(text) if text == UNAVAILABLE_LINK else UnreadableLinkError(text)

    async def resolve_link(self, session, text, city):
        if text == KNOWN_LINK:
            return KNOWN_PLACE.model_copy(update={"source_url": text})
        raise LinkUnavailableError(text) if text == UNAVAILABLE_LINK else UnreadableLinkError(text)
