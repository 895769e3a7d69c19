"""Creates signed-in users directly in the database, which skips mail and password hashing."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.accounts.authentication import create_access_token
from forkroll.accounts.models import User, UserSession
from forkroll.accounts.sessions import SESSION_LIFETIME
from forkroll.config import Settings
from forkroll.core.database import create_engine
from forkroll.groups.invite_codes import generate_invite_code
from forkroll.membership.models import Group, Membership
from forkroll.notifications.models import DevicePlatform, DeviceToken
from harness.cities import TOKYO_ID


@dataclass(frozen=True)
class Account:
    id: UUID
    email: str
    headers: dict[str, str]


async def insert_rows(settings: Settings, *batches: list[object]) -> None:
    engine = create_engine(settings)
    async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
        for batch in batches:
            session.add_all(batch)
            await session.flush()
    await engine.dispose()


async def create_accounts(settings: Settings, count: int, password_hash: str = "") -> list[Account]:
    """Each account has a session and a device that receives notifications."""
    users, sessions, devices, accounts = [], [], [], []
    for index in range(count):
        user = User(
            id=uuid4(),
            email=f"{uuid4().hex}@example.com",
            password_hash=password_hash,
            display_name=f"Member {index}",
            is_verified=True,
        )
        expires_at = datetime.now(UTC) + SESSION_LIFETIME
        session = UserSession(id=uuid4(), user_id=user.id, expires_at=expires_at)
        device = DeviceToken(
            token=uuid4().hex,
            user_id=user.id,
            session_id=session.id,
            platform=DevicePlatform.IOS,
            locale="en",
        )
        users.append(user)
        sessions.append(session)
        devices.append(device)
        headers = {"Authorization": f"Bearer {create_access_token(settings, session)}"}
        accounts.append(Account(user.id, user.email, headers))
    await insert_rows(settings, users, sessions, devices)
    return accounts


async def create_group(settings: Settings, members: list[Account]) -> UUID:
    """The first member is the owner."""
    group = Group(
        id=uuid4(),
        name="Friday Ramen Club",
        search_name="friday ramen club",
        city_id=UUID(TOKYO_ID),
        owner_id=members[0].id,
        invite_code=generate_invite_code(),
    )
    memberships = [Membership(group_id=group.id, user_id=member.id) for member in members]
    await insert_rows(settings, [group], memberships)
    return group.id
