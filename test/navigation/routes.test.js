import { screen } from "@testing-library/react-native";

import { isMemberStage, isRouteAllowed } from "@/navigation/routeAccess";

import renderApp, { advanceTime } from "../support/renderApp";
import { buildSampleRoutes, RECORD_ID } from "../support/sampleRoutes";
import { readSourceFiles } from "../support/sourceFiles";
import { buildNewUser, buildSeeker, buildWorker } from "../support/users";

const USERS_BY_STAGE = {
  signedOut: null,
  noRole: buildNewUser(),
  worker: buildWorker(),
  seeker: buildSeeker(),
  agent: buildNewUser({ role: "agent" }),
};

const cases = readSourceFiles()
  .map(({ filePath }) => filePath.match(/^app\/(.+)\.js$/)?.[1])
  .filter((routeName) => routeName && !routeName.endsWith("_layout"))
  .flatMap((routeName) =>
    Object.keys(USERS_BY_STAGE)
      .filter((stage) => isRouteAllowed(routeName, stage))
      .map((stage) => ({ routeName, stage })),
  );

function toUrl(routeName) {
  return `/${routeName}`.replace(/\/\(\w+\)|\/index$/g, "").replace(/\[\w+\]/g, RECORD_ID) || "/";
}

test.each(cases)(
  "$routeName renders for $stage when its data is missing",
  async ({ routeName, stage }) => {
    const { services } = await renderApp(toUrl(routeName), { user: USERS_BY_STAGE[stage] });

    expect(services.crashReporter.recordError).not.toHaveBeenCalled();
    expect(screen.queryAllByText(/\S/).length).toBeGreaterThan(0);
  },
);

/** Lists the strings outside a Text, which a browser shows and a phone throws on. */
function listBareStrings(element) {
  if (typeof element === "string") return [element];
  return element.type === "Text" ? [] : element.children.flatMap(listBareStrings);
}

function buildRoutes(stage) {
  // The sample user would replace the signed-in one.
  const { "GET /me": user, "GET /me/home": home, ...routes } = buildSampleRoutes();
  if (stage === "seeker") routes[`GET /jobs/${RECORD_ID}`].workerView = null;
  return { ...routes, "POST /threads": routes[`GET /threads/${RECORD_ID}`] };
}

test.each(cases.filter(({ stage }) => isMemberStage(stage)))(
  "$routeName renders its content for $stage",
  async ({ routeName, stage }) => {
    const { services } = await renderApp(toUrl(routeName), {
      user: USERS_BY_STAGE[stage],
      routes: buildRoutes(stage),
    });
    await advanceTime(10);

    expect(services.crashReporter.recordError).not.toHaveBeenCalled();
    expect(screen.queryByText(/No mock for/)).toBeNull();
    expect(screen.queryByLabelText("Loading")).toBeNull();
    expect(listBareStrings(screen.root)).toEqual([]);
  },
);
