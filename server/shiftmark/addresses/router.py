from typing import Annotated

from fastapi import APIRouter, Query

from shiftmark.addresses import service
from shiftmark.addresses.schemas import AddressSuggestion
from shiftmark.auth.dependencies import CurrentManager
from shiftmark.core.dependencies import SessionDep
from shiftmark.core.pagination import Page, PageParamsDep
from shiftmark.core.schemas import PlainText

# A pasted map link can be this long.
MAX_QUERY_LENGTH = 2000

router = APIRouter(tags=["addresses"])


@router.get("/addresses")
async def search_addresses(
    session: SessionDep,
    manager: CurrentManager,
    page_params: PageParamsDep,
    query: Annotated[PlainText, Query(max_length=MAX_QUERY_LENGTH)],
) -> Page[AddressSuggestion]:
    """Return one page of at most ten suggestions for an address, coordinates or a map link."""
    suggestions = await service.search_addresses(
        session, organisation=manager.organisation, query=query
    )
    return Page(items=suggestions[: page_params.limit], next_cursor=None)
