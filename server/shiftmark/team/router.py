from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shiftmark.auth.dependencies import CurrentManager
from shiftmark.core.dependencies import SessionDep
from shiftmark.core.pagination import Page, PageParamsDep
from shiftmark.core.schemas import SearchText
from shiftmark.team import service
from shiftmark.team.schemas import Presence, TeamCounts, TeamMemberRead

router = APIRouter(tags=["team"])

SiteFilter = Annotated[UUID | None, Query(alias="siteId")]


@router.get("/team")
async def list_team_members(
    session: SessionDep,
    manager: CurrentManager,
    page_params: PageParamsDep,
    query: SearchText | None = None,
    site_id: SiteFilter = None,
    presence: Presence | None = None,
) -> Page[TeamMemberRead]:
    """List active and invited members by name, with what each is doing now."""
    return await service.list_team_members(
        session,
        organisation=manager.organisation,
        query=query,
        site_id=site_id,
        presence=presence,
        page_params=page_params,
    )


@router.get("/team/counts")
async def count_team_members(
    session: SessionDep, manager: CurrentManager, site_id: SiteFilter = None
) -> TeamCounts:
    """`sharing` counts the live positions of the whole organisation, whatever `siteId` is."""
    return await service.count_team_members(
        session, organisation=manager.organisation, site_id=site_id
    )
