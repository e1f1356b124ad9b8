"""The jobs of the sample marketplace. Days are counted from today."""

from dataclasses import dataclass

from dev.seed import people as p
from dev.seed.people import SampleSite, SampleWorker

DESCRIPTIONS = {
    "helper": "Carrying bricks and mixing mortar. 8 am to 6 pm. Tea and drinking water on site.",
    "karigar": "Brickwork and plaster on the third floor. Start at 8 am. Tools are on site.",
    "foreman": "Run a crew of 15 for slab shuttering and casting. You should read drawings.",
    "supervisor": "Check quality and material, and report progress every evening.",
}


@dataclass(frozen=True)
class SampleJob:
    site: SampleSite
    role: str
    daily_rupees: int
    start_day: int
    day_count: int
    slots: int
    hired: tuple[SampleWorker, ...] = ()
    applicants: tuple[SampleWorker, ...] = ()
    # For a finished job: how the wages were paid, and the stars that each side gave.
    payment_method: str | None = None
    stars: int | None = None
    team_name: str | None = None

    @property
    def end_day(self) -> int:
        return self.start_day + self.day_count - 1


# fmt: off
FINISHED_JOBS = [
    SampleJob(p.SAI_RESIDENCY, "karigar", 850, -150, 12, 2, (p.RAMESH, p.VIJAY), (), "cash", 4),
    SampleJob(p.KOTHRUD, "karigar", 850, -120, 15, 2, (p.RAMESH, p.SURESH), (), "upi", 5),
    SampleJob(p.METRO_DEPOT, "karigar", 900, -90, 14, 2, (p.RAMESH, p.MURUGAN), (), "cash", 4),
    SampleJob(p.RIVERSIDE, "karigar", 900, -62, 20, 2, (p.RAMESH, p.ARIF), (), "app", 5),
    SampleJob(p.CAMP_OFFICES, "helper", 650, -40, 6, 2, (p.MEENA, p.RAJU), (), "cash", 5),
    SampleJob(p.AUNDH_SCHOOL, "karigar", 950, -30, 22, 1, (p.RAMESH,), (), "app", 5),
    SampleJob(p.BANER, "helper", 800, -9, 5, 2, (p.MEENA, p.BIKASH)),
]

RUNNING_JOBS = [
    SampleJob(p.RIVERSIDE, "karigar", 900, -2, 6, 3, (p.SURESH, p.RAMESH, p.IMRAN),
              team_name="Masonry"),
    SampleJob(p.RIVERSIDE, "helper", 650, -3, 12, 4, (p.LAKSHMI, p.MEENA, p.BABLU),
              team_name="Material"),
    SampleJob(p.KOTHRUD, "helper", 700, -4, 10, 2, (p.SUNITA, p.RAJU), team_name="Slab"),
    SampleJob(p.KOTHRUD, "karigar", 1000, -4, 30, 1, (p.GANESH,)),
]

OPEN_JOBS = [
    SampleJob(p.BANER, "karigar", 900, 7, 3, 2, (p.RAMESH,)),
    SampleJob(p.METRO_DEPOT, "karigar", 950, 14, 6, 4, (p.RAMESH,)),
    SampleJob(p.KOTHRUD, "karigar", 950, 21, 6, 8, (), (p.SURESH, p.VIJAY, p.ARIF, p.PAPPU)),
    SampleJob(p.RIVERSIDE, "foreman", 1200, 4, 60, 1, (), (p.DINESH,)),
    SampleJob(p.SAI_RESIDENCY, "karigar", 1000, 28, 12, 5, (), (p.RAMESH, p.MURUGAN)),
    SampleJob(p.SAI_RESIDENCY, "helper", 650, 1, 1, 6, (), (p.PAPPU,)),
    SampleJob(p.AUNDH_SCHOOL, "supervisor", 1500, 10, 90, 1, (), (p.KAVITA,)),
    SampleJob(p.CAMP_OFFICES, "helper", 550, 2, 6, 10),
    SampleJob(p.CAMP_OFFICES, "karigar", 850, 5, 1, 2),
    SampleJob(p.METRO_DEPOT, "helper", 700, 12, 45, 25),
]
# fmt: on
