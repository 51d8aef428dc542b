from datetime import datetime
from types import SimpleNamespace

from shiftmark.shifts.totals import compute_shift_totals
from tests.case_tables import parametrize_cases


def parse_punch(punch):
    at = datetime.fromisoformat(punch["at"])
    return SimpleNamespace(kind=punch["kind"], at=at, break_paid=punch["breakPaid"])


@parametrize_cases("shift-totals.json")
def test_shift_totals_match_the_shared_table(case):
    totals = compute_shift_totals([parse_punch(punch) for punch in case["punches"]])

    assert case["expected"] == {
        "state": totals.state,
        "paidBreakMin": totals.paid_break_min,
        "unpaidBreakMin": totals.unpaid_break_min,
        "netMin": totals.net_min,
    }
