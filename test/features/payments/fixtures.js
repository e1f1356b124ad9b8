export const buildPage = (...items) => ({ items, nextCursor: null });

/** Four and a half days at ₹800, as GET /bookings/{id}/wages gives them to the seeker. */
export function buildWages(overrides) {
  return {
    bookingId: "b1",
    workerName: "Meena Devi",
    seekerName: "Patil Builders",
    siteId: "s1",
    siteName: "Riverside Towers",
    role: "helper",
    startDate: "2027-03-01",
    endDate: "2027-03-10",
    ratePerDay: 80_000,
    halfDayRate: 40_000,
    presentDays: 4,
    halfDays: 1,
    presentAmount: 320_000,
    halfAmount: 40_000,
    earnedAmount: 360_000,
    paidAmount: 0,
    pendingAmount: 0,
    amountDue: 360_000,
    advanceAmount: 0,
    payableAmount: 360_000,
    overdueDays: 0,
    paymentLimit: 800_000,
    methods: ["app", "upi", "cash"],
    upiId: "meena@okbank",
    pendingCheckoutId: null,
    ...overrides,
  };
}

export function buildPayment(overrides) {
  return {
    id: "p1",
    bookingId: "b1",
    amount: 360_000,
    method: "cash",
    status: "pending",
    failureReason: null,
    checkoutUrl: null,
    receiptNo: null,
    createdAt: "2027-03-05T12:00:00Z",
    paidAt: null,
    workerName: "Meena Devi",
    seekerName: "Patil Builders",
    siteName: "Riverside Towers",
    actions: [],
    ...overrides,
  };
}
