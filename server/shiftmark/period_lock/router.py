from fastapi import APIRouter

router = APIRouter(tags=["period-lock"])
