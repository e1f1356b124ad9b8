import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import Button from "@/components/Button";
import ListenButton from "@/components/ListenButton";
import useConfirm from "@/components/useConfirm";
import DeviceError from "@/services/DeviceError";

import { createFakeServices } from "../fakes/services";
import renderComponent from "./renderComponent";

function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
}

beforeEach(() => jest.useFakeTimers());

test("a submitting button ignores presses", () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Pay" loading onPress={onPress} />);
  pressButton("Pay");
  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ["Confirm", true],
  ["Go back", false],
])("pressing %s resolves a confirmation to %s", async (label, expected) => {
  const onResult = jest.fn();
  function DeleteButton() {
    const confirm = useConfirm();
    return (
      <Button label="Delete" onPress={() => confirm({ title: "Delete team?" }).then(onResult)} />
    );
  }
  renderComponent(<DeleteButton />);
  pressButton("Delete");
  pressButton(label);
  await waitFor(() => expect(onResult).toHaveBeenCalledWith(expected));
  expect(screen.queryByText("Delete team?")).toBeNull();
});

describe("ListenButton", () => {
  function startListening(speak) {
    const services = createFakeServices();
    services.speech.speak.mockImplementation(speak);
    renderComponent(<ListenButton text="₹950 a day" />, services);
    pressButton("Listen");
    return services.speech;
  }

  test("speaks in the current language until Stop is pressed", () => {
    const speech = startListening(() => new Promise(() => {}));
    expect(speech.speak).toHaveBeenCalledWith("₹950 a day", "en");
    pressButton("Stop");
    expect(speech.stop).toHaveBeenCalledTimes(1);
  });

  test("stops speaking when it is unmounted", () => {
    const speech = startListening(() => new Promise(() => {}));
    screen.unmount();
    expect(speech.stop).toHaveBeenCalledTimes(1);
  });

  test("says so when the phone has no voice for the language", async () => {
    startListening(() => Promise.reject(new DeviceError("noVoice")));
    expect(await screen.findByText(/no voice for your language/)).toBeOnTheScreen();
  });
});
