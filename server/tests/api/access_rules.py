"""Who may call each operation. A new operation fails the tests until it is listed here."""

PUBLIC = {
    "POST /auth/otp/request",
    "POST /auth/otp/verify",
    "GET /pin-codes/nearest",
    "GET /pin-codes/{pinCode}",
    "GET /health",
    "GET /ready",
    "GET /config",
    # Authenticated by its signature.
    "POST /webhooks/payments",
}

ANY_ACCOUNT = ("none", "worker", "seeker", "agent")
MEMBERS = ("worker", "seeker")
WORKERS = ("worker",)
SEEKERS = ("seeker",)
NEW_OR_MEMBERS = ("none", *MEMBERS)
NEW_OR_WORKERS = ("none", *WORKERS)
NEW_OR_SEEKERS = ("none", *SEEKERS)

# On the caller's own data, or on profiles and jobs that other users may see.
OPEN = {
    ANY_ACCOUNT: [
        "POST /auth/sign-out",
        "GET /me",
        "PATCH /me",
        "PUT /me/push-token",
        "GET /notifications",
        "GET /notifications/counts",
        "POST /notifications/read-all",
    ],
    MEMBERS: [
        "GET /bookings",
        "GET /jobs/{id}",
        "GET /me/deletion-preview",
        "GET /me/export",
        "GET /payments",
        "GET /purchases",
        "POST /purchases",
        "GET /ratings/pending",
        "GET /seekers/{id}",
        "GET /store",
        "GET /threads",
        "GET /tickets",
        "GET /users/{id}/rating-summary",
        "GET /users/{id}/ratings",
        "GET /wages/due",
    ],
    NEW_OR_MEMBERS: [
        "DELETE /me",
    ],
    NEW_OR_SEEKERS: [
        "PUT /me/seeker-profile",
    ],
    NEW_OR_WORKERS: [
        "PUT /me/worker-profile",
    ],
    SEEKERS: [
        "GET /attendance",
        "GET /dashboard",
        "GET /me/jobs",
        "GET /me/past-workers",
        "GET /sites",
        "POST /sites",
        "GET /teams",
        "GET /wages",
        "GET /workers/{id}",
        "GET /workers/{id}/history",
    ],
    WORKERS: [
        "GET /applications",
        "GET /earnings",
        "GET /jobs",
        "POST /jobs/{id}/applications",
        "PUT /me/availability",
        "GET /me/home",
        "PUT /me/id-photo",
        "GET /me/progress",
        "GET /me/schedule",
        "GET /me/wallet",
        "GET /me/work-history",
        "GET /me/work-record.pdf",
        "GET /rewards",
        "DELETE /seekers/{id}/follow",
        "PUT /seekers/{id}/follow",
        "GET /seekers/{id}/jobs",
    ],
}

# On a record that only its owners may see: anyone else gets 404.
OWNED = {
    ANY_ACCOUNT: [
        "POST /notifications/{id}/read",
    ],
    MEMBERS: [
        "GET /bookings/{id}",
        "GET /bookings/{id}/attendance",
        "POST /bookings/{id}/cancel",
        "POST /bookings/{id}/close",
        "GET /bookings/{id}/disputed-record",
        "GET /bookings/{id}/ledger",
        "GET /bookings/{id}/ratings",
        "POST /bookings/{id}/ratings",
        "GET /bookings/{id}/wages",
        "GET /chat-photos/{id}",
        "GET /payments/{id}",
        "GET /payments/{id}/receipt",
        "GET /payments/{id}/receipt.pdf",
        "GET /sites/{id}/progress",
        "GET /sites/{id}/progress-updates",
        "POST /threads",
        "GET /threads/{id}",
        "DELETE /threads/{id}/block",
        "PUT /threads/{id}/block",
        "GET /threads/{id}/messages",
        "POST /threads/{id}/messages",
        "POST /threads/{id}/photos",
        "POST /threads/{id}/read",
        "POST /threads/{id}/reports",
        "POST /tickets",
        "GET /tickets/{id}",
        "POST /tickets/{id}/close",
        "GET /tickets/{id}/messages",
        "POST /tickets/{id}/messages",
    ],
    SEEKERS: [
        "POST /applications/{id}/accept",
        "POST /applications/{id}/reject",
        "POST /jobs",
        "PATCH /jobs/{id}",
        "GET /jobs/{id}/applications",
        "POST /jobs/{id}/cancel",
        "POST /jobs/{id}/close",
        "POST /jobs/{id}/invitations",
        "POST /pay-runs",
        "POST /payments",
        "POST /payments/{id}/cancel",
        "PUT /purchases/{id}/target",
        "GET /sites/{id}",
        "PATCH /sites/{id}",
        "GET /sites/{id}/muster-roll.xlsx",
        "GET /sites/{id}/pay-run",
        "POST /sites/{id}/progress-updates",
        "GET /sites/{id}/wage-register.xlsx",
        "POST /teams",
        "DELETE /teams/{id}",
        "GET /teams/{id}",
        "PATCH /teams/{id}",
        "GET /teams/{id}/candidates",
        "POST /teams/{id}/members",
        "DELETE /teams/{id}/members/{bookingId}",
        "GET /wage-guide",
        "GET /workers",
    ],
    WORKERS: [
        "POST /applications/{id}/withdraw",
        "POST /bookings/{id}/check-in",
        "POST /payments/{id}/confirm",
        "POST /payments/{id}/deny",
    ],
}

# On several records, with a result for each: a stranger's is "not_found".
BATCH = {
    MEMBERS: [
        "POST /ratings",
    ],
    SEEKERS: [
        "PUT /attendance",
    ],
}
