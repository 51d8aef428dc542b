from shiftmark.expenses.amounts import parse_amount
from tests.case_tables import parametrize_cases


@parametrize_cases("amounts.json")
def test_amount_parsing(case):
    amount = parse_amount(case["text"])

    assert (None if amount is None else str(amount)) == case["expected"]
