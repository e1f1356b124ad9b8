/** An expected failure of a device service. Screens choose their message by `code`. */
export default class DeviceError extends Error {
  constructor(code, details = {}) {
    super(`Device service failed with code "${code}"`);
    this.name = "DeviceError";
    this.code = code;
    Object.assign(this, details);
  }
}
