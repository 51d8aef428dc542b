"""What an importer consists of, and the row loop that importers share."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass, field
from typing import Generic, TypeVar

from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.field_messages import FieldError, render_field_message
from shiftmark.core.translation import translate
from shiftmark.imports.schemas import RowChange, RowError
from shiftmark.imports.table import TableLayout, TableRow, build_match_key
from shiftmark.members.models import Member

LIST_SEPARATOR = "|"

EntryT = TypeVar("EntryT")


@dataclass
class ImportPlan(Generic[EntryT]):
    """What an import would do. `entries` holds the data for each of `changes`."""

    entries: list[EntryT] = field(default_factory=list)
    changes: list[RowChange] = field(default_factory=list)
    errors: list[RowError] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class Importer(Generic[EntryT]):
    layout: TableLayout
    plan_import: Callable[[AsyncSession, Member, list[TableRow]], Awaitable[ImportPlan[EntryT]]]
    apply_entries: Callable[[AsyncSession, Member, list[EntryT]], Awaitable[None]]


def plan_rows(
    rows: Iterable[TableRow],
    plan_row: Callable[[TableRow], tuple[EntryT, RowChange] | None],
    *,
    key_column: str,
    build_key: Callable[[str], str] = build_match_key,
) -> ImportPlan[EntryT]:
    """Plan each row. `plan_row` returns None for an unchanged row and raises for an invalid one."""
    plan: ImportPlan[EntryT] = ImportPlan()
    row_numbers_by_key: dict[str, int] = {}
    for row in rows:
        try:
            _check_cell_count(row)
            if key_cell := row.cells.get(key_column):
                _register_key(build_key(key_cell), row, key_column, row_numbers_by_key)
            if planned_row := plan_row(row):
                entry, change = planned_row
                plan.entries.append(entry)
                plan.changes.append(change)
        except ValidationError as error:
            plan.errors.append(RowError(row=row.number, message=_describe_invalid_cells(error)))
        except FieldError as error:
            plan.errors.append(RowError(row=row.number, message=str(error)))
    return plan


def split_list_cell(cell: str) -> list[str]:
    return [item.strip() for item in cell.split(LIST_SEPARATOR) if item.strip()]


def _check_cell_count(row: TableRow) -> None:
    if row.has_extra_cells:
        raise FieldError(
            translate("There are more cells than columns. Put quotes around a value with a comma.")
        )


def _register_key(
    key: str, row: TableRow, key_column: str, row_numbers_by_key: dict[str, int]
) -> None:
    first_row_number = row_numbers_by_key.setdefault(key, row.number)
    if first_row_number != row.number:
        raise FieldError(
            translate("Row {row} has the same {column}.", row=first_row_number, column=key_column)
        )


def _describe_invalid_cells(error: ValidationError) -> str:
    return " ".join(
        f"{to_snake(str(details['loc'][0]))}: {render_field_message(details)}"
        for details in error.errors()
    )
