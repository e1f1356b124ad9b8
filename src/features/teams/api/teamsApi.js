import client from "@/api/client";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

const teamsApi = {
  /** @returns {Promise<Schemas["Page_TeamSummary_"]>} */
  listTeams: async (params) => (await client.get("/teams", { params })).data,

  /** @returns {Promise<Schemas["TeamDetail"]>} */
  getTeam: async (id) => (await client.get(`/teams/${id}`)).data,

  /** @param {Schemas["TeamRequest"]} body */
  createTeam: async (body) => (await client.post("/teams", body)).data,

  /** @param {Schemas["TeamChangeRequest"]} body */
  updateTeam: async (id, body) => (await client.patch(`/teams/${id}`, body)).data,

  deleteTeam: (id) => client.delete(`/teams/${id}`),

  /** @returns {Promise<Schemas["Page_TeamCandidate_"]>} */
  listCandidates: async (id, params) =>
    (await client.get(`/teams/${id}/candidates`, { params })).data,

  /** @returns {Promise<Schemas["TeamDetail"]>} */
  addMembers: async (id, bookingIds) =>
    (await client.post(`/teams/${id}/members`, { bookingIds })).data,

  removeMember: (id, bookingId) => client.delete(`/teams/${id}/members/${bookingId}`),
};

export default teamsApi;
