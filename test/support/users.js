const BASE_USER = {
  language: "en",
  pinCode: "411001",
  locality: "Pune City",
  lat: 18.5204,
  lng: 73.8567,
  createdAt: "2026-11-02T04:30:00Z",
  mutedCategories: [],
  workerProfile: null,
  seekerProfile: null,
};

/** Returns a verified worker as GET /me gives it. */
export function buildWorker({ workerProfile, ...overrides } = {}) {
  return {
    ...BASE_USER,
    id: "00000000-0000-4000-8000-000000000001",
    phone: "9876500001",
    role: "worker",
    name: "Meena Devi",
    displayName: "Meena Devi",
    workerProfile: {
      skill: "helper",
      experienceYears: 4,
      dailyRate: 80_000,
      verification: "verified",
      hasIdPhoto: true,
      rejectionReason: null,
      upiId: null,
      mRating: 4.5,
      ratingCount: 6,
      level: "worker",
      completedDays: 40,
      available: true,
      priorityUntil: null,
      ...workerProfile,
    },
    ...overrides,
  };
}

/** Returns a seeker as GET /me gives it. */
export function buildSeeker(overrides = {}) {
  return {
    ...BASE_USER,
    id: "00000000-0000-4000-8000-000000000002",
    phone: "9876500002",
    role: "seeker",
    name: "Suresh Patil",
    displayName: "Patil Builders",
    seekerProfile: { orgName: "Patil Builders", seekerRating: 4.6, ratingCount: 12 },
    ...overrides,
  };
}

/** Returns a user who has signed in but has no profile yet. */
export function buildNewUser(overrides = {}) {
  return {
    ...BASE_USER,
    id: "00000000-0000-4000-8000-000000000003",
    phone: "9876500003",
    role: null,
    name: null,
    displayName: null,
    pinCode: null,
    locality: null,
    lat: null,
    lng: null,
    ...overrides,
  };
}
