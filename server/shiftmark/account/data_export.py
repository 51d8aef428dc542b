"""Download my data: a ZIP archive with data.json and the user's files."""

import asyncio
from contextlib import suppress
from pathlib import Path
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, Table, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.models import User
from shiftmark.core.database import Base
from shiftmark.core.services import Services
from shiftmark.corrections.models import Correction
from shiftmark.files.service import list_member_files, read_file_content
from shiftmark.members.models import Member
from shiftmark.members.queries import build_own_members_filter
from shiftmark.organisations.models import Organisation
from shiftmark.period_lock.models import PeriodLockChange
from shiftmark.punches.models import Punch
from shiftmark.requests.models import Request
from shiftmark.shifts.models import Shift
from shiftmark.sites.models import Site, SiteAssignment

SECRET_COLUMN_NAMES = {"token_hash", "challenge"}
# Text that a manager writes on rows that belong to others, as (author column, text column).
AUTHORED_TEXT_COLUMNS: dict[str, tuple[SQLColumnExpression[Any], SQLColumnExpression[Any]]] = {
    "request_comments_written": (Request.reviewer_id, Request.review_comment),
    "punch_comments_written": (Punch.reviewer_id, Punch.review_comment),
    "correction_reasons_written": (Correction.author_id, Correction.reason),
    "unlock_reasons_written": (PeriodLockChange.author_id, PeriodLockChange.reason),
}


async def write_data_archive(
    session: AsyncSession, services: Services, *, user: User, path: Path
) -> None:
    data = {
        name: [dict(row) for row in (await session.execute(statement)).mappings()]
        for name, statement in _build_statements(user).items()
    }
    with ZipFile(path, "w") as archive:
        document = to_json(data, indent=2, bytes_mode="base64")
        await asyncio.to_thread(archive.writestr, "data.json", document, ZIP_DEFLATED)
        for member in data["members"]:
            for file in await list_member_files(session, member_id=member["id"]):
                # A restored database can name a file that the store no longer has.
                with suppress(FileNotFoundError):
                    content = await read_file_content(services.file_store, file)
                    await asyncio.to_thread(archive.writestr, f"files/{file.key}", content)


def _build_statements(user: User) -> dict[str, Select[*tuple[Any, ...]]]:
    statements: dict[str, Select[*tuple[Any, ...]]] = {}
    for table in Base.metadata.sorted_tables:
        if (owner_filter := _build_owner_filter(table, user)) is not None:
            columns = [column for column in table.c if column.name not in SECRET_COLUMN_NAMES]
            statements[table.name] = select(*columns).where(owner_filter)

    member_ids = select(Member.id).where(build_own_members_filter(user))
    for name, (author_id, text) in AUTHORED_TEXT_COLUMNS.items():
        statements[name] = select(text).where(author_id.in_(member_ids), text != "")

    # The names behind the ids in the rows above.
    statements["organisations"] = (
        select(Organisation.id, Organisation.name, Organisation.time_zone)
        .join(Member)
        .where(build_own_members_filter(user))
    )
    site_ids = (
        select(Shift.site_id)
        .where(Shift.member_id.in_(member_ids))
        .union(select(SiteAssignment.site_id).where(SiteAssignment.member_id.in_(member_ids)))
    )
    statements["sites"] = select(Site.id, Site.name).where(Site.id.in_(site_ids))
    return statements


def _build_owner_filter(table: Table, user: User) -> ColumnElement[bool] | None:
    """Match the rows of `table` that belong to `user`, or return None if none can.

    A row belongs to the owner of its `member_id`, or of a row that it is deleted with. Reading
    this from the foreign keys means that a new table is exported without a change here.
    """
    if table is User.__table__:
        return User.id == user.id
    if table is Member.__table__:
        return build_own_members_filter(user)
    filters = [
        key.parent.in_(select(key.column).where(parent_filter))
        for key in table.foreign_keys
        if key.parent.name == "member_id" or key.ondelete == "CASCADE"
        if (parent_filter := _build_owner_filter(key.column.table, user)) is not None
    ]
    return or_(*filters) if filters else None
