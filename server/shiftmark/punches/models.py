from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, literal_column, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shiftmark.core.database import Entity
from shiftmark.members.models import Member
from shiftmark.punches.enums import PunchKind, PunchMethod, PunchReviewStatus, Verdict
from shiftmark.punches.reasons import Reason, ReasonCode
from shiftmark.sites.models import Site


class PunchMixin:
    """The columns and rules that `Punch` shares with `PunchRecord`."""

    organisation_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"), index=True)
    # Chosen by the device. None for an auto-close.
    local_id: Mapped[UUID | None]
    # Orders a member's punches, which can share one `at`.
    sequence_number: Mapped[int]
    kind: Mapped[PunchKind]
    break_paid: Mapped[bool | None]

    at: Mapped[datetime]
    device_at: Mapped[datetime]
    received_at: Mapped[datetime]

    # The site's zone is copied, so that moving the site changes no history.
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    site_lat: Mapped[float]
    site_lon: Mapped[float]
    site_radius_m: Mapped[int]

    method: Mapped[PunchMethod]
    distance_m: Mapped[int | None]
    is_distance_rounded: Mapped[bool] = mapped_column(default=False)
    accuracy_m: Mapped[int | None]
    # None with method `wifi` means a match by network address.
    wifi_name: Mapped[str | None]
    mocked: Mapped[bool] = mapped_column(default=False)
    # Stored only while the member shares their location.
    lat: Mapped[float | None]
    lon: Mapped[float | None]

    verdict: Mapped[Verdict]
    reasons: Mapped[list[Reason]] = mapped_column(JSONB)
    review_status: Mapped[PunchReviewStatus] = mapped_column(default=PunchReviewStatus.NONE)
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    review_comment: Mapped[str | None]
    reviewed_at: Mapped[datetime | None]

    @property
    def reason_codes(self) -> list[ReasonCode]:
        return [reason["code"] for reason in self.reasons]

    @property
    def sync_delay_min(self) -> int:
        if self.method == PunchMethod.SYSTEM:
            return 0
        return max(0, (self.received_at - self.at) // timedelta(minutes=1))

    @property
    def is_awaiting_review(self) -> bool:
        return self.verdict == Verdict.FLAGGED and self.review_status == PunchReviewStatus.NONE


class Punch(PunchMixin, Entity):
    """Immutable apart from its review, off-site cover and the erasure of its coordinates."""

    __tablename__ = "punches"
    __table_args__ = (
        UniqueConstraint("member_id", "local_id"),
        UniqueConstraint("member_id", "sequence_number"),
        CheckConstraint("(kind = 'break_start') = (break_paid IS NOT NULL)", name="break_paid"),
        Index(
            "ix_punches_awaiting_review",
            "organisation_id",
            "received_at",
            "id",
            postgresql_where=text("verdict = 'flagged' AND review_status = 'none'"),
        ),
        Index(None, "reviewer_id", postgresql_where=text("reviewer_id IS NOT NULL")),
    )

    site: Mapped[Site] = relationship(lazy="raise_on_sql")
    reviewer: Mapped[Member | None] = relationship(
        foreign_keys="Punch.reviewer_id", lazy="raise_on_sql"
    )


# Literals, because the generic plan of a prepared statement cannot match a partial index.
IS_AWAITING_REVIEW = (Punch.verdict == literal_column("'flagged'")) & (
    Punch.review_status == literal_column("'none'")
)
