import pytest

from tests.requests.builders import create_expense, create_file_key, post_expense
from tests.support.responses import get_invalid_fields


@pytest.mark.parametrize(
    ("total", "expected"),
    [
        ("0.01", "0.01"),
        ("10000", "10000.00"),
        ("42,5", "42.50"),
        ("٤٢٫٥٠", "42.50"),
        (19.99, "19.99"),
    ],
)
async def test_total_comes_back_as_a_decimal_string(worker_client, total, expected):
    assert (await create_expense(worker_client, total=total))["total"] == expected


@pytest.mark.parametrize("total", ["0", "-5", "10000.01", "NaN", "1e3", "", None, "0" * 40 + "1"])
async def test_total_must_be_above_0_and_at_most_10000(worker_client, total):
    assert get_invalid_fields(await post_expense(worker_client, total=total)) == ["total"]


async def test_third_decimal_is_refused_instead_of_rounded(worker_client):
    response = await post_expense(worker_client, total="1,234", currency="EUR")

    assert response.json()["fields"] == {"total": "Use at most 2 decimal places."}


async def test_currency_with_three_decimals_keeps_them(worker_client):
    assert (await create_expense(worker_client, total="1.255", currency="KWD"))["total"] == "1.255"


async def test_edit_of_the_currency_checks_the_stored_total(worker_client):
    expense = await create_expense(worker_client, total="1.255", currency="KWD")

    response = await worker_client.patch(f"/expenses/{expense['id']}", json={"currency": "EUR"})

    assert get_invalid_fields(response) == ["total"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("currency", "EURO"),
        ("currency", "ZZZ"),
        ("category", "gifts"),
        ("merchant", ""),
        ("ocrConfidence", 1.1),
        ("receiptKey", None),
    ],
)
async def test_invalid_value_is_refused_under_its_field(worker_client, field, value):
    assert get_invalid_fields(await post_expense(worker_client, **{field: value})) == [field]


async def test_colleagues_file_cannot_be_the_receipt(worker_client, colleague_client):
    response = await post_expense(worker_client, receiptKey=await create_file_key(colleague_client))

    assert get_invalid_fields(response) == ["receiptKey"]


async def test_edit_can_replace_the_receipt(worker_client):
    expense = await create_expense(worker_client)
    key = await create_file_key(worker_client)

    response = await worker_client.patch(f"/expenses/{expense['id']}", json={"receiptKey": key})

    assert response.json()["receipt"]["key"] == key
