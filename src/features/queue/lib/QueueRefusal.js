import ApiError from "@/api/ApiError";

/**
 * Thrown by a handler's `send` to fail an item with `message`. For a batch that was partly
 * accepted, `payload` replaces the item's payload with the refused part.
 */
export default class QueueRefusal extends ApiError {
  constructor({ code = "refused", message, payload }) {
    super({ code, message });
    this.payload = payload;
  }
}
