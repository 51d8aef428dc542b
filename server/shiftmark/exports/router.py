from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from shiftmark.auth.dependencies import CurrentManager
from shiftmark.core.dependencies import ServicesDep, SessionDep
from shiftmark.core.schemas import BoundedDate
from shiftmark.exports import service
from shiftmark.exports.report import ExportScope
from shiftmark.exports.schemas import ReportName

router = APIRouter(tags=["exports"])


@router.get(
    "/exports/{report}",
    response_class=StreamingResponse,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_report(
    session: SessionDep,
    services: ServicesDep,
    manager: CurrentManager,
    report: ReportName,
    start_date: Annotated[BoundedDate, Query(alias="from")],
    end_date: Annotated[BoundedDate, Query(alias="to")],
) -> StreamingResponse:
    """Stream a report as CSV. Both dates are included, in the organisation's time zone."""
    scope = ExportScope(manager.organisation, start_date, end_date)
    file_name = f"shiftmark-{report}-{start_date}-to-{end_date}.csv"
    return StreamingResponse(
        await service.start_export(session, services, report_name=report, scope=scope),
        media_type="text/csv",
        headers={
            "Content-Disposition": f'attachment; filename="{file_name}"',
        },
    )
