from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.models import User
from shiftmark.events.schemas import Topic
from shiftmark.events.service import publish_event
from shiftmark.members.models import Member, MemberStatus, Role
from shiftmark.members.rules import check_user_has_no_membership
from shiftmark.organisations.models import Organisation
from shiftmark.organisations.schemas import OrganisationCreate, OrganisationUpdate
from shiftmark.reference.service import find_country, find_currency, resolve_time_zone


async def create_organisation(
    session: AsyncSession, *, user: User, body: OrganisationCreate
) -> Member:
    """Create an organisation, and return `user` as its admin."""
    await check_user_has_no_membership(session, user=user)
    admin = Member(
        organisation=_build_organisation(body),
        user=user,
        name=body.member_name,
        email=user.email,
        role=Role.ADMIN,
        status=MemberStatus.ACTIVE,
    )
    session.add(admin)
    await session.flush()
    return admin


def update_organisation(
    session: AsyncSession, *, organisation: Organisation, body: OrganisationUpdate
) -> None:
    body.apply_to(organisation)
    publish_event(session, topic=Topic.ORGANISATION, organisation_id=organisation.id)


def _build_organisation(body: OrganisationCreate) -> Organisation:
    """Default the country to that of the time zone, and the currency to that of the country."""
    organisation = Organisation(**body.model_dump(exclude={"member_name"}))
    # Other phones can reject an alias that the admin's phone reports.
    organisation.time_zone = resolve_time_zone(body.time_zone)
    organisation.country = body.country or find_country(organisation.time_zone)
    if organisation.country and not body.currency:
        organisation.currency = find_currency(organisation.country)
    return organisation
