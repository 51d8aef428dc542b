"""Builders that commit rows directly. Keyword arguments override columns."""

import secrets
from datetime import UTC, datetime

from shiftmark.auth.models import AuthSession, User
from shiftmark.auth.tokens import hash_token
from shiftmark.core.translation import Language
from shiftmark.members.models import Member, MemberStatus
from shiftmark.organisations.models import Organisation
from shiftmark.sites.models import Site, SiteAssignment

# A token last seen at this time stays valid wherever a test moves the clock.
FAR_FUTURE = datetime(2100, 1, 1, tzinfo=UTC)


async def save_row(session, row):
    session.add(row)
    await session.commit()
    return row


async def update_row(session, row, **columns):
    for name, value in columns.items():
        setattr(row, name, value)
    await session.commit()


def generate_email():
    return f"{secrets.token_hex(6)}@example.com"


async def create_organisation(session, **columns):
    defaults = {
        "name": "Brightway Services",
        "time_zone": "Europe/Madrid",
        "week_start": 1,
        "country": "ES",
        "currency": "EUR",
    }
    return await save_row(session, Organisation(**defaults | columns))


async def create_user(session, **columns):
    return await save_row(session, User(**{"email": generate_email()} | columns))


async def create_member(session, organisation, *, language=Language.ENGLISH, **columns):
    defaults = {"name": "Sam Rivera", "email": generate_email(), "status": MemberStatus.ACTIVE}
    member = Member(organisation=organisation, **defaults | columns)
    if member.status != MemberStatus.INVITED:
        member.user = User(email=member.email, language=language)
    return await save_row(session, member)


async def create_token(session, user_id, **columns):
    token = secrets.token_urlsafe()
    defaults = {"user_id": user_id, "token_hash": hash_token(token), "last_seen_at": FAR_FUTURE}
    await save_row(session, AuthSession(**defaults | columns))
    return token


async def create_site(session, organisation, *, members=(), **columns):
    defaults = {
        "name": f"Site {secrets.token_hex(3)}",
        "address": "Calle del Río 12, Madrid",
        "lat": 40.4168,
        "lon": -3.7038,
        "radius_m": 100,
    }
    site = await save_row(session, Site(organisation_id=organisation.id, **defaults | columns))
    session.add_all(SiteAssignment(site_id=site.id, member_id=member.id) for member in members)
    await session.commit()
    return site
