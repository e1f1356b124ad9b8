import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import CrashBoundary from "@/CrashBoundary";

test("a render error is reported, and Start again mounts the app afresh", () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const crashReporter = { recordError: jest.fn() };
  const error = new TypeError("job is undefined");
  let isBroken = true;
  function Content() {
    if (isBroken) throw error;
    return <Text>Jobs for you</Text>;
  }
  render(
    <CrashBoundary crashReporter={crashReporter}>
      <Content />
    </CrashBoundary>,
  );
  expect(crashReporter.recordError).toHaveBeenCalledWith(error);

  isBroken = false;
  fireEvent.press(screen.getByRole("button", { name: "Start again" }));

  expect(screen.getByText("Jobs for you")).toBeOnTheScreen();
});
