"""All routers. A request is matched against them in order, so the busiest come first."""

from sahul.applications.router import router as applications_router
from sahul.attendance.router import router as attendance_router
from sahul.auth.router import router as auth_router
from sahul.bookings.router import router as bookings_router
from sahul.chat.router import router as chat_router
from sahul.core.router import router as core_router
from sahul.dashboard.router import router as dashboard_router
from sahul.directory.router import router as directory_router
from sahul.geo.router import router as geo_router
from sahul.home.router import router as home_router
from sahul.jobs.router import router as jobs_router
from sahul.notifications.router import router as notifications_router
from sahul.payments.router import router as payments_router
from sahul.purchases.router import router as purchases_router
from sahul.ratings.router import router as ratings_router
from sahul.reports.router import router as reports_router
from sahul.rewards.router import router as rewards_router
from sahul.sites.router import router as sites_router
from sahul.support.router import router as support_router
from sahul.users.router import router as users_router

ROUTERS = [
    jobs_router,
    home_router,
    users_router,
    bookings_router,
    notifications_router,
    chat_router,
    attendance_router,
    dashboard_router,
    applications_router,
    payments_router,
    sites_router,
    directory_router,
    ratings_router,
    rewards_router,
    purchases_router,
    reports_router,
    support_router,
    auth_router,
    geo_router,
    core_router,
]
