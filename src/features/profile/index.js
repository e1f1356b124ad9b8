export { default as IdPhotoScreen } from "./components/IdPhotoScreen";
export { default as ProfileSummary } from "./components/ProfileSummary";
export { default as RoleCard } from "./components/RoleCard";
export { default as SeekerFields } from "./components/SeekerFields";
export { default as VerificationBanner } from "./components/VerificationBanner";
export { default as WorkerFields } from "./components/WorkerFields";
export { default as useProfileForm } from "./hooks/useProfileForm";
export { getUserSyncOptions, default as useUserSync } from "./hooks/useUserSync";
