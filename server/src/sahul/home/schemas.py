from sahul.attendance.schemas import ScheduleResponse
from sahul.core.schemas import Page, Schema
from sahul.notifications.schemas import UnreadCounts
from sahul.payments.schemas import PaymentResponse
from sahul.ratings.schemas import PendingRatingPage
from sahul.users.schemas import UserResponse


class HomeResponse(Schema):
    """Each field equals the response of its own endpoint, which the app uses to refresh it."""

    user: UserResponse
    unread_counts: UnreadCounts
    schedule: ScheduleResponse
    pending_ratings: PendingRatingPage
    pending_payments: Page[PaymentResponse]
