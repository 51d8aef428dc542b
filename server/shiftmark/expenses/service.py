from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.expenses.amounts import get_decimal_count
from shiftmark.expenses.errors import TooManyDecimalsError
from shiftmark.expenses.models import Expense
from shiftmark.expenses.schemas import (
    CurrencyTotal,
    ExpenseCreate,
    ExpenseTotalsRead,
    ExpenseUpdate,
)
from shiftmark.files.errors import ReceiptUnavailableError
from shiftmark.files.service import lock_own_file
from shiftmark.members.models import Member
from shiftmark.requests.models import IS_PENDING, ApprovalStatus
from shiftmark.requests.service import edit_request, find_repeated_request, submit_request


async def create_expense(session: AsyncSession, *, member: Member, body: ExpenseCreate) -> Expense:
    stored_expense = await find_repeated_request(
        session, Expense, member=member, local_id=body.local_id
    )
    if stored_expense is not None:
        return stored_expense
    expense = Expense(**body.model_dump())
    await _prepare_expense(session, expense, member=member)
    return await submit_request(session, expense, member=member)


async def update_expense(
    session: AsyncSession, *, member: Member, request_id: UUID, body: ExpenseUpdate
) -> Expense:
    async with edit_request(
        session, Expense, member=member, request_id=request_id, changes=body
    ) as expense:
        await _prepare_expense(session, expense, member=member)
    return expense


async def compute_expense_totals(session: AsyncSession, *, member: Member) -> ExpenseTotalsRead:
    zone_info = member.organisation.zone_info
    now = datetime.now(UTC).astimezone(zone_info)
    month_start_at = datetime(now.year, now.month, 1, tzinfo=zone_info)
    is_approved = Expense.status == ApprovalStatus.APPROVED
    return ExpenseTotalsRead(
        pending=await _sum_by_currency(session, member, IS_PENDING),
        approved_this_month=await _sum_by_currency(
            session, member, is_approved & (Expense.decided_at >= month_start_at)
        ),
    )


async def _sum_by_currency(
    session: AsyncSession, member: Member, condition: ColumnElement[bool]
) -> list[CurrencyTotal]:
    rows = await session.execute(
        select(Expense.currency, func.sum(Expense.total))
        .where(Expense.member_id == member.id, condition)
        .group_by(Expense.currency)
        .order_by(Expense.currency)
    )
    return [CurrencyTotal(currency=currency, total=total) for currency, total in rows]


async def _prepare_expense(session: AsyncSession, expense: Expense, *, member: Member) -> None:
    """Validate a new or edited `expense` and pad its `total` to the currency's decimals."""
    decimal_count = get_decimal_count(expense.currency)
    rounded_total = round(expense.total, decimal_count)
    if rounded_total != expense.total:
        raise TooManyDecimalsError(decimal_places=decimal_count)
    expense.total = rounded_total
    await lock_own_file(
        session, member_id=member.id, key=expense.receipt_key, error_class=ReceiptUnavailableError
    )
