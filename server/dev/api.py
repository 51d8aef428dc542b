"""The development API: `python -m dev.api`."""

import asyncio
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.databases import (
    SERVER_DIRECTORY,
    create_database_if_missing,
    drop_database,
    migrate_database,
)
from dev.router import router
from dev.seed.steps import seed_empty_database
from dev.services import create_dev_services
from dev.settings import DevSettings
from shiftmark.app_factory import create_app


def create_dev_app() -> FastAPI:
    settings = DevSettings.load()
    app = create_app(settings, create_dev_services(settings))
    app.include_router(router)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=[settings.preview_origin],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "Content-Disposition"],
    )
    return app


def serve_api(
    reload: Annotated[bool, typer.Option(help="Restart when a source file changes.")] = False,
    reset: Annotated[bool, typer.Option(help="Drop the database first.")] = False,
) -> None:
    """Create, migrate and seed the database as needed, then serve on loopback."""
    settings = DevSettings.load()
    if reset:
        drop_database(settings.database_url)
    create_database_if_missing(settings.database_url)
    migrate_database(settings.database_url)
    asyncio.run(seed_empty_database(create_dev_services(settings)))
    source_directories = [str(SERVER_DIRECTORY / name) for name in ("shiftmark", "dev")]
    print(
        f"API: http://127.0.0.1:{settings.api_port}  Preview: {settings.preview_origin}", flush=True
    )
    uvicorn.run(
        "dev.api:create_dev_app",
        factory=True,
        host="127.0.0.1",
        port=settings.api_port,
        log_level="warning",
        reload=reload,
        reload_dirs=source_directories if reload else None,
    )


if __name__ == "__main__":
    typer.run(serve_api)
