import pytest

from shiftmark.passkeys.models import Passkey
from tests.corrections.builders import build_times, create_correction
from tests.members.builders import invite_member
from tests.requests.builders import (
    approve_request,
    create_expense,
    create_file_key,
    create_leave_request,
    create_offsite_request,
)
from tests.support.builders import save_row
from tests.support.responses import read_json


@pytest.fixture
def settings(settings):
    passkey_settings = {
        "passkey_domain": "shiftmark.example",
        "ios_app_id": "TEAM123456.com.example.shiftmark",
        "android_package_name": "com.example.shiftmark",
    }
    return settings.model_copy(update=passkey_settings)


@pytest.fixture
def clients(
    anonymous_client,
    non_member_client,
    worker_client,
    colleague_client,
    manager_client,
    admin_client,
    other_admin_client,
):
    return {
        "anonymous": anonymous_client,
        "non_member": non_member_client,
        "worker": worker_client,
        "colleague": colleague_client,
        "manager": manager_client,
        "admin": admin_client,
        "other_admin": other_admin_client,
    }


@pytest.fixture
def create_object(session, worker, worker_client, manager_client, non_member, site, phone):
    """`await create_object(placeholder)` creates the object of a placeholder and returns its id."""

    async def fetch_first_id(path):
        return read_json(await worker_client.get(path))["items"][0]["id"]

    async def create(placeholder):
        match placeholder:
            case "member":
                return worker.id
            case "site":
                return site.id
            case "report":
                return "shifts"
            case "auth_session":
                return await fetch_first_id("/auth/sessions")
            case "passkey":
                passkey = Passkey(
                    user_id=worker.user_id, credential_id=b"1", public_key=b"1", sign_count=0
                )
                return (await save_row(session, passkey)).id
            case "invitation":
                return (await invite_member(manager_client, non_member.email))["id"]
            case "shift":
                return (await phone.record_shift("Mon 09:00", "Mon 17:00"))["id"]
            case "punch":
                return (await phone.record_punch("in", "Wed 09:00", mocked=True))["id"]
            case "correction":
                times = build_times("Tue 09:00", "Tue 17:00")
                return (await create_correction(worker_client, siteId=str(site.id), **times))["id"]
            case "offsite":
                return (await create_offsite_request(worker_client))["id"]
            case "leave":
                return (await create_leave_request(worker_client))["id"]
            case "expense":
                return (await create_expense(worker_client))["id"]
            case "file":
                return await create_file_key(worker_client)
            case "reading":
                body = {"receiptKey": await create("file")}
                return read_json(await worker_client.post("/receipt-readings", json=body))["id"]
            case "notification":
                await approve_request(manager_client, await create_offsite_request(worker_client))
                return await fetch_first_id("/notifications")
        raise ValueError(f"Unknown placeholder {placeholder!r}")

    return create
