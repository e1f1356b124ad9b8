export { default as authApi } from "./api/authApi";
export { default as BrandHero } from "./components/BrandHero";
export { default as LanguagePicker } from "./components/LanguagePicker";
export { OTP_LENGTH, default as OtpInput } from "./components/OtpInput";
export { default as useCountdown } from "./hooks/useCountdown";
export { default as useRequestOtp } from "./hooks/useRequestOtp";
export { default as useSignOut } from "./hooks/useSignOut";
export { default as useVerifyOtp } from "./hooks/useVerifyOtp";
