export { default as DashboardFigures } from "./components/DashboardFigures";
export { default as DashboardSections } from "./components/DashboardSections";
export { default as FirstSteps } from "./components/FirstSteps";
export { default as QuickActions } from "./components/QuickActions";
export { default as WagesHero } from "./components/WagesHero";
export { default as useDashboard } from "./hooks/useDashboard";
