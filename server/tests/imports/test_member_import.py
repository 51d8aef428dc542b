from shiftmark.core.jobs import run_job
from shiftmark.members.invitation_mails import send_next_invitation_mail
from tests.imports.builders import get_counts, import_lines, post_import
from tests.support.builders import create_site
from tests.support.responses import get_refusal

HEADER = "email,name,employee_number,sites"
ANA_EMAIL = "ana@example.com"


async def import_members(client, *lines, **params):
    return await import_lines(client, "members", HEADER, *lines, **params)


async def find_member(client, email):
    members = (await client.get("/members", params={"query": email})).json()["items"]
    return (await client.get(f"/members/{members[0]['id']}")).json() if members else None


async def test_new_row_becomes_an_invited_worker(manager_client):
    await import_members(manager_client, "Ana@Example.com,Ana Ruiz")

    expected = {"email": ANA_EMAIL, "name": "Ana Ruiz", "role": "worker", "status": "invited"}
    assert (await find_member(manager_client, ANA_EMAIL)).items() >= expected.items()


async def test_employee_number_keeps_its_leading_zeros(manager_client):
    await import_members(manager_client, f"{ANA_EMAIL},,007")

    assert (await find_member(manager_client, ANA_EMAIL))["employeeNumber"] == "007"


async def test_invitation_is_sent_by_a_job(manager_client, services):
    await import_members(manager_client, ANA_EMAIL)
    assert services.mail_sender.mails == []

    await run_job(services, send_next_invitation_mail)

    assert [mail.recipient for mail in services.mail_sender.mails] == [ANA_EMAIL]


async def test_sites_are_added_to_existing_assignments(
    session, organisation, manager_client, worker, site
):
    for name in ("Clinic", "Harbour"):
        await create_site(session, organisation, name=name)

    await import_members(manager_client, f"{worker.email},,,clinic | HARBOUR")

    member = await find_member(manager_client, worker.email)
    assert [item["name"] for item in member["sites"]] == ["Clinic", "Harbour", site.name]


async def test_empty_cell_keeps_the_stored_value(manager_client, worker):
    await import_members(manager_client, f"{worker.email},,0042")

    member = await find_member(manager_client, worker.email)
    assert (member["name"], member["employeeNumber"]) == (worker.name, "0042")


async def test_removed_member_is_invited_again(manager_client, worker):
    await manager_client.delete(f"/members/{worker.id}")

    await import_members(manager_client, worker.email)

    member = await find_member(manager_client, worker.email)
    assert (member["id"], member["status"]) == (str(worker.id), "invited")


async def test_second_import_changes_nothing(manager_client, site):
    line = f"{ANA_EMAIL},Ana Ruiz,007,{site.name}"
    await import_members(manager_client, line)

    assert get_counts(await import_members(manager_client, line)) == (0, 0)


async def test_dry_run_counts_the_changes(manager_client, worker):
    result = await import_members(manager_client, ANA_EMAIL, f"{worker.email},Maya L", dryRun=True)

    assert get_counts(result) == (1, 1)


async def test_dry_run_stores_nothing(manager_client):
    await import_members(manager_client, ANA_EMAIL, dryRun=True)

    assert await find_member(manager_client, ANA_EMAIL) is None


async def test_one_invalid_row_stops_the_whole_import(manager_client):
    result = await import_members(manager_client, ANA_EMAIL, "not an address")

    assert get_counts(result) == (0, 0)
    assert await find_member(manager_client, ANA_EMAIL) is None


async def test_each_invalid_row_is_reported(session, organisation, manager_client):
    await create_site(session, organisation, name="Old Yard", archived=True)

    result = await import_members(
        manager_client,
        "ana.example.com",
        ",Bo Berg",
        "cy@example.com,,,Moon Base",
        "CY@example.com",
        "di@example.com,,,Old Yard",
    )

    assert result["errors"] == [
        {"row": 2, "message": "email: Enter a valid e-mail address."},
        {"row": 3, "message": "email: This is required."},
        {"row": 4, "message": "There is no site called “Moon Base”."},
        {"row": 5, "message": "Row 4 has the same email."},
        {"row": 6, "message": "The site “Old Yard” is archived."},
    ]


async def test_two_spellings_of_one_domain_are_a_repeated_address(manager_client):
    result = await import_members(manager_client, "ana@bücher.example", "ana@xn--bcher-kva.example")

    assert result["errors"] == [{"row": 3, "message": "Row 2 has the same email."}]


async def test_site_of_another_organisation_is_unknown(other_admin_client, site):
    result = await import_members(other_admin_client, f"{ANA_EMAIL},,,{site.name}")

    assert result["errors"] == [{"row": 2, "message": f"There is no site called “{site.name}”."}]


async def test_statement_count_does_not_grow_within_a_batch(
    manager_client, site, record_statements
):
    lines = [f"worker{index}@example.com,,,{site.name}" for index in range(100)]
    with record_statements() as statements_for_two_rows:
        await import_members(manager_client, *lines[:2])

    with record_statements() as statements:
        await import_members(manager_client, *lines[2:])

    assert len(statements) == len(statements_for_two_rows)


async def test_every_batch_is_stored(manager_client, monkeypatch):
    monkeypatch.setattr("shiftmark.imports.members.BATCH_SIZE", 2)
    emails = [f"worker{index}@example.com" for index in range(5)]

    await import_members(manager_client, *emails)

    members = (await manager_client.get("/members", params={"status": "invited"})).json()["items"]
    assert [member["email"] for member in members] == emails


async def test_file_over_10000_rows_is_refused(manager_client):
    response = await post_import(
        manager_client, "members", b"email\n" + b"a@example.com\n" * 10_001
    )

    assert get_refusal(response) == (413, "too_many_rows")


async def test_file_over_5_mb_is_refused(manager_client):
    response = await post_import(manager_client, "members", b"\n" * (5 * 1024 * 1024 + 1))

    assert response.status_code == 413


async def test_worker_cannot_import(worker_client):
    assert (await post_import(worker_client, "members", HEADER.encode())).status_code == 403
