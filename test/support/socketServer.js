import { act } from "@testing-library/react-native";
import { io } from "socket.io-client";

import { advanceTime } from "./renderApp";

const PACKET_TYPES = { connect: 0, disconnect: 1, event: 2, ack: 3, connectError: 4 };

/** Plays the server's side of the newest socket, by exchanging packets with the real client. */
export default function getSocketServer() {
  const socket = io.mock.results.at(-1).value;
  const sentPackets = [];
  socket.packet = (packet) => packet.type === PACKET_TYPES.event && sentPackets.push(packet);

  async function deliverPacket(type, fields) {
    await act(async () => socket.onpacket({ type: PACKET_TYPES[type], nsp: "/", ...fields }));
    await advanceTime(1);
  }

  return {
    accept: () => deliverPacket("connect", { data: { sid: "socket-1" } }),
    refuse: (status) => deliverPacket("connectError", { data: { message: "", data: { status } } }),
    disconnect: () => deliverPacket("disconnect"),
    emit: (event, payload) => deliverPacket("event", { data: [event, payload] }),
    getSentPayloads: () => sentPackets.map(({ data }) => data[1]),
    acknowledgeLast: (response) =>
      deliverPacket("ack", { id: sentPackets.at(-1).id, data: [response] }),
  };
}
