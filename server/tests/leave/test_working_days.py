from datetime import date

from shiftmark.leave.working_days import list_working_dates
from tests.case_tables import parametrize_cases


@parametrize_cases("working-days.json")
def test_working_day_count(case):
    working_dates = list_working_dates(
        date.fromisoformat(case["startDate"]),
        date.fromisoformat(case["endDate"]),
        working_days=case["workingDays"],
        holidays=[date.fromisoformat(holiday) for holiday in case["holidays"]],
    )

    assert len(working_dates) == case["expected"]
