from datetime import date

from shiftmark.leave.working_days import count_working_days
from tests.case_tables import parametrize_cases


@parametrize_cases("working-days.json")
def test_working_day_count(case):
    day_count = count_working_days(
        date.fromisoformat(case["startDate"]),
        date.fromisoformat(case["endDate"]),
        working_days=case["workingDays"],
        holidays=[date.fromisoformat(holiday) for holiday in case["holidays"]],
    )

    assert day_count == case["expected"]
