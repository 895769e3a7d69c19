"""Password hashing. A hash takes about 0.3 s of CPU time, so it runs in a thread."""

from asyncio import to_thread

from passlib.context import CryptContext

from forkroll.core.text import normalize_width

# Plain bcrypt ignores everything after 72 bytes, which is 24 Chinese or Japanese characters.
PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt_sha256"])


async def hash_password(password: str) -> str:
    return await to_thread(PASSWORD_CONTEXT.hash, normalize_width(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Without a hash, passlib verifies a dummy one, so timing does not reveal an account."""
    return await to_thread(PASSWORD_CONTEXT.verify, normalize_width(password), password_hash)
