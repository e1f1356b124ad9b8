// `in` is a Kotlin keyword, so a package cannot start with India's domain.
const APP_ID = "app.sahul.mobile";
const { GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST } = process.env;

module.exports = {
  name: "Sahul",
  slug: "sahul",
  scheme: "sahul",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "light",
  ios: { bundleIdentifier: APP_ID, googleServicesFile: GOOGLE_SERVICES_PLIST },
  android: { package: APP_ID, googleServicesFile: GOOGLE_SERVICES_JSON },
  plugins: [
    "expo-router",
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-localization",
    "expo-web-browser",
    "@react-native-community/datetimepicker",
  ],
};
