"""The import of members. Rows match existing members by e-mail address."""

import asyncio
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.field_messages import FieldError
from shiftmark.core.schemas import normalise_email
from shiftmark.core.translation import translate
from shiftmark.events.schemas import Topic
from shiftmark.events.service import publish_event
from shiftmark.imports.importer import Importer, ImportPlan, plan_rows, split_list_cell
from shiftmark.imports.schemas import RowChange
from shiftmark.imports.site_index import SiteIndex, load_site_index
from shiftmark.imports.table import TableLayout, TableRow
from shiftmark.members.invitations import invite_members
from shiftmark.members.models import Member, MemberStatus
from shiftmark.members.schemas import Invitee
from shiftmark.sites.assignments import Assignment, insert_assignments
from shiftmark.sites.models import Site, SiteAssignment

# Preparing a statement blocks the event loop for longer the more rows it has.
BATCH_SIZE = 500
LAYOUT = TableLayout(
    required_columns=("email",),
    optional_columns=("name", "employee_number", "sites"),
    aliases={
        "email address": "email",
        "full name": "name",
        "employee no": "employee_number",
        "site": "sites",
    },
)


@dataclass(frozen=True)
class Team:
    """The organisation before the import."""

    members_by_email: dict[str, Member]
    site_index: SiteIndex
    assignments: set[Assignment]


@dataclass(frozen=True)
class MemberEntry:
    existing_member: Member | None
    invitee: Invitee
    # An import adds assignments and removes none.
    site_ids: set[UUID]


async def _plan_import(
    session: AsyncSession, manager: Member, rows: list[TableRow]
) -> ImportPlan[MemberEntry]:
    team = await _load_team(session, manager.organisation_id)
    return await asyncio.to_thread(
        plan_rows, rows, partial(_plan_row, team), key_column="email", build_key=_build_email_key
    )


async def _load_team(session: AsyncSession, organisation_id: UUID) -> Team:
    members = await session.scalars(
        select(Member).where(
            Member.organisation_id == organisation_id, Member.status != MemberStatus.REMOVED
        )
    )
    assignments = await session.execute(
        select(SiteAssignment.site_id, SiteAssignment.member_id)
        .join(Site)
        .where(Site.organisation_id == organisation_id)
    )
    return Team(
        members_by_email={member.email: member for member in members},
        site_index=await load_site_index(session, organisation_id=organisation_id),
        assignments={Assignment(*row) for row in assignments},
    )


def _build_email_key(cell: str) -> str:
    """An internationalised domain has two spellings, which are stored as one."""
    try:
        return normalise_email(cell)
    except FieldError:
        return cell


def _plan_row(team: Team, row: TableRow) -> tuple[MemberEntry, RowChange] | None:
    invitee = Invitee.model_validate(row.cells)
    site_names = split_list_cell(row.cells.get("sites", ""))
    site_ids = {_get_site_id(team.site_index, name) for name in site_names}
    member = team.members_by_email.get(invitee.email)
    if (
        member
        and not _get_changed_values(member, invitee)
        and all(Assignment(site_id, member.id) in team.assignments for site_id in site_ids)
    ):
        return None
    name = invitee.name or (member.name if member else invitee.email)
    change = RowChange(row=row.number, is_new=member is None, name=name, detail=invitee.email)
    return MemberEntry(member, invitee, site_ids), change


def _get_site_id(site_index: SiteIndex, name: str) -> UUID:
    site = site_index.find_site(name)
    if site is None:
        raise FieldError(translate("There is no site called “{name}”.", name=name))
    if site.archived:
        raise FieldError(translate("The site “{name}” is archived.", name=name))
    return site.id


def _get_changed_values(member: Member, invitee: Invitee) -> dict[str, str]:
    values = invitee.model_dump(include={"name", "employee_number"}, exclude_none=True)
    return {column: value for column, value in values.items() if getattr(member, column) != value}


async def _apply_entries(
    session: AsyncSession, manager: Member, entries: list[MemberEntry]
) -> None:
    for start_index in range(0, len(entries), BATCH_SIZE):
        await _apply_batch(session, manager, entries[start_index : start_index + BATCH_SIZE])
    for topic in (Topic.MEMBERS, Topic.SITES):
        publish_event(session, topic=topic, organisation_id=manager.organisation_id)


async def _apply_batch(session: AsyncSession, manager: Member, entries: list[MemberEntry]) -> None:
    invitees = [entry.invitee for entry in entries if entry.existing_member is None]
    invited_members = await invite_members(session, manager=manager, invitees=invitees)
    invited_members_by_email = {member.email: member for member in invited_members}
    assignments: list[Assignment] = []
    for entry in entries:
        member = entry.existing_member or invited_members_by_email[entry.invitee.email]
        for column, value in _get_changed_values(member, entry.invitee).items():
            setattr(member, column, value)
        assignments += (Assignment(site_id, member.id) for site_id in entry.site_ids)
    await insert_assignments(session, assignments)
    await session.flush()


MEMBER_IMPORTER = Importer(layout=LAYOUT, plan_import=_plan_import, apply_entries=_apply_entries)
