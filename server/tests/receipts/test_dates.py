from datetime import date

import pytest

from tests.receipts.printed_text import read_lines

TOTAL_LINE = "Total | 9.00"


@pytest.mark.parametrize(
    "printed",
    [
        "18/03/2027",
        "18.03.27",
        "18. 3. 2027",
        "3/18/27",
        "2027-03-18",
        "2027-03-18T11:23:00",
        "2027年3月18日",
        "18 Mar 2027",
        "18-MAR-27",
        "March 18th, 2027",
        "Mar18'27 04:41PM",
        "18. März 2027",
        "18 de marzo de 2027",
        "18 mars 2027",
        "18 marca 2027",
        "Date:18/03/2027Time:11:23",
        "18-03-202711:23",
        "18.03.2711:23",
        "18.03.27-11:23",
        "#000418/03/2027",
        "18/03/2027771916",
        "Date: 1803/2027",
        "Date: 18-03/27",
        "Mar1827 12:07PM",
        "20270318 11:23",
        "18/O3/2O27",
        "2027 03 18 20:55:58",
        "Mar_18, 2027",
        "20270318 142810",
        "145 772 18 03 27 16:46",
        "Mar 18 12:47:59 2027",
        "18 Mar:27 20:30",
        "18 de marzc 2027",
    ],
)
def test_date_format_is_parsed(printed):
    assert read_lines(printed, TOTAL_LINE).date == date(2027, 3, 18)


@pytest.mark.parametrize(
    ("home_country", "expected"),
    [("ES", date(2027, 4, 3)), ("US", date(2027, 3, 4)), ("CA", date(2027, 3, 4))],
)
def test_home_country_orders_an_ambiguous_date(home_country, expected):
    assert read_lines("03/04/2027", TOTAL_LINE, home_country=home_country).date == expected


def test_date_ordered_by_the_home_country_alone_is_unsure():
    assert "date" in read_lines("03/04/2027", TOTAL_LINE).unsure_fields


def test_address_abroad_orders_the_date():
    assert read_lines("Austin, TX 78701", "03/04/2027", TOTAL_LINE).date == date(2027, 3, 4)


def test_foreign_currency_orders_the_date():
    assert read_lines("03/04/2027", "Total | 9,00 €", home_country="US").date == date(2027, 4, 3)


def test_unambiguous_repeat_orders_the_date():
    assert read_lines("03/04/2027", TOTAL_LINE, "2027-03-04").date == date(2027, 3, 4)


def test_order_that_lies_in_the_future_is_ruled_out():
    assert read_lines("03/11/2027", TOTAL_LINE).date == date(2027, 3, 11)


def test_return_deadline_is_not_the_date():
    assert read_lines("Return before 17/04/2027", TOTAL_LINE, "18/03/2027").date == date(
        2027, 3, 18
    )


def test_date_beside_a_time_is_preferred():
    assert read_lines("Since 14.02.2011", TOTAL_LINE, "18.03.2027 11:23").date == date(2027, 3, 18)


@pytest.mark.parametrize(
    "printed", ["Tel 01.12.11.20.15", "31/02/2027", "Ref 2027031", "1.12.2.30"]
)
def test_other_number_is_not_a_date(printed):
    assert read_lines(printed, TOTAL_LINE).date is None


@pytest.mark.parametrize(("printed", "month"), [("Ju1", 7), ("0ct", 10), ("N0V", 11)])
def test_month_name_with_a_misread_letter_is_parsed(printed, month):
    assert read_lines(f"18 {printed} 2026", TOTAL_LINE).date == date(2026, month, 18)


def test_month_and_year_are_not_a_date():
    assert read_lines("Mar 2027", TOTAL_LINE).date is None


@pytest.mark.parametrize("printed", ["27-03-18", "18-03-27"])
def test_most_recent_reading_wins_where_the_year_may_come_first(printed):
    assert read_lines(printed, TOTAL_LINE, home_country="SE").date == date(2027, 3, 18)


def test_short_year_comes_last_in_other_countries():
    assert read_lines("27-03-18", TOTAL_LINE, home_country="ES").date == date(2018, 3, 27)


def test_date_with_a_full_year_is_preferred():
    assert read_lines("Unit 12-1-15", "18/03/2027", TOTAL_LINE).date == date(2027, 3, 18)


def test_hotel_bill_is_dated_by_the_departure():
    fields = read_lines(
        "Departure 18/03/27", "17/03/27 | Room | 9.00", "17/03/27 | Wifi | 0.00", TOTAL_LINE
    )

    assert fields.date == date(2027, 3, 18)
