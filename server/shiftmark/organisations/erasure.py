from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.members.models import HAS_EMAIL, Member
from shiftmark.organisations.models import Organisation
from shiftmark.punches.models import Punch
from shiftmark.sites.models import Site


async def erase_orphaned_organisation(session: AsyncSession, *, organisation_id: UUID) -> None:
    """Erase an organisation's names and locations if no current or former member has an account.

    They can be the name and home address of its last member. The shifts keep their minutes.
    """
    # Without the lock, two concurrent purges would each see the other's account.
    organisation = await session.get_one(
        Organisation, organisation_id, with_for_update={"key_share": True}
    )
    in_organisation = Member.organisation_id == organisation_id
    if await session.scalar(select(exists().where(in_organisation, Member.user_id.is_not(None)))):
        return

    organisation.name = ""
    await session.execute(
        update(Site)
        .where(Site.organisation_id == organisation_id)
        .values(name="", address="", search_text="", lat=0, lon=0, wifi_names=[], network_ips=[])
    )
    await session.execute(
        update(Punch)
        .where(Punch.member_id.in_(select(Member.id).where(in_organisation)))
        .values(site_lat=0, site_lon=0, wifi_name=None)
    )
    # Only revoked invitations still have an address.
    await session.execute(
        update(Member)
        .where(in_organisation, HAS_EMAIL)
        .values(name="", email="", employee_number=None)
    )
