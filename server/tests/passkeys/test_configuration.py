import pytest

from tests.support.responses import get_refusal, read_json


@pytest.mark.parametrize(("domain", "is_offered"), [(None, False), ("shiftmark.example", True)])
async def test_passkeys_are_offered_only_with_a_domain(
    anonymous_client, settings, domain, is_offered
):
    settings.passkey_domain = domain

    assert read_json(await anonymous_client.get("/auth/methods")) == {"passkeys": is_offered}


async def test_ceremony_without_a_domain_is_refused(anonymous_client):
    response = await anonymous_client.post("/auth/passkey/options")

    assert get_refusal(response) == (404, "passkeys_not_configured")


async def test_apple_association_names_the_app(anonymous_client, settings):
    settings.ios_app_id = "TEAM123456.com.example.shiftmark"

    response = await anonymous_client.get("/.well-known/apple-app-site-association")

    assert response.json() == {"webcredentials": {"apps": [settings.ios_app_id]}}


async def test_android_asset_links_name_the_app_and_its_certificate(anonymous_client, settings):
    settings.android_package_name = "com.example.shiftmark"
    settings.android_certificate_fingerprints = [":".join(["AB"] * 32)]

    [link] = read_json(await anonymous_client.get("/.well-known/assetlinks.json"))

    assert link["target"] == {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
