const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Metro caches the inlined value, so an export would otherwise keep an earlier export's API URL.
config.cacheVersion = `api-url:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
