from uuid import UUID

from fastapi import APIRouter

from shiftmark.auth.dependencies import CurrentMember
from shiftmark.core.dependencies import SessionDep
from shiftmark.core.pagination import Page, PageParamsDep
from shiftmark.expenses import service
from shiftmark.expenses.models import Expense
from shiftmark.expenses.schemas import ExpenseCreate, ExpenseRead, ExpenseTotalsRead, ExpenseUpdate
from shiftmark.requests.service import get_request, list_own_requests

router = APIRouter(prefix="/expenses", tags=["requests"])


@router.get("")
async def list_expenses(
    session: SessionDep, member: CurrentMember, page_params: PageParamsDep
) -> Page[ExpenseRead]:
    page = await list_own_requests(session, Expense, member=member, page_params=page_params)
    return Page[ExpenseRead].model_validate(page)


@router.post("", status_code=201)
async def create_expense(
    session: SessionDep, member: CurrentMember, body: ExpenseCreate
) -> ExpenseRead:
    expense = await service.create_expense(session, member=member, body=body)
    return ExpenseRead.model_validate(expense)


@router.get("/totals")
async def get_expense_totals(session: SessionDep, member: CurrentMember) -> ExpenseTotalsRead:
    """Sum the caller's expenses, one total per currency."""
    return await service.compute_expense_totals(session, member=member)


@router.get("/{id}")
async def get_expense(session: SessionDep, member: CurrentMember, id: UUID) -> ExpenseRead:
    expense = await get_request(session, Expense, viewer=member, request_id=id)
    return ExpenseRead.model_validate(expense)


@router.patch("/{id}")
async def update_expense(
    session: SessionDep, member: CurrentMember, id: UUID, body: ExpenseUpdate
) -> ExpenseRead:
    expense = await service.update_expense(session, member=member, request_id=id, body=body)
    return ExpenseRead.model_validate(expense)
