import { getApiUrl, getRequestHeaders } from "@/api/client";

const WORKBOOK_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

function buildDownload(url, name, { startDate, endDate }) {
  return {
    url: `${url}?startDate=${startDate}&endDate=${endDate}`,
    headers: getRequestHeaders(),
    fileName: `${name}-${startDate}-${endDate}.xlsx`,
    mimeType: WORKBOOK_MIME_TYPE,
  };
}

/** Each function returns the argument of `files.shareDownload`. */
const reportsApi = {
  getMusterRoll: (siteId, period) =>
    buildDownload(getApiUrl(`/sites/${siteId}/muster-roll.xlsx`), "muster-roll", period),

  getWageRegister: (siteId, period) =>
    buildDownload(getApiUrl(`/sites/${siteId}/wage-register.xlsx`), "wage-register", period),
};

export default reportsApi;
