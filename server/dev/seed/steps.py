from sqlalchemy import select

from dev.seed.addresses import seed_addresses
from dev.seed.company import seed_company
from dev.seed.live_positions import seed_live_positions
from dev.seed.notifications import seed_read_notifications
from dev.seed.requests import seed_requests
from dev.seed.shifts import seed_shifts
from shiftmark.auth.models import User
from shiftmark.core.database import create_session
from shiftmark.core.services import Services


async def seed_empty_database(services: Services) -> None:
    """Seed in one transaction. After-commit callbacks are dropped: nobody is connected yet."""
    async with create_session(services.engine) as session, session.begin():
        if await session.scalar(select(User.id).limit(1)) is None:
            company = await seed_company(session)
            await seed_addresses(session)
            await seed_shifts(session, company)
            await seed_requests(session, company, services)
            await seed_live_positions(session, company)
            await seed_read_notifications(session)
            print(f"Seeded {company.organisation.name}.")
    await services.engine.dispose()
