export { default as MarkerMap } from "./components/MarkerMap";
export { default as PositionPicker } from "./components/PositionPicker";
