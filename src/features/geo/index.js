export { default as PinCodeField } from "./components/PinCodeField";
export { default as useNearestPinCode } from "./hooks/useNearestPinCode";
export { default as usePinCode } from "./hooks/usePinCode";
