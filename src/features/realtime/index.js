export { default as useLiveUpdates } from "./hooks/useLiveUpdates";
