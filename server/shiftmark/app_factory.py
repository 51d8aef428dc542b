from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from shiftmark.account.router import router as account_router
from shiftmark.addresses.router import router as addresses_router
from shiftmark.approvals.router import router as approvals_router
from shiftmark.auth.router import router as auth_router
from shiftmark.core.error_handlers import ERROR_RESPONSES, register_error_handlers
from shiftmark.core.middleware import (
    BodyLimitResponseMiddleware,
    LanguageMiddleware,
    NoStoreMiddleware,
    RequestLogMiddleware,
)
from shiftmark.core.services import Services
from shiftmark.core.settings import Settings
from shiftmark.corrections.router import router as corrections_router
from shiftmark.events.router import event_documentation
from shiftmark.events.router import router as events_router
from shiftmark.expenses.router import router as expenses_router
from shiftmark.exports.router import router as exports_router
from shiftmark.files.router import router as files_router
from shiftmark.health.router import router as health_router
from shiftmark.imports.router import router as imports_router
from shiftmark.leave.router import router as leave_router
from shiftmark.live_positions.router import router as live_positions_router
from shiftmark.members.router import router as members_router
from shiftmark.notifications.router import router as notifications_router
from shiftmark.offsite.router import router as offsite_router
from shiftmark.organisations.router import router as organisations_router
from shiftmark.passkeys.router import router as passkeys_router
from shiftmark.period_lock.router import router as period_lock_router
from shiftmark.punches.router import router as punches_router
from shiftmark.receipts.router import router as receipts_router
from shiftmark.reference.router import router as reference_router
from shiftmark.requests.router import router as requests_router
from shiftmark.shifts.router import router as shifts_router
from shiftmark.sites.router import router as sites_router
from shiftmark.team.router import router as team_router

# An upload route raises its own limit with `max_body_size`.
MAX_BODY_BYTES = 1024 * 1024
# Routers are matched in order, so the busiest come first.
ROUTERS = (
    punches_router,
    shifts_router,
    account_router,
    addresses_router,
    approvals_router,
    auth_router,
    corrections_router,
    events_router,
    expenses_router,
    exports_router,
    files_router,
    health_router,
    imports_router,
    leave_router,
    live_positions_router,
    members_router,
    notifications_router,
    offsite_router,
    organisations_router,
    passkeys_router,
    period_lock_router,
    receipts_router,
    reference_router,
    requests_router,
    sites_router,
    team_router,
)


def create_app(settings: Settings, services: Services) -> FastAPI:
    @asynccontextmanager
    async def close_engine_at_shutdown(_: FastAPI) -> AsyncIterator[None]:
        yield
        await services.engine.dispose()

    app = FastAPI(
        title="Shiftmark",
        version="1.0.0",
        responses=ERROR_RESPONSES,
        webhooks=event_documentation,
        generate_unique_id_function=lambda route: route.name,
        lifespan=close_engine_at_shutdown,
        # Both documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.services = services
    register_error_handlers(app)
    app.add_middleware(BodyLimitResponseMiddleware)
    app.add_middleware(LanguageMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router, max_body_size=MAX_BODY_BYTES)
    return app
