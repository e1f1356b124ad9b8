"""Drives one booking at a time through the API and compares it with a model of the ledger."""

import asyncio
from datetime import timedelta
from uuid import UUID

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from sahul.payments.confirmation import correct_payment_status
from sahul.payments.models import Payment, PaymentStatus
from tests.payments.helpers import get_json, get_wages, post_payment, send_outcome

RATE = 75_500
DAY_COUNT = 4
WAGE_BY_MARK = {"present": RATE, "half": RATE // 2, "absent": 0}
STATUS_BY_OUTCOME = {"fail": "failed", "succeed": "paid", "refund": "refunded"}
STATUS_BY_ANSWER = {"confirm": "paid", "deny": "failed", "cancel": "failed"}
PROVIDER_TRANSITIONS = {
    "pending": {"failed", "paid", "refunded"},
    "failed": {"paid", "refunded"},
    "paid": {"refunded"},
    "refunded": set(),
}
INDEXES = st.integers(0, 5)


class LedgerMachine(RuleBasedStateMachine):
    """Runs in a thread, and hands its requests to the test's event loop."""

    def __init__(self, loop, factory, client, seeker):
        super().__init__()
        self.loop, self.factory, self.client, self.seeker = loop, factory, client, seeker
        self.marks = {0: "present", 1: "half"}
        self.payments = []
        self.worker = self.run_async(factory.create_worker())
        start_date = factory.today - timedelta(days=DAY_COUNT - 1)
        job = self.run_async(
            factory.create_job(
                seeker, start_date=start_date, end_date=factory.today, rate_per_day=RATE
            )
        )
        self.booking = self.run_async(factory.create_booking(job, self.worker, self.marks.values()))

    def run_async(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def sum_earned(self):
        return sum(WAGE_BY_MARK[mark] for mark in self.marks.values())

    def sum_payments(self, *statuses):
        return sum(payment["amount"] for payment in self.payments if payment["status"] in statuses)

    def list_payments(self, *methods):
        return [payment for payment in self.payments if payment["method"] in methods]

    def choose_payment(self, index, *methods):
        payments = self.list_payments(*methods)
        return payments[index % len(payments)]

    @rule(day_index=st.integers(0, DAY_COUNT - 1), mark=st.sampled_from(list(WAGE_BY_MARK)))
    def mark_day(self, day_index, mark):
        self.factory.runtime.adapters.clock.advance_time(seconds=1)
        entry = {
            "bookingId": str(self.booking.id),
            "date": str(self.booking.start_date + timedelta(days=day_index)),
            "mark": mark,
            "markedAt": self.factory.now.isoformat(),
        }
        self.run_async(self.seeker.client.put("/attendance", json={"marks": [entry]}))
        self.marks[day_index] = mark

    @rule(
        method=st.sampled_from(["app", "cash", "upi"]),
        amount=st.sampled_from([None, 1, 37_750, 100_000, RATE * DAY_COUNT]),
    )
    def create_payment(self, method, amount):
        committed_amount = self.sum_payments("paid", "pending")
        expected_amount = amount or self.sum_earned() - committed_amount
        open_checkouts = [item for item in self.list_payments("app") if item["status"] == "pending"]

        response = self.run_async(
            post_payment(self.seeker, self.booking, method=method, amount=amount, allowAdvance=True)
        )

        if method == "app" and open_checkouts:
            assert [response.json()["id"]] == [item["id"] for item in open_checkouts]
        elif 0 < expected_amount <= RATE * DAY_COUNT - committed_amount:
            assert response.json()["amount"] == expected_amount
            self.payments.append(response.json())
        else:
            assert response.status_code == 409

    @precondition(lambda self: self.list_payments("app"))
    @rule(
        index=INDEXES,
        outcomes=st.lists(st.sampled_from(list(STATUS_BY_OUTCOME)), min_size=1, max_size=3),
    )
    def deliver_webhooks(self, index, outcomes):
        payment = self.choose_payment(index, "app")
        for outcome in outcomes:
            self.run_async(send_outcome(self.client, payment, outcome))
            if STATUS_BY_OUTCOME[outcome] in PROVIDER_TRANSITIONS[payment["status"]]:
                payment["status"] = STATUS_BY_OUTCOME[outcome]

    @precondition(lambda self: self.list_payments("cash", "upi"))
    @rule(index=INDEXES, answer=st.sampled_from(list(STATUS_BY_ANSWER)))
    def answer_record(self, index, answer):
        payment = self.choose_payment(index, "cash", "upi")
        actor = self.seeker if answer == "cancel" else self.worker
        self.run_async(actor.client.post(f"/payments/{payment['id']}/{answer}"))
        if payment["status"] == "pending":
            payment["status"] = STATUS_BY_ANSWER[answer]

    @precondition(lambda self: self.list_payments("cash", "upi"))
    @rule(index=INDEXES, status=st.sampled_from([PaymentStatus.PAID, PaymentStatus.FAILED]))
    def correct_record(self, index, status):
        payment = self.choose_payment(index, "cash", "upi")

        async def apply_correction():
            async with self.factory.runtime.open_context() as context:
                await correct_payment_status(context, UUID(payment["id"]), status)

        self.run_async(apply_correction())
        payment["status"] = status

    @invariant()
    def check_balance(self):
        wages = self.run_async(get_wages(self.worker, self.booking))
        balance = self.sum_earned() - self.sum_payments("paid")
        assert wages["earnedAmount"] - wages["paidAmount"] == balance
        assert (wages["amountDue"], wages["advanceAmount"]) == (max(balance, 0), max(-balance, 0))
        assert wages["pendingAmount"] == self.sum_payments("pending")

        ledger = self.run_async(get_json(self.seeker, f"/bookings/{self.booking.id}/ledger"))
        assert ledger["items"][0]["balance"] == balance


async def test_the_ledger_balances_and_receipt_numbers_have_no_gaps_or_repeats(
    factory, client, seeker, fetch_all
):
    loop = asyncio.get_running_loop()

    await asyncio.to_thread(
        run_state_machine_as_test,
        lambda: LedgerMachine(loop, factory, client, seeker),
        settings=settings(settings.get_profile("seeded"), max_examples=12, stateful_step_count=20),
    )

    payments = await fetch_all(Payment)
    numbers = sorted(payment.receipt_no for payment in payments if payment.receipt_no)
    assert all(payment.receipt_no for payment in payments if payment.status == "paid")
    assert numbers == [f"RCPT-20270301-{number + 1:05}" for number in range(len(numbers))]
    assert {payment.status for payment in payments} >= {"pending", "paid", "failed", "refunded"}
