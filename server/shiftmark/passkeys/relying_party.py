"""The WebAuthn relying party that the settings describe, and its link to the phone apps."""

from typing import Any

from shiftmark.core.settings import Settings
from shiftmark.passkeys.errors import PasskeysNotConfiguredError


def get_relying_party_id(settings: Settings) -> str:
    if settings.passkey_domain is None:
        raise PasskeysNotConfiguredError
    return settings.passkey_domain


def build_apple_association(settings: Settings) -> dict[str, Any]:
    if settings.ios_app_id is None:
        raise PasskeysNotConfiguredError
    return {"webcredentials": {"apps": [settings.ios_app_id]}}


def build_android_asset_links(settings: Settings) -> list[dict[str, Any]]:
    if settings.android_package_name is None:
        raise PasskeysNotConfiguredError
    return [
        {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": settings.android_package_name,
                "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
            },
        }
    ]
