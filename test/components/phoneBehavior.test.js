import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Text } from "react-native";

import KeyboardAvoider from "@/components/KeyboardAvoider";
import Sheet from "@/components/Sheet";

import renderComponent from "./renderComponent";

function emitKeyboardEvent(name, screenY, height) {
  return act(async () => DeviceEventEmitter.emit(name, { endCoordinates: { screenY, height } }));
}

test("the keyboard's padding is gone once Android has hidden the keyboard", async () => {
  renderComponent(<KeyboardAvoider testID="frame" />);
  const frame = screen.getByTestId("frame");
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 844 } };
  await act(async () => fireEvent(frame, "layout", { nativeEvent, persist() {} }));
  await emitKeyboardEvent("keyboardDidShow", 544, 252);
  expect(frame).toHaveStyle({ paddingBottom: 300 });

  // Android leaves the status bar and the navigation bar out of this `screenY`.
  await emitKeyboardEvent("keyboardDidHide", 844 - 24 - 48, 0);

  expect(frame).toHaveStyle({ paddingBottom: 0 });
});

test("a screen reader reaches the screen only while no sheet covers it", () => {
  const renderScreen = (isSheetVisible) => (
    <>
      <Text>Roster</Text>
      <Sheet visible={isSheetVisible} title="Filters" onClose={() => {}} />
    </>
  );
  renderComponent(renderScreen(true));
  expect(screen.getByText("Filters")).toBeOnTheScreen();
  expect(screen.queryByText("Roster")).toBeNull();

  screen.rerender(renderScreen(false));

  expect(screen.getByText("Roster")).toBeOnTheScreen();
});
