export { default as AccountCard } from "./components/AccountCard";
export { default as CreditList } from "./components/CreditList";
export { default as DataExportRow } from "./components/DataExportRow";
export { default as DeletionWarnings } from "./components/DeletionWarnings";
export { default as LanguageRow } from "./components/LanguageRow";
export { default as PrivacyNotice } from "./components/PrivacyNotice";
export { default as useDeleteAccount } from "./hooks/useDeleteAccount";
