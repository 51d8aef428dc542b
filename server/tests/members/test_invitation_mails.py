from dataclasses import replace
from datetime import timedelta
from unittest.mock import AsyncMock

from shiftmark.core.jobs import run_job
from shiftmark.core.smtp import MailUnavailableError, RecipientRefusedError
from shiftmark.members import invitation_mails
from shiftmark.members.invitation_mails import send_next_invitation_mail
from tests.members.builders import invite_member
from tests.support.responses import get_refusal


async def run_mail_jobs(services):
    """Run the periodic job and every job that follows. Return all recipients so far."""
    await run_job(services, send_next_invitation_mail)
    while services.job_queue.jobs:
        services.job_queue.jobs.pop()
        await run_job(services, send_next_invitation_mail)
    return [mail.recipient for mail in services.mail_sender.mails]


async def run_mail_jobs_with_error(services, error):
    await run_mail_jobs(replace(services, mail_sender=AsyncMock(send=AsyncMock(side_effect=error))))


async def test_invitation_enqueues_its_mail(manager_client, services):
    await invite_member(manager_client)

    assert [job.name for job in services.job_queue.jobs] == ["send_next_invitation_mail"]


async def test_each_invitation_is_mailed_once(manager_client, services):
    await invite_member(manager_client, "ana@example.com")
    await invite_member(manager_client, "ben@example.com")

    assert await run_mail_jobs(services) == ["ana@example.com", "ben@example.com"]


async def test_organisation_name_is_escaped_in_html(admin_client, services):
    await admin_client.patch("/organisation", json={"name": "<b>Acme</b> {0}"})
    await invite_member(admin_client)

    await run_mail_jobs(services)

    assert "Join &lt;b&gt;Acme&lt;/b&gt; {0} on Shiftmark" in services.mail_sender.mails[0].html


async def test_mail_tells_a_member_of_another_organisation_how_to_join(manager_client, services):
    await invite_member(manager_client)

    await run_mail_jobs(services)

    assert "Ask its manager to remove you first" in services.mail_sender.mails[0].html


async def test_mail_is_in_the_language_of_the_inviter(manager_client, services):
    manager_client.headers["Accept-Language"] = "ar"
    await invite_member(manager_client)

    await run_mail_jobs(services)

    assert services.mail_sender.mails[0].subject.startswith("انضم إلى")


async def test_revoked_invitation_is_not_mailed(manager_client, services):
    invitation = await invite_member(manager_client)
    await manager_client.delete(f"/members/{invitation['id']}")

    assert await run_mail_jobs(services) == []


async def test_mail_is_retried_after_an_smtp_outage(manager_client, services, frozen_clock):
    await invite_member(manager_client, "ana@example.com")
    await run_mail_jobs_with_error(services, MailUnavailableError)

    frozen_clock.shift(timedelta(minutes=1))

    assert await run_mail_jobs(services) == ["ana@example.com"]


async def test_mail_to_a_refused_address_is_not_retried(manager_client, services, frozen_clock):
    await invite_member(manager_client)
    await run_mail_jobs_with_error(services, RecipientRefusedError)

    frozen_clock.shift(timedelta(minutes=1))

    assert await run_mail_jobs(services) == []


async def test_mail_over_the_daily_limit_waits_a_day(
    manager_client, services, frozen_clock, monkeypatch
):
    monkeypatch.setattr(invitation_mails, "DAILY_MAIL_LIMIT", 1)
    await invite_member(manager_client, "ana@example.com")
    await invite_member(manager_client, "ben@example.com")

    first_day_count = len(await run_mail_jobs(services))
    frozen_clock.shift(timedelta(days=1))

    assert (first_day_count, len(await run_mail_jobs(services))) == (1, 2)


async def test_resend_mails_the_invitation_again(manager_client, services):
    invitation = await invite_member(manager_client, "ana@example.com")
    await run_mail_jobs(services)

    await manager_client.post(f"/invitations/{invitation['id']}/resend")

    assert await run_mail_jobs(services) == ["ana@example.com"] * 2


async def test_invitation_is_resent_at_most_five_times_a_day(manager_client):
    path = f"/invitations/{(await invite_member(manager_client))['id']}/resend"

    assert [(await manager_client.post(path)).status_code for _ in range(6)] == [204] * 5 + [429]


async def test_accepted_invitation_cannot_be_resent(manager_client, worker):
    response = await manager_client.post(f"/invitations/{worker.id}/resend")

    assert get_refusal(response) == (409, "not_invited")
