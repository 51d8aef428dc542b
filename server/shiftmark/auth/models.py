from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shiftmark.core.database import Base, Entity, get_current_time
from shiftmark.core.translation import Language


class User(Entity):
    """A sign-in identity. Its role in an organisation is a Member."""

    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    # Set while an account deletion is pending.
    purge_at: Mapped[datetime | None] = mapped_column(index=True)


class AuthSession(Entity):
    """A signed-in device."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    device_name: Mapped[str | None]
    last_seen_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)

    user: Mapped[User] = relationship(lazy="raise_on_sql")


class SignInCode(Base):
    """An address's latest code. Both are stored as keyed hashes."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    # None once the code has been used.
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
