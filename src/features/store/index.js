export { default as JobPicker } from "./components/JobPicker";
export { default as StoreScreen } from "./components/StoreScreen";
export { default as usePurchaseRecovery } from "./hooks/usePurchaseRecovery";
