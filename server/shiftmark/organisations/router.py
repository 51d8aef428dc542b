from fastapi import APIRouter

from shiftmark.auth.dependencies import CurrentAdmin, CurrentCaller
from shiftmark.core.dependencies import SessionDep
from shiftmark.organisations import service
from shiftmark.organisations.schemas import OrganisationCreate, OrganisationRead, OrganisationUpdate

router = APIRouter(tags=["organisations"])


@router.post("/organisations", status_code=201)
async def create_organisation(
    body: OrganisationCreate, session: SessionDep, caller: CurrentCaller
) -> OrganisationRead:
    admin = await service.create_organisation(session, user=caller.user, body=body)
    return OrganisationRead.model_validate(admin.organisation)


@router.patch("/organisation")
async def update_organisation(
    body: OrganisationUpdate, session: SessionDep, admin: CurrentAdmin
) -> OrganisationRead:
    service.update_organisation(session, organisation=admin.organisation, body=body)
    return OrganisationRead.model_validate(admin.organisation)
