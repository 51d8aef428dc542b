"""Rewrites openapi.json from the routes: `python -m dev.openapi`."""

import json

from dev.databases import SERVER_DIRECTORY
from dev.settings import DevSettings
from shiftmark.app_factory import create_app
from shiftmark.services_factory import create_services

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi() -> str:
    settings = DevSettings.load()
    document = create_app(settings, create_services(settings)).openapi()
    return json.dumps(document, indent=2, ensure_ascii=False) + "\n"


def write_openapi() -> None:
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")


if __name__ == "__main__":
    write_openapi()
