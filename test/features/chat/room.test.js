import { fireEvent, screen } from "@testing-library/react-native";

import DeviceError from "@/services/DeviceError";

import renderApp, { advanceTime } from "../../support/renderApp";
import getSocketServer from "../../support/socketServer";
import { buildSeeker, buildWorker } from "../../support/users";

const worker = buildWorker();
const seeker = buildSeeker();
const THREAD = {
  id: "t1",
  jobId: "j1",
  workerId: worker.id,
  bookingId: null,
  role: "helper",
  siteName: "Riverside Towers",
  peer: { id: seeker.id, name: "Patil Builders", phone: null, isDeleted: false },
  blockedBy: null,
  canSend: true,
  unreadCount: 0,
  lastMessage: null,
};

function buildMessage(sequence, fields) {
  return {
    id: `m${sequence}`,
    threadId: "t1",
    sequence,
    senderId: seeker.id,
    body: `Message ${sequence}`,
    photoPath: null,
    sentAt: "2027-03-01T04:00:00Z",
    readAt: null,
    ...fields,
  };
}

/** `messages` is the server's history, newest first; a test may change it later. */
async function renderRoom({ messages = [], thread, routes, ...options } = {}) {
  const app = await renderApp("/threads/t1", {
    user: worker,
    routes: {
      "GET /threads/t1": { ...THREAD, ...thread },
      "GET /threads/t1/messages": () => ({ items: [...messages], nextCursor: null }),
      "POST /threads/t1/read": null,
      ...routes,
    },
    ...options,
  });
  await advanceTime(1);
  return app;
}

async function connectSocket() {
  const server = getSocketServer();
  await server.accept();
  await advanceTime(1_000);
  return server;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(1);
}

async function sendText(text) {
  fireEvent.changeText(screen.getByLabelText("Message"), text);
  await pressButton("Send");
}

test("a message whose acknowledgement is lost is resent with its id before the next one", async () => {
  await renderRoom();
  const server = await connectSocket();
  const acknowledgeLast = (sequence) =>
    server.acknowledgeLast(
      buildMessage(sequence, { ...server.getSentPayloads().at(-1), senderId: worker.id }),
    );
  for (const text of ["A", "B", "C"]) await sendText(text);

  await acknowledgeLast(1);
  await advanceTime(9_900);
  expect(server.getSentPayloads()).toHaveLength(2);
  await advanceTime(1_200);
  await acknowledgeLast(2);
  await acknowledgeLast(3);

  const payloads = server.getSentPayloads();
  expect(payloads.map(({ body }) => body)).toEqual(["A", "B", "B", "C"]);
  expect(payloads[2].id).toBe(payloads[1].id);
  expect(screen.getAllByText(/^[ABC]$/).map((text) => text.props.children)).toEqual([..."CBA"]);
  expect(screen.queryByText("Waiting to send")).toBeNull();
});

test("a refused message stays in the room with the server's reason", async () => {
  await renderRoom();
  const server = await connectSocket();
  await sendText("Hello");

  await server.acknowledgeLast({
    error: { status: 403, code: "chat_blocked", message: "Blocked" },
  });

  expect(screen.getByText("Hello")).toBeOnTheScreen();
  expect(screen.getByText("Blocked")).toBeOnTheScreen();
});

test("without a socket a quick reply is sent over HTTP", async () => {
  const route = "POST /threads/t1/messages";
  const { api } = await renderRoom({ routes: { [route]: ({ body }) => buildMessage(1, body) } });

  await pressButton("Send the address");

  expect(api.getRequests(route).map(({ body }) => body.body)).toEqual(["Send the address"]);
});

test("photos queued offline survive a restart and are uploaded before a later text", async () => {
  const first = await renderRoom();
  await first.setOnline(false);
  for (let count = 0; count < 3; count++) {
    await pressButton("Send a photo");
    await pressButton("Gallery");
    fireEvent.press(screen.getByText("Send"));
    await advanceTime(1);
  }
  await sendText("The wall");
  first.unmount();

  let sequence = 0;
  const { api, services } = await renderRoom({
    routes: {
      "POST /threads/t1/photos": {},
      "POST /threads/t1/messages": ({ body }) =>
        buildMessage(++sequence, { ...body, senderId: worker.id }),
    },
  });
  await advanceTime(1_000);

  const writes = api.requests.filter(({ route }) => route.startsWith("POST /threads"));
  expect(writes.map(({ route }) => route.split("/").at(-1))).toEqual([
    ...Array(3).fill(["photos", "messages"]).flat(),
    "messages",
  ]);
  expect(writes.at(-1).body.body).toBe("The wall");
  expect(services.photos.deletePhoto).toHaveBeenCalledTimes(3);
});

test("a blocked camera offers Settings", async () => {
  const { services } = await renderRoom();
  services.photos.pickPhoto.mockRejectedValue(new DeviceError("blocked"));

  await pressButton("Send a photo");
  await pressButton("Camera");
  fireEvent.press(screen.getByText("Open Settings"));

  expect(services.openSettings).toHaveBeenCalled();
});

test("an incoming message is shown and marked as read", async () => {
  const { api } = await renderRoom();
  const server = await connectSocket();

  await server.emit("message:new", buildMessage(1));
  await advanceTime(1);

  expect(screen.getByText("Message 1")).toBeOnTheScreen();
  expect(api.getRequests("POST /threads/t1/read").map(({ body }) => body)).toEqual([
    { sequence: 1 },
  ]);
});

test("a gap in the sequence fetches the missed message", async () => {
  const messages = [buildMessage(1)];
  await renderRoom({ messages });
  const server = await connectSocket();
  messages.unshift(buildMessage(3), buildMessage(2));

  await server.emit("message:new", messages[0]);
  await advanceTime(1_000);

  expect(screen.getByText("Message 2")).toBeOnTheScreen();
});

test("while the socket is down the room says so and polls for messages", async () => {
  const messages = [];
  await renderRoom({ messages });
  await advanceTime(5_000);
  messages.push(buildMessage(1));

  await advanceTime(11_000);
  expect(screen.getByText(/^Connecting/)).toBeOnTheScreen();
  expect(screen.getByText("Message 1")).toBeOnTheScreen();

  await connectSocket();
  expect(screen.queryByText(/^Connecting/)).toBeNull();
});

test("a read receipt turns the tick of the messages up to its sequence", async () => {
  const own = { senderId: worker.id };
  await renderRoom({ messages: [buildMessage(2, own), buildMessage(1, own)] });
  const server = await connectSocket();

  const readAt = "2027-03-01T04:01:00Z";
  await server.emit("message:read", { threadId: "t1", readerId: seeker.id, sequence: 1, readAt });

  expect(screen.getAllByLabelText("Read")).toHaveLength(1);
  expect(screen.getAllByLabelText("Sent")).toHaveLength(1);
});

test("a draft and the history are there after an offline restart", async () => {
  const first = await renderRoom({ messages: [buildMessage(1)] });
  fireEvent.changeText(screen.getByLabelText("Message"), "Half a thought");
  await advanceTime(3_000);
  first.unmount();

  await renderRoom({ isOnline: false });

  expect(screen.getByDisplayValue("Half a thought")).toBeOnTheScreen();
  expect(screen.getByText("Message 1")).toBeOnTheScreen();
});

test("text over the limit is kept, explained and not sent", async () => {
  await renderRoom();

  fireEvent.changeText(screen.getByLabelText("Message"), "x".repeat(4001));

  expect(screen.getByText(/at most 4000/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test.each([
  [null, 0],
  ["9876500002", 1],
])("a peer with the phone number %s has %i call buttons", async (phone, buttonCount) => {
  await renderRoom({ thread: { peer: { ...THREAD.peer, phone } } });

  expect(screen.queryAllByRole("button", { name: "Call" })).toHaveLength(buttonCount);
});
