"""Lists that Hermes, the app's JavaScript engine, cannot produce. Each comes in one page.

The routes are synchronous, so that loading Babel's locale data does not block the event loop.
"""

from fastapi import APIRouter, Depends

from shiftmark.auth.dependencies import require_caller
from shiftmark.core.pagination import Page
from shiftmark.core.translation import get_language
from shiftmark.reference import service
from shiftmark.reference.schemas import ReferenceItemRead, TimeZoneRead

router = APIRouter(tags=["reference"], dependencies=[Depends(require_caller)])


@router.get("/time-zones")
def list_time_zones() -> Page[TimeZoneRead]:
    return Page(items=service.list_time_zones(get_language()), next_cursor=None)


@router.get("/countries")
def list_countries() -> Page[ReferenceItemRead]:
    return Page(items=service.list_countries(get_language()), next_cursor=None)


@router.get("/currencies")
def list_currencies() -> Page[ReferenceItemRead]:
    return Page(items=service.list_currencies(get_language()), next_cursor=None)
