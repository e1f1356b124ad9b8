import client from "@/api/client";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

const applicationsApi = {
  /** @returns {Promise<Schemas["ApplicationResponse"]>} */
  applyToJob: async (jobId, body) => (await client.post(`/jobs/${jobId}/applications`, body)).data,

  /** @returns {Promise<Schemas["Page_Applicant_"]>} */
  listApplicants: async (jobId, params) =>
    (await client.get(`/jobs/${jobId}/applications`, { params })).data,

  /** @returns {Promise<Schemas["Page_OwnApplication_"]>} */
  listOwnApplications: async (params) => (await client.get("/applications", { params })).data,

  /** @returns {Promise<Schemas["BookingDetail"]>} */
  acceptApplication: async (id) => (await client.post(`/applications/${id}/accept`)).data,

  /** @returns {Promise<Schemas["ApplicationResponse"]>} */
  rejectApplication: async (id) => (await client.post(`/applications/${id}/reject`)).data,

  /** @returns {Promise<Schemas["ApplicationResponse"]>} */
  withdrawApplication: async (id) => (await client.post(`/applications/${id}/withdraw`)).data,
};

export default applicationsApi;
