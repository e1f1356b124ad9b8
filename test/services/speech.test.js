import * as Speech from "expo-speech";

import { speech } from "@/services/speech";

jest.mock("expo-speech", () => ({
  getAvailableVoicesAsync: jest.fn(),
  maxSpeechInputLength: 4000,
  speak: jest.fn(),
  stop: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  Speech.speak.mockReset().mockImplementation((_text, { onDone }) => onDone());
  Speech.getAvailableVoicesAsync.mockResolvedValue([
    { identifier: "en-us-local", language: "en-US" },
    { identifier: "en-in-network", language: "en-IN" },
    { identifier: "en-in-local", language: "en-IN" },
  ]);
});

test("prefers an Indian voice that works offline", async () => {
  await speech.speak("Helper", "en");

  expect(Speech.speak).toHaveBeenCalledWith(
    "Helper",
    expect.objectContaining({ voice: "en-in-local" }),
  );
});

test("reports a missing voice instead of using another language's", async () => {
  await expect(speech.speak("கூலி", "ta")).rejects.toMatchObject({ code: "noVoice" });
  expect(Speech.speak).not.toHaveBeenCalled();
});

test("reports a missing voice when the phone has no speech engine", async () => {
  Speech.getAvailableVoicesAsync.mockReturnValue(new Promise(() => {}));
  const result = speech.speak("Helper", "en").catch((error) => error.code);

  await jest.advanceTimersByTimeAsync(5_000);

  expect(await result).toBe("noVoice");
});

test("reports an engine error", async () => {
  Speech.speak.mockImplementation((_text, { onError }) => onError(new Error("synthesis")));

  await expect(speech.speak("Helper", "en")).rejects.toMatchObject({ code: "failed" });
});
