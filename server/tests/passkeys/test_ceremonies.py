from datetime import timedelta

import pytest
from webauthn.helpers import bytes_to_base64url

from tests.passkeys.authenticator import PASSKEY_DOMAIN, USER_PRESENT, SoftwareAuthenticator
from tests.passkeys.builders import (
    post_credential,
    post_passkey,
    sign_challenge,
    sign_in_with_passkey,
)
from tests.support.app_fixtures import create_http_client
from tests.support.responses import get_refusal, read_json

INVALID_PASSKEY = (422, "invalid_passkey")


@pytest.fixture(autouse=True)
async def authenticator(settings, worker_client):
    """Holds the worker's registered passkey."""
    settings.passkey_domain = PASSKEY_DOMAIN
    authenticator = SoftwareAuthenticator()
    read_json(await post_passkey(worker_client, authenticator, name="Pixel 9"))
    return authenticator


async def test_registered_passkey_signs_in_its_user(app, anonymous_client, authenticator, worker):
    token = read_json(await sign_in_with_passkey(anonymous_client, authenticator))["token"]

    assert read_json(await create_http_client(app, token).get("/me"))["email"] == worker.email


async def test_list_shows_name_and_last_use(
    anonymous_client, worker_client, authenticator, frozen_clock
):
    await sign_in_with_passkey(anonymous_client, authenticator)

    [passkey] = read_json(await worker_client.get("/passkeys"))["items"]

    assert (passkey["name"], passkey["lastUsedAt"]) == ("Pixel 9", "2027-03-01T08:00:00Z")


async def test_challenge_works_once(anonymous_client, authenticator):
    credential = await sign_challenge(anonymous_client, authenticator)
    await post_credential(anonymous_client, credential)

    assert get_refusal(await post_credential(anonymous_client, credential)) == INVALID_PASSKEY


async def test_challenge_expires_after_five_minutes(anonymous_client, authenticator, frozen_clock):
    credential = await sign_challenge(anonymous_client, authenticator)
    frozen_clock.shift(timedelta(minutes=5))

    assert get_refusal(await post_credential(anonymous_client, credential)) == INVALID_PASSKEY


@pytest.mark.parametrize(
    ("attribute", "value"),
    [("origin", "https://other.example"), ("flags", USER_PRESENT), ("credential_id", b"unknown")],
)
async def test_wrong_origin_verification_or_id_is_refused(
    anonymous_client, authenticator, attribute, value
):
    setattr(authenticator, attribute, value)

    response = await sign_in_with_passkey(anonymous_client, authenticator)

    assert get_refusal(response) == INVALID_PASSKEY


async def test_signature_of_another_key_is_refused(anonymous_client, authenticator):
    other_authenticator = SoftwareAuthenticator()
    other_authenticator.credential_id = authenticator.credential_id

    response = await sign_in_with_passkey(anonymous_client, other_authenticator)

    assert get_refusal(response) == INVALID_PASSKEY


async def test_android_origin_is_derived_from_the_fingerprint(
    anonymous_client, authenticator, settings
):
    settings.android_certificate_fingerprints = [":".join(["FF"] * 32)]
    authenticator.origin = f"android:apk-key-hash:{'_' * 42}8"

    assert (await sign_in_with_passkey(anonymous_client, authenticator)).status_code == 200


async def test_removed_passkey_cannot_sign_in(anonymous_client, worker_client, authenticator):
    [passkey] = read_json(await worker_client.get("/passkeys"))["items"]
    await worker_client.delete(f"/passkeys/{passkey['id']}")

    response = await sign_in_with_passkey(anonymous_client, authenticator)

    assert get_refusal(response) == INVALID_PASSKEY


async def test_account_deletion_removes_passkeys(anonymous_client, worker_client, authenticator):
    await worker_client.delete("/me")

    response = await sign_in_with_passkey(anonymous_client, authenticator)

    assert get_refusal(response) == INVALID_PASSKEY


async def test_registration_excludes_existing_passkeys(worker_client, authenticator):
    [excluded] = read_json(await worker_client.post("/passkeys/options"))["excludeCredentials"]

    assert excluded["id"] == bytes_to_base64url(authenticator.credential_id)


async def test_credential_id_cannot_be_registered_twice(colleague_client, authenticator):
    assert get_refusal(await post_passkey(colleague_client, authenticator)) == INVALID_PASSKEY


async def test_registration_challenge_belongs_to_one_user(worker_client, colleague_client):
    options = read_json(await worker_client.post("/passkeys/options"))
    body = {"credential": SoftwareAuthenticator().create_credential(options)}

    assert get_refusal(await colleague_client.post("/passkeys", json=body)) == INVALID_PASSKEY


@pytest.mark.parametrize("field", ["clientDataJSON", "attestationObject"])
@pytest.mark.parametrize("content", [b"", b"7", b"\xa0", b"\xff"])
async def test_malformed_registration_is_refused(worker_client, field, content):
    options = read_json(await worker_client.post("/passkeys/options"))
    credential = SoftwareAuthenticator().create_credential(options)
    credential["response"][field] = bytes_to_base64url(content)

    response = await worker_client.post("/passkeys", json={"credential": credential})

    assert get_refusal(response) == INVALID_PASSKEY
