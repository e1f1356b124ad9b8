const BASE_USER = {
  language: "en",
  pinCode: "411001",
  locality: "Pune City",
  lat: 18.5204,
  lng: 73.8567,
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
    pinCode: null,
    locality: null,
    lat: null,
    lng: null,
    ...overrides,
  };
}
