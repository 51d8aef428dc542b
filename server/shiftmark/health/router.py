from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from shiftmark.core.dependencies import SessionDep
from shiftmark.core.schemas import Schema

router = APIRouter(tags=["health"])


class HealthRead(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: SessionDep) -> HealthRead:
    """Answers 200 while PostgreSQL answers."""
    await session.execute(select(1))
    return HealthRead(status="ok")
