import fs from "node:fs";
import path from "node:path";

export const PHOTO_PATH = path.join(__dirname, "photo.jpg");
/** Inside PIN code 411001, where users and sites are by default. */
export const SITE_POSITION = { lat: 18.5286, lng: 73.8743 };

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns `{ get, post, put, patch, delete }`, which resolve to the body and throw on 4xx or 5xx. */
function createHttpClient(apiUrl, token) {
  const createMethod = (method) => async (route, body) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + route, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { "Content-Type": "application/json" }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${route} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  };
  const methods = ["get", "post", "put", "patch", "delete"];
  return Object.fromEntries(methods.map((name) => [name, createMethod(name.toUpperCase())]));
}

/** Sets up test data through the API. An account is `{ id, phone, token, get, post, … }`. */
export function createBackend(apiUrl) {
  const anonymous = createHttpClient(apiUrl);
  const clockListeners = new Set();
  let clockOffsetMs = 0;
  let phoneCount = 0;

  const backend = {
    ...anonymous,
    url: apiUrl,

    createPhone: () => String(7_000_000_000 + ++phoneCount),

    getNow: () => new Date(Date.now() + clockOffsetMs),

    /** Returns the server's Asia/Kolkata date plus `dayOffset` days, as YYYY-MM-DD. */
    getDate(dayOffset = 0) {
      const instant = new Date(backend.getNow().getTime() + dayOffset * DAY_MS);
      return instant.toLocaleDateString("en-CA", { timeZone: "Asia/Kolkata" });
    },

    /** Moves the server's clock, runs its scheduled tasks, and moves every open page's clock. */
    async setClock(now) {
      const instant = new Date(now);
      await anonymous.put("/dev/clock", { now: instant.toISOString() });
      clockOffsetMs = instant.getTime() - Date.now();
      await Promise.all([...clockListeners].map((listener) => listener(backend.getNow())));
    },

    /** Calls `listener(now)` after each `setClock`, and at once if the clock is already moved. */
    async followClock(listener) {
      clockListeners.add(listener);
      if (clockOffsetMs !== 0) await listener(backend.getNow());
      return () => clockListeners.delete(listener);
    },

    async readOtp(phone) {
      const { items } = await anonymous.get(`/dev/sms?phone=${phone}`);
      return items[0].text.match(/\b\d{6}\b/)[0];
    },

    async signIn(phone = backend.createPhone()) {
      await anonymous.post("/auth/otp/request", { phone });
      const code = await backend.readOtp(phone);
      const { token, user } = await anonymous.post("/auth/otp/verify", { phone, code });
      return { id: user.id, phone, token, ...createHttpClient(apiUrl, token) };
    },

    async createWorker({ isVerified = true, hasIdPhoto = true, ...fields } = {}) {
      const worker = await backend.signIn();
      await worker.put("/me/worker-profile", {
        name: "Meena Devi",
        skill: "helper",
        experienceYears: 4,
        dailyRate: 80_000,
        pinCode: "411001",
        ...fields,
      });
      if (!hasIdPhoto) return worker;
      const form = new FormData();
      form.append(
        "file",
        new Blob([fs.readFileSync(PHOTO_PATH)], { type: "image/jpeg" }),
        "id.jpg",
      );
      await worker.put("/me/id-photo", form);
      if (isVerified) await anonymous.post("/dev/verifications", { phone: worker.phone });
      return worker;
    },

    async createSeeker(fields) {
      const seeker = await backend.signIn();
      await seeker.put("/me/seeker-profile", {
        name: "Suresh Patil",
        orgName: "Patil Builders",
        pinCode: "411001",
        ...fields,
      });
      return seeker;
    },

    createSite: (seeker, fields) =>
      seeker.post("/sites", {
        name: "Riverside Towers",
        address: "12 Station Road",
        pinCode: "411001",
        ...SITE_POSITION,
        ...fields,
      }),

    /** Posts a five-day helper job that starts today, at a new site unless `siteId` is given. */
    createJob: async (seeker, fields = {}) =>
      seeker.post("/jobs", {
        role: "helper",
        durationType: "weekly",
        slots: 2,
        startDate: backend.getDate(),
        endDate: backend.getDate(4),
        ratePerDay: 80_000,
        description: "Carry bricks and mix mortar.",
        ...fields,
        siteId: fields.siteId ?? (await backend.createSite(seeker)).id,
      }),

    async createBooking(seeker, worker, job) {
      const application = await worker.post(`/jobs/${job.id}/applications`);
      return seeker.post(`/applications/${application.id}/accept`);
    },
  };
  return backend;
}
