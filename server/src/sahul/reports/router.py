import asyncio
from collections.abc import Callable
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response

from sahul.auth.dependencies import CurrentSeeker
from sahul.core.dependencies import PathId, RequestContext
from sahul.core.translation import Language, get_request_language
from sahul.core.types import Date
from sahul.reports.queries import SiteReport, load_site_report
from sahul.reports.registers import render_muster_roll, render_wage_register

router = APIRouter(tags=["reports"])


class WorkbookResponse(Response):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


async def load_requested_report(
    context: RequestContext,
    seeker: CurrentSeeker,
    site_id: PathId,
    start_date: Annotated[Date, Query(alias="startDate")],
    end_date: Annotated[Date, Query(alias="endDate")],
) -> SiteReport:
    report = await load_site_report(context, seeker.id, site_id, start_date, end_date)
    # Returns the connection to the pool for the time that rendering takes.
    await context.commit()
    return report


RequestedReport = Annotated[SiteReport, Depends(load_requested_report)]


async def _create_download(
    name: str, render: Callable[[SiteReport, Language], bytes], report: SiteReport
) -> WorkbookResponse:
    content = await asyncio.to_thread(render, report, get_request_language())
    disposition = f'attachment; filename="{name}-{report.start_date}-{report.end_date}.xlsx"'
    return WorkbookResponse(content, headers={"Content-Disposition": disposition})


@router.get("/sites/{id}/muster-roll.xlsx", response_class=WorkbookResponse)
async def download_muster_roll(report: RequestedReport) -> WorkbookResponse:
    return await _create_download("muster-roll", render_muster_roll, report)


@router.get("/sites/{id}/wage-register.xlsx", response_class=WorkbookResponse)
async def download_wage_register(report: RequestedReport) -> WorkbookResponse:
    return await _create_download("wage-register", render_wage_register, report)
