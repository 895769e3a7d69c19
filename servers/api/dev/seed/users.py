from functools import cache

from forkroll.accounts.models import User
from forkroll.accounts.passwords import PASSWORD_CONTEXT

PASSWORD = "roll-the-dice"

TEST_LOGINS = {
    "mei": "Owns Friday Ramen Club, and has groups in three cities",
    "kenji": "Owns Office Lunch, and is in Friday Ramen Club",
    "wei": "Owns Hotpot Reunion in Shanghai, which has a vote",
    "alex": "Owns Brooklyn Bites in New York",
    "sora": "Has asked to join Friday Ramen Club",
    "noa": "Has no groups",
}
CHINESE_NAMES = {"anqi": "安琪", "jun": "阿俊", "lan": "小兰"}


def build_email(key: str) -> str:
    return f"{key}@example.com"


@cache
def get_password_hash() -> str:
    """All generated users share one hash, because each one takes 0.3 s to compute."""
    return PASSWORD_CONTEXT.hash(PASSWORD)


def build_user(email: str, display_name: str) -> User:
    return User(
        email=email, display_name=display_name, password_hash=get_password_hash(), is_verified=True
    )


def get_display_name(key: str) -> str:
    return CHINESE_NAMES.get(key, key.title())
