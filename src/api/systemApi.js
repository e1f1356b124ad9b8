import client from "./client";

const systemApi = {
  getHealth: () => client.get("/health"),
};

export default systemApi;
