"""Sample data: five months of a Pune marketplace, up to today."""

from fastapi import FastAPI

from dev.logins import AGENT
from dev.seed import accounts, work
from dev.seed.api import SeedApi
from dev.seed.jobs import FINISHED_JOBS, OPEN_JOBS, RUNNING_JOBS
from dev.seed.people import NEW_WORKERS, SEEKERS, SITES, WORKERS, SampleSite
from dev.seed.today import record_today
from sahul.users.service import create_agent, find_user_by_phone


async def seed_history(api: SeedApi, site_ids: dict[SampleSite, str]) -> None:
    for job in FINISHED_JOBS:
        await api.set_clock(job.start_day - 1, hour=11)
        bookings = await work.post_and_hire(api, job, site_ids[job.site])
        await api.set_clock(job.end_day + 1, hour=11)
        await work.mark_past_days(api, job, bookings)
        if job.payment_method:
            await work.pay_wages(api, job, bookings)
        if job.stars:
            await work.exchange_ratings(api, job, bookings)


async def seed_running_jobs(api: SeedApi, site_ids: dict[SampleSite, str]) -> work.Bookings:
    await api.set_clock(min(job.start_day for job in RUNNING_JOBS), hour=7)
    crews = {job: await work.post_and_hire(api, job, site_ids[job.site]) for job in RUNNING_JOBS}
    await api.set_clock(-1, hour=19)
    for job, bookings in crews.items():
        await work.mark_past_days(api, job, bookings)
        if job.team_name:
            await work.create_team(api, job, site_ids[job.site], bookings)
    return {worker: booking for crew in crews.values() for worker, booking in crew.items()}


async def seed_once(app: FastAPI) -> None:
    async with app.state.runtime.open_context() as context:
        if await find_user_by_phone(context, AGENT.phone):
            return
        await create_agent(context, AGENT.phone, AGENT.name)

    print("Creating the sample marketplace…", flush=True)
    api = SeedApi(app)
    await api.set_clock(FINISHED_JOBS[0].start_day - 7, hour=10)
    for seeker in SEEKERS:
        await accounts.create_seeker(api, seeker)
    for worker in WORKERS:
        await accounts.create_worker(api, worker)
    site_ids = {site: await accounts.create_site(api, site) for site in SITES}

    await seed_history(api, site_ids)
    bookings = await seed_running_jobs(api, site_ids)
    for person in (*SEEKERS, *WORKERS):
        await api.send_request(person.phone, "POST", "/notifications/read-all")

    await api.reset_clock()
    for worker in NEW_WORKERS:
        await accounts.create_worker(api, worker)
    for job in OPEN_JOBS:
        await work.post_and_hire(api, job, site_ids[job.site])
    await record_today(api, site_ids, bookings)
