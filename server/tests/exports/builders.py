import csv
from io import StringIO

FIRST_QUARTER = ("2027-01-01", "2027-03-31")


async def request_export(client, report, date_range=FIRST_QUARTER):
    start_date, end_date = date_range
    return await client.get(f"/exports/{report}", params={"from": start_date, "to": end_date})


async def export_rows(client, report, date_range=FIRST_QUARTER):
    response = (await request_export(client, report, date_range)).raise_for_status()
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"), newline="")))


async def export_column(client, report, column, date_range=FIRST_QUARTER):
    return [row[column] for row in await export_rows(client, report, date_range)]


async def export_member_row(client, report, member, date_range=FIRST_QUARTER):
    rows = await export_rows(client, report, date_range)
    [row] = [row for row in rows if row["email"] == member.email]
    return row
