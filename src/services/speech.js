import * as Speech from "expo-speech";

import DeviceError from "./DeviceError";
import withTimeout from "./withTimeout";

// On a phone with no speech engine, the list of voices never arrives.
const VOICES_TIMEOUT_MS = 5_000;

async function findVoice(language) {
  const voices = await withTimeout(
    Speech.getAvailableVoicesAsync(),
    VOICES_TIMEOUT_MS,
    new DeviceError("timeout"),
  ).catch(() => []);
  const candidates = voices.filter((voice) => voice.language.split("-")[0] === language);
  const indianVoices = candidates.filter((voice) => voice.language === `${language}-IN`);
  // Google's "-network" voices are silent offline.
  return [...indianVoices, ...candidates].find((voice) => !voice.identifier.endsWith("-network"));
}

/** Resolves when the speech ends or is stopped. */
async function speak(text, language) {
  // Without this check Android reads the text with the default language's voice.
  const voice = await findVoice(language);
  if (!voice) throw new DeviceError("noVoice");

  await Speech.stop();
  return new Promise((resolve, reject) => {
    Speech.speak(text.slice(0, Speech.maxSpeechInputLength - 1), {
      language,
      voice: voice.identifier,
      onDone: resolve,
      onStopped: resolve,
      onError: (cause) => reject(new DeviceError("failed", { cause })),
    });
  });
}

export const speech = { speak, stop: () => Speech.stop() };
