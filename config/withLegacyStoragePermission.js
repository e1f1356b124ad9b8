const { withAndroidManifest } = require("expo/config-plugins");

const PERMISSION = "android.permission.WRITE_EXTERNAL_STORAGE";

/** expo-image-picker's camera needs the storage permission up to Android 9 (API 28) only. */
module.exports = function withLegacyStoragePermission(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    const permission = config.modResults.manifest["uses-permission"].find(
      (element) => element.$["android:name"] === PERMISSION,
    );
    permission.$["android:maxSdkVersion"] = "28";
    permission.$["tools:replace"] = "android:maxSdkVersion";
    return config;
  });
};
