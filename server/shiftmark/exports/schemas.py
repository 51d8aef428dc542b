from enum import StrEnum


class ReportName(StrEnum):
    SHIFTS = "shifts"
    DAYS = "days"
    TOTALS = "totals"
    LEAVE = "leave"
    EXPENSES = "expenses"
