import math

from benchmarks.merchant_weights import build_example, fit_weights
from benchmarks.receipts import Label
from tests.receipts.printed_text import build_boxes

LABEL = Label(
    file="receipt.jpg",
    merchant="Blue Heron",
    other_names=["Inversiones Norte S.L."],
    date=None,
    total=9,
    currency="EUR",
)


def get_credits(*lines):
    """Return the credit of each candidate, and last that of the answer "no name"."""
    return [credit for _, credit in build_example(build_boxes(*lines), LABEL)]


def test_weight_is_the_log_odds_that_its_evidence_is_right():
    right = [({"trade": 1}, 1), ({}, 0)]
    wrong = [({"trade": 1}, 0), ({}, 1)]

    assert fit_weights([right] * 150 + [wrong] * 50) == {"trade": round(math.log(3), 1)}


def test_evidence_that_every_answer_has_gets_no_weight():
    example = [({"trade": 1, "short": 1}, 1), ({"short": 1}, 0)]

    assert fit_weights([example])["short"] == 0


def test_single_example_gives_a_small_weight():
    assert fit_weights([[({"trade": 1}, 1), ({}, 0)]]) == {"trade": 0.4}


def test_other_name_gets_half_the_credit_of_the_trading_name():
    assert get_credits("Blue Heron", "Calle Mayor 3", "Inversiones Norte S.L.") == [1, 0.5, 0]


def test_no_name_gets_the_credit_when_every_candidate_is_wrong():
    assert get_credits("Fresh every morning") == [0, 1]
