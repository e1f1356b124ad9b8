import fc from "fast-check";

import ApiError from "@/api/ApiError";
import createQueue from "@/features/queue/lib/createQueue";
import createQueueStorage from "@/features/queue/lib/queueStorage";

const LATENCY_MS = 10;
const waitForLatency = () => new Promise((resolve) => setTimeout(resolve, LATENCY_MS));

const actionArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constant({ type: "mark" }) },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant("wait"),
      durationMs: fc.constantFrom(3, 10, 15, 25, 5_000),
    }),
  },
  fc.constant({ type: "restart" }),
  fc.constant({ type: "toggleNetwork" }),
);
const outcomeArbitrary = fc.constantFrom(
  "delivered",
  "requestDropped",
  "responseLost",
  "serverError",
);

/** A phone with slow storage whose process can be killed mid-operation, and a server that dedupes by id. */
function createSimulation(outcomes) {
  const disk = new Map();
  const simulation = { isOnline: true, arrivals: [], marksById: new Map(), disk };
  let runningProcess;

  simulation.restart = () => {
    if (runningProcess) runningProcess.isAlive = false;
    simulation.queue?.stop();
    const currentProcess = { isAlive: true };
    runningProcess = currentProcess;
    // A killed process never resumes: before the effect, or between the effect and its result.
    const waitOrDie = () =>
      waitForLatency().then(() => currentProcess.isAlive || new Promise(() => {}));
    const delayEffect =
      (effect) =>
      async (...args) => {
        await waitOrDie();
        const result = effect(...args);
        await waitOrDie();
        return result;
      };
    const storage = {
      getAllKeys: delayEffect(() => [...disk.keys()].sort()),
      multiGet: delayEffect((keys) => keys.map((key) => [key, disk.get(key)])),
      setItem: delayEffect((key, value) => disk.set(key, value)),
      removeItem: delayEffect((key) => disk.delete(key)),
    };
    const send = delayEffect(({ id, payload }) => {
      const outcome = outcomes.shift() ?? "delivered";
      if (outcome === "requestDropped") throw ApiError.createNetworkError();
      if (outcome === "serverError")
        throw new ApiError({ code: "error", message: "", status: 500 });
      simulation.arrivals.push(payload);
      simulation.marksById.set(id, payload);
      if (outcome === "responseLost") throw ApiError.createTimeout();
    });
    simulation.queue = createQueue({
      storage: createQueueStorage(storage, "user"),
      send,
      isOnline: () => simulation.isOnline,
      onChange() {},
    });
  };

  simulation.setOnline = (isOnline) => {
    simulation.isOnline = isOnline;
    if (isOnline) simulation.queue.flush();
  };

  simulation.restart();
  return simulation;
}

test("dropped requests, lost responses and restarts lose, duplicate and reorder no mark", async () => {
  jest.useFakeTimers();
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { maxLength: 60, size: "max" }),
    fc.array(outcomeArbitrary, { maxLength: 25, size: "max" }),
    async (actions, outcomes) => {
      const simulation = createSimulation([...outcomes]);
      const acknowledgedMarks = [];

      for (const [mark, action] of actions.entries()) {
        if (action.type === "mark")
          simulation.queue.enqueue("mark", mark).then(() => acknowledgedMarks.push(mark));
        if (action.type === "wait") await jest.advanceTimersByTimeAsync(action.durationMs);
        if (action.type === "restart") simulation.restart();
        if (action.type === "toggleNetwork") simulation.setOnline(!simulation.isOnline);
      }
      simulation.setOnline(true);
      await jest.runAllTimersAsync();

      const storedMarks = [...simulation.marksById.values()];
      expect(storedMarks).toEqual(expect.arrayContaining(acknowledgedMarks));
      expect(storedMarks).toEqual([...new Set(storedMarks)]);
      expect(simulation.arrivals).toEqual(
        [...simulation.arrivals].sort((left, right) => left - right),
      );
      expect(simulation.disk.size).toBe(0);
    },
  );

  await fc.assert(property, { seed: 20270111, numRuns: 100 });
});
