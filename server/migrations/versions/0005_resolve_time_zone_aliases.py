"""Replace each organisation's time zone alias with its listed zone, which has the same rules."""

from alembic import op
from sqlalchemy import text

from shiftmark.reference.service import resolve_time_zone

revision = "0005"
down_revision = "0004"

SELECT_TIME_ZONES = text("SELECT DISTINCT time_zone FROM organisations")
RENAME_TIME_ZONE = text("UPDATE organisations SET time_zone = :new_code WHERE time_zone = :code")


def upgrade() -> None:
    for code in op.get_bind().scalars(SELECT_TIME_ZONES).all():
        op.execute(RENAME_TIME_ZONE.bindparams(code=code, new_code=resolve_time_zone(code)))


def downgrade() -> None:
    """A listed zone is valid in the earlier schema too."""
