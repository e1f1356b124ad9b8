import { screen } from "@testing-library/react-native";

import { isRouteAllowed } from "@/navigation/routeAccess";

import renderApp from "../support/renderApp";
import { readSourceFiles } from "../support/sourceFiles";
import { buildNewUser, buildSeeker, buildWorker } from "../support/users";

const RECORD_ID = "00000000-0000-4000-8000-0000000000aa";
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
