import client from "@/api/client";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

const jobsApi = {
  /** @returns {Promise<Schemas["Page_FeedJob_"]>} */
  listFeedJobs: async (params) => (await client.get("/jobs", { params })).data,

  /** @returns {Promise<Schemas["Page_OwnJob_"]>} */
  listOwnJobs: async (params) => (await client.get("/me/jobs", { params })).data,

  /** @returns {Promise<Schemas["Page_JobSummary_"]>} */
  listSeekerJobs: async (seekerId, params) =>
    (await client.get(`/seekers/${seekerId}/jobs`, { params })).data,

  /** @returns {Promise<Schemas["JobDetail"]>} */
  getJob: async (id, params) => (await client.get(`/jobs/${id}`, { params })).data,

  /** @param {Schemas["JobCreateRequest"]} body @returns {Promise<Schemas["JobDetail"]>} */
  postJob: async (body) => (await client.post("/jobs", body)).data,

  /** @param {Schemas["JobUpdateRequest"]} body @returns {Promise<Schemas["JobDetail"]>} */
  updateJob: async (id, body) => (await client.patch(`/jobs/${id}`, body)).data,

  /** @returns {Promise<Schemas["JobDetail"]>} */
  closeJob: async (id) => (await client.post(`/jobs/${id}/close`)).data,

  /** @returns {Promise<Schemas["JobDetail"]>} */
  cancelJob: async (id) => (await client.post(`/jobs/${id}/cancel`)).data,

  /** @returns {Promise<Schemas["InvitationResponse"]>} */
  inviteWorker: async (id, workerId) =>
    (await client.post(`/jobs/${id}/invitations`, { workerId })).data,

  /** @returns {Promise<Schemas["WageGuide"]>} */
  getWageGuide: async (params) => (await client.get("/wage-guide", { params })).data,
};

export default jobsApi;
