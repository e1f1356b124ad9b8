import openApi from "../../server/openapi.json";
import { readSourceFiles } from "../support/sourceFiles";

const CLIENT_CALL = /\bclient\s*\.(get|post|put|patch|delete)\(\s*(?:(["`])(.*?)\2)?/g;
const URL_CALL = /\bgetApiUrl\(\s*(["`])(.*?)\1/g;

/** Turns "/jobs/${id}?a=1" and "/jobs/{jobId}" alike into "/jobs/{}". */
const normalizePath = (path) => path.replace(/\$?\{[^}]*\}/g, "{}").split("?")[0];

const calls = readSourceFiles().flatMap(({ filePath, text }) => [
  ...[...text.matchAll(CLIENT_CALL)].map(([, method, , path]) => ({ filePath, method, path })),
  ...[...text.matchAll(URL_CALL)].map(([, , path]) => ({ filePath, method: "get", path })),
]);

test("every client call spells out its path, so that it can be checked", () => {
  expect(calls.length).toBeGreaterThan(0);
  expect(calls.filter(({ path }) => path === undefined)).toEqual([]);
});

test("every method and path that the app calls is in the OpenAPI file", () => {
  const operations = Object.entries(openApi.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method} ${normalizePath(path)}`),
  );

  const unknownCalls = calls.filter(
    ({ method, path }) => path && !operations.includes(`${method} ${normalizePath(path)}`),
  );

  expect(unknownCalls).toEqual([]);
});
