from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.dependencies import CurrentManager
from shiftmark.core.dependencies import ClientIpDep, SessionDep
from shiftmark.core.pagination import PageParamsDep
from shiftmark.core.schemas import SearchText
from shiftmark.sites import service
from shiftmark.sites.assignments import list_assigned_member_ids
from shiftmark.sites.models import Site
from shiftmark.sites.networks import normalise_network_ip
from shiftmark.sites.schemas import (
    NetworkIpRead,
    SiteCreate,
    SiteFields,
    SitePage,
    SiteRead,
    SiteUpdate,
)

router = APIRouter(tags=["sites"])

SiteIdPath = Annotated[UUID, Path(alias="id")]
MemberIdPath = Annotated[UUID, Path(alias="memberId")]


@router.get("/sites")
async def list_sites(
    session: SessionDep,
    manager: CurrentManager,
    page_params: PageParamsDep,
    query: SearchText = "",
    archived: bool = False,
    member_id: Annotated[UUID | None, Query(alias="memberId")] = None,
) -> SitePage:
    return await service.list_sites(
        session,
        organisation_id=manager.organisation_id,
        query=query,
        archived=archived,
        member_id=member_id,
        page_params=page_params,
    )


@router.post("/sites", status_code=201)
async def create_site(session: SessionDep, manager: CurrentManager, body: SiteCreate) -> SiteRead:
    site = await service.create_site(session, organisation_id=manager.organisation_id, values=body)
    return await _build_site_read(session, site)


@router.get("/sites/{id}")
async def get_site(session: SessionDep, manager: CurrentManager, site_id: SiteIdPath) -> SiteRead:
    site = await service.get_site(session, organisation_id=manager.organisation_id, site_id=site_id)
    return await _build_site_read(session, site)


@router.patch("/sites/{id}")
async def update_site(
    session: SessionDep, manager: CurrentManager, site_id: SiteIdPath, body: SiteUpdate
) -> SiteRead:
    site = await service.update_site(
        session, organisation_id=manager.organisation_id, site_id=site_id, changes=body
    )
    return await _build_site_read(session, site)


@router.put("/sites/{id}/members/{memberId}", status_code=204)
async def assign_member(
    session: SessionDep, manager: CurrentManager, site_id: SiteIdPath, member_id: MemberIdPath
) -> None:
    await service.set_assignment(
        session,
        organisation_id=manager.organisation_id,
        site_id=site_id,
        member_id=member_id,
        is_assigned=True,
    )


@router.delete("/sites/{id}/members/{memberId}", status_code=204)
async def unassign_member(
    session: SessionDep, manager: CurrentManager, site_id: SiteIdPath, member_id: MemberIdPath
) -> None:
    await service.set_assignment(
        session,
        organisation_id=manager.organisation_id,
        site_id=site_id,
        member_id=member_id,
        is_assigned=False,
    )


@router.get("/network-ip")
async def get_network_ip(_manager: CurrentManager, client_ip: ClientIpDep) -> NetworkIpRead:
    """Return the caller's address as `networkIps` lists it, or null if it is not public."""
    return NetworkIpRead(network_ip=normalise_network_ip(client_ip) if client_ip else None)


async def _build_site_read(session: AsyncSession, site: Site) -> SiteRead:
    member_ids = await list_assigned_member_ids(session, site=site)
    return SiteRead(**dict(SiteFields.model_validate(site)), member_ids=member_ids)
