import secrets

from forkroll.core.text import normalize_width

# Without the look-alikes 0, O, 1, I and L.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 8


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def normalize_invite_code(typed_code: str) -> str:
    """Accepts lower case, full-width characters, spaces and dashes."""
    characters = normalize_width(typed_code).upper()
    return "".join(char for char in characters if char.isascii() and char.isalnum())


def build_deep_link(code: str) -> str:
    return f"forkroll://join/{code}"
