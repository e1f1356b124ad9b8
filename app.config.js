const path = require("node:path");

const permissionStrings = require("./config/permissionStrings.json");
const { version } = require("./package.json");

// `in` is a Kotlin keyword, so the package cannot start with India's domain.
const APP_ID = "app.sahul.mobile";
const BRAND_COLOR = "#D23C0A";
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;
const englishStrings = permissionStrings.en.ios;

// Absolute, because dev/ uses this file from a second project root.
const resolvePath = (relativePath) => path.join(__dirname, relativePath);
const resolveImage = (name) => resolvePath(`src/assets/images/${name}.png`);

// These plugins fail for a platform whose Google service file is not set.
const firebasePlugins =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST
    ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"]
    : [];

module.exports = {
  name: "Sahul",
  slug: "sahul",
  scheme: "sahul",
  version,
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: resolveImage("icon"),
  primaryColor: BRAND_COLOR,
  locales: permissionStrings,
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // The cache holds wages and chat, and the queue must not replay from a restored backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolveImage("adaptive-icon"),
      monochromeImage: resolveImage("adaptive-icon"),
      backgroundColor: BRAND_COLOR,
    },
    // Libraries declare these for features that Sahul does not use.
    blockedPermissions: [
      "android.permission.DOWNLOAD_WITHOUT_NOTIFICATION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-localization",
    "expo-web-browser",
    "@react-native-community/datetimepicker",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-image-picker",
      {
        cameraPermission: englishStrings.NSCameraUsageDescription,
        photosPermission: englishStrings.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: englishStrings.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    ["expo-notifications", { icon: resolveImage("notification-icon"), color: BRAND_COLOR }],
    [
      "expo-splash-screen",
      { image: resolveImage("splash-icon"), imageWidth: 140, backgroundColor: BRAND_COLOR },
    ],
    // Firebase's Swift packages are linked with or without its plugins, and need dynamic frameworks.
    // SDK 54's precompiled React Native does not build reliably with frameworks.
    [
      "expo-build-properties",
      { ios: { useFrameworks: "dynamic", buildReactNativeFromSource: true } },
    ],
    resolvePath("config/withLegacyStoragePermission.js"),
    ...firebasePlugins,
  ],
};
