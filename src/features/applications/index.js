export { default as ApplicantList } from "./components/ApplicantList";
export { default as ApplicationList } from "./components/ApplicationList";
export { default as WorkerJobActions } from "./components/WorkerJobActions";
export { default as WorkerJobNotices } from "./components/WorkerJobNotices";
