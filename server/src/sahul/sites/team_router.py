from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from sahul.auth.dependencies import CurrentSeeker
from sahul.core.dependencies import PathId, RequestContext, RequestPage
from sahul.core.schemas import Page
from sahul.sites import team_queries, teams
from sahul.sites.schemas import (
    MembersRequest,
    TeamCandidate,
    TeamChangeRequest,
    TeamDetail,
    TeamRequest,
    TeamSummary,
)

router = APIRouter()


@router.post("/teams", status_code=201)
async def create_team(
    context: RequestContext, seeker: CurrentSeeker, body: TeamRequest
) -> TeamDetail:
    team = await teams.create_team(context, seeker.id, body)
    return await team_queries.get_team_detail(context, seeker.id, team.id)


@router.get("/teams")
async def list_teams(
    context: RequestContext,
    seeker: CurrentSeeker,
    page: RequestPage,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
) -> Page[TeamSummary]:
    return await team_queries.list_teams(context, seeker.id, site_id, page)


@router.get("/teams/{id}")
async def get_team(context: RequestContext, seeker: CurrentSeeker, team_id: PathId) -> TeamDetail:
    return await team_queries.get_team_detail(context, seeker.id, team_id)


@router.patch("/teams/{id}")
async def update_team(
    context: RequestContext, seeker: CurrentSeeker, team_id: PathId, body: TeamChangeRequest
) -> TeamDetail:
    await teams.update_team(context, seeker.id, team_id, body)
    return await team_queries.get_team_detail(context, seeker.id, team_id)


@router.delete("/teams/{id}", status_code=204)
async def delete_team(context: RequestContext, seeker: CurrentSeeker, team_id: PathId) -> None:
    await teams.delete_team(context, seeker.id, team_id)


@router.get("/teams/{id}/candidates")
async def list_team_candidates(
    context: RequestContext, seeker: CurrentSeeker, team_id: PathId, page: RequestPage
) -> Page[TeamCandidate]:
    return await team_queries.list_candidates(context, seeker.id, team_id, page)


@router.post("/teams/{id}/members")
async def add_team_members(
    context: RequestContext, seeker: CurrentSeeker, team_id: PathId, body: MembersRequest
) -> TeamDetail:
    await teams.add_members(context, seeker.id, team_id, body.booking_ids)
    return await team_queries.get_team_detail(context, seeker.id, team_id)


@router.delete("/teams/{id}/members/{bookingId}", status_code=204)
async def remove_team_member(
    context: RequestContext,
    seeker: CurrentSeeker,
    team_id: PathId,
    booking_id: Annotated[UUID, Path(alias="bookingId")],
) -> None:
    await teams.remove_member(context, seeker.id, team_id, booking_id)
