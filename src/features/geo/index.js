export { default as PinCodeField } from "./components/PinCodeField";
export { default as usePinCode } from "./hooks/usePinCode";
