from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed import people
from shiftmark.auth.service import upsert_user
from shiftmark.members.invitations import accept_invitation, invite_members
from shiftmark.members.models import Member
from shiftmark.members.schemas import Invitee
from shiftmark.members.site_assignments import replace_member_sites
from shiftmark.organisations.models import Organisation
from shiftmark.organisations.schemas import OrganisationCreate
from shiftmark.organisations.service import create_organisation
from shiftmark.sites.models import Site
from shiftmark.sites.schemas import SiteCreate
from shiftmark.sites.service import create_site

SITES = [
    ("Riverside Depot", "Paseo de la Chopera 14, Madrid", 40.3925, -3.6975, 100, ["Depot-Staff"]),
    (
        "North Clinic",
        "Calle de Sinesio Delgado 10, Madrid",
        40.4763,
        -3.6931,
        150,
        ["Clinic-Staff"],
    ),
    ("Airport Cargo Hub", "Avenida Central 22, Madrid", 40.4589, -3.5794, 400, []),
    ("Retiro Care Home", "Calle de Ibiza 35, Madrid", 40.4183, -3.6742, 75, ["Retiro-Team"]),
    ("Getafe Warehouse", "Calle de la Fundición 8, Getafe", 40.2931, -3.7012, 250, []),
    ("Head Office", "Calle de Alcalá 96, Madrid", 40.4229, -3.6781, 50, ["Brightway-Office"]),
]


@dataclass(frozen=True)
class Company:
    organisation: Organisation
    admin: Member
    manager: Member
    worker: Member
    colleagues: list[Member]
    sites_by_name: dict[str, Site]
    # Each active member's assigned sites. The first is where they usually work.
    sites_by_member: dict[Member, list[Site]]


async def seed_company(session: AsyncSession) -> Company:
    admin = await create_organisation(
        session,
        user=await upsert_user(session, email=people.ADMIN.email),
        body=OrganisationCreate(
            name="Brightway Services",
            time_zone="Europe/Madrid",
            week_start=1,
            member_name=people.ADMIN.name,
            country="ES",
            currency="EUR",
        ),
    )
    manager, worker, *colleagues = [
        await _add_member(session, admin, person)
        for person in (people.MANAGER, people.WORKER, *people.COLLEAGUES)
    ]
    await invite_members(session, manager=admin, invitees=people.INVITED)

    sites = await _add_sites(session, admin)
    depot, clinic, *_, head_office = sites
    sites_by_member = {
        admin: [head_office],
        manager: [depot, head_office],
        worker: [depot, clinic],
        **{colleague: [sites[index % 5]] for index, colleague in enumerate(colleagues)},
    }
    for member, member_sites in sites_by_member.items():
        site_ids = [site.id for site in member_sites]
        await replace_member_sites(session, member=member, site_ids=site_ids)
    sites_by_name = {site.name: site for site in sites}
    return Company(
        admin.organisation, admin, manager, worker, colleagues, sites_by_name, sites_by_member
    )


async def _add_member(session: AsyncSession, admin: Member, person: Invitee) -> Member:
    [invitee] = await invite_members(session, manager=admin, invitees=[person])
    user = await upsert_user(session, email=person.email)
    return await accept_invitation(session, user=user, invitation_id=invitee.id, name=invitee.name)


async def _add_sites(session: AsyncSession, admin: Member) -> list[Site]:
    return [
        await create_site(
            session,
            organisation_id=admin.organisation_id,
            values=SiteCreate(
                name=name,
                address=address,
                lat=lat,
                lon=lon,
                radius_m=radius_m,
                wifi_names=wifi_names,
            ),
        )
        for name, address, lat, lon, radius_m, wifi_names in SITES
    ]
