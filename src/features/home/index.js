export { default as useHomePrefetch } from "./hooks/useHomePrefetch";
