/** Request options for a multipart photo. 300 KB take about 90 s on a 2G uplink. */
export const UPLOAD_OPTIONS = {
  headers: { "Content-Type": "multipart/form-data" },
  timeout: 90_000,
};
