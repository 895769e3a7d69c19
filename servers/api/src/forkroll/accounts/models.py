from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Uuid, func
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.core.database import Base, CreationTime, UuidPrimaryKey
from forkroll.core.i18n import Language, match_language


class LanguageSetting(StrEnum):
    SYSTEM = auto()
    EN = auto()
    ZH = auto()
    JA = auto()

    def resolve_language(self, device_locale: str) -> Language:
        return match_language(device_locale if self is LanguageSetting.SYSTEM else self)


class MailKind(StrEnum):
    VERIFY_EMAIL = auto()
    RESET_PASSWORD = auto()
    ALREADY_REGISTERED = auto()
    CHANGE_EMAIL = auto()
    DELETE_ACCOUNT = auto()
    EMAIL_CHANGED = auto()
    PASSWORD_CHANGED = auto()


class TokenPurpose(StrEnum):
    VERIFY_EMAIL = auto()
    RESET_PASSWORD = auto()
    CHANGE_EMAIL = auto()
    DELETE_ACCOUNT = auto()


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    # The address that replaces `email` once its link is used.
    pending_email: Mapped[str | None]
    password_hash: Mapped[str]
    # From the last sign-up with this address after its verification. It grants nothing: a login
    # with it gets the answer of an unverified account, which hides that the address is registered.
    decoy_password_hash: Mapped[str | None]
    is_verified: Mapped[bool] = mapped_column(default=False)
    display_name: Mapped[str]
    language: Mapped[LanguageSetting] = mapped_column(default=LanguageSetting.SYSTEM)
    notify_activity: Mapped[bool] = mapped_column(default=True)
    notify_requests: Mapped[bool] = mapped_column(default=True)
    notify_messages: Mapped[bool] = mapped_column(default=True)
    notify_plans: Mapped[bool] = mapped_column(default=True, server_default="true")
    notify_by_mail: Mapped[bool] = mapped_column(default=True, server_default="true")
    auto_city: Mapped[bool] = mapped_column(default=True)
    # A column, because every notification and account response needs it. It can list deleted users.
    blocked_user_ids: Mapped[list[UUID]] = mapped_column(
        ARRAY(Uuid), default=list, server_default="{}"
    )
    is_suspended: Mapped[bool] = mapped_column(default=False, server_default="false")
    created_at: Mapped[CreationTime]


class UserSession(Base):
    """One sign-in. Deleting the row revokes its access token."""

    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class MailToken(Base):
    __tablename__ = "mail_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    purpose: Mapped[TokenPurpose]
    is_used: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime]


class QueuedMail(Base):
    """A mail that the worker has yet to deliver."""

    __tablename__ = "queued_mails"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    kind: Mapped[MailKind]
    language: Mapped[Language]
    # Null sends the mail to the address that the user has at that time.
    recipient: Mapped[str | None]
    # A worker that is sending the mail moves this forward, so that no other worker sends it.
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
    created_at: Mapped[CreationTime]
