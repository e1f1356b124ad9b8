export { default as ReportForm } from "./components/ReportForm";
