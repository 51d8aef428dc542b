from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.core.database import Base, get_current_time


class StoredFile(Base):
    __tablename__ = "files"
    __table_args__ = (Index(None, "member_id", "created_at"),)

    key: Mapped[str] = mapped_column(primary_key=True)
    organisation_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    name: Mapped[str]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # When to check that a request uses the file. None once that request can no longer be edited.
    cleanup_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def storage_path(self) -> str:
        return f"{self.member_id}/{self.key}"

    @property
    def is_image(self) -> bool:
        return self.content_type.startswith("image/")
