"""The notifications about one payment."""

from uuid import UUID

from sahul.notifications.models import Category
from sahul.notifications.service import Alert
from sahul.payments.models import Payment, PaymentStatus


def _build_alert(payment: Payment, kind: str, actor_id: UUID) -> Alert:
    screen = "receipts" if payment.status == PaymentStatus.PAID else "payments"
    parameters = {
        "amount": payment.amount,
        "method": payment.method,
        "receipt_no": payment.receipt_no,
    }
    return Alert(Category.PAYMENTS, kind, f"/{screen}/{payment.id}", actor_id, parameters)


def build_worker_alert(payment: Payment, kind: str) -> tuple[UUID, Alert]:
    return payment.worker_id, _build_alert(payment, kind, payment.seeker_id)


def build_seeker_alert(payment: Payment, kind: str) -> tuple[UUID, Alert]:
    return payment.seeker_id, _build_alert(payment, kind, payment.worker_id)
