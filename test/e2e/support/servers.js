import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import path from "node:path";
import { setTimeout as delay } from "node:timers/promises";

import { PREVIEW_DIRECTORY, REPOSITORY_ROOT } from "./exportPreview";

const HEALTH_POLL_INTERVAL_MS = 100;

async function listenOnFreePort(server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return server.address().port;
}

async function findFreePort() {
  const server = http.createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), "close");
  return port;
}

/** Returns the exported file for a URL's `pathname`; every app route is index.html. */
export function resolvePreviewFile(pathname) {
  const filePath = path.join(PREVIEW_DIRECTORY, path.normalize(decodeURIComponent(pathname)));
  const isFile = fs.statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(PREVIEW_DIRECTORY, "index.html");
}

/** Serves the exported web preview on a free port. */
export async function startPreviewServer() {
  const server = http.createServer((request, response) => {
    const { pathname } = new URL(request.url, "http://127.0.0.1");
    fs.createReadStream(resolvePreviewFile(pathname)).pipe(response);
  });
  const port = await listenOnFreePort(server);
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close().closeAllConnections() };
}

/** Starts the dev API on a free port, with a new database beside DATABASE_URL's that `stop` drops. */
export async function startApiServer({ isSeeded }) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgresql://localhost/sahul_dev");
  databaseUrl.pathname = `/sahul_e2e_${randomUUID().replaceAll("-", "")}`;

  const flags = isSeeded ? ["--drop-database"] : ["--drop-database", "--no-seed"];
  const child = spawn("poetry", ["-C", "server", "run", "python", "-m", "dev", ...flags], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, PORT: String(port), DATABASE_URL: databaseUrl.href },
  });
  const exited = once(child, "exit");
  let log = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (log += text));

  const isHealthy = () =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isHealthy())) {
    if (child.exitCode !== null || child.signalCode) {
      throw new Error(`The dev server exited during start-up:\n${log}`);
    }
    await delay(HEALTH_POLL_INTERVAL_MS);
  }

  return {
    url,
    getLog: () => log,
    async stop() {
      child.kill("SIGINT");
      await exited;
    },
  };
}
