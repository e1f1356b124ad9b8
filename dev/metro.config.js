const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const repositoryRoot = path.resolve(__dirname, "..");
const config = getDefaultConfig(__dirname);

config.watchFolders = ["src", "test", "node_modules"].map((name) =>
  path.join(repositoryRoot, name),
);
config.resolver.nodeModulesPaths = [path.join(repositoryRoot, "node_modules")];

config.resolver.assetExts.push("woff2");

module.exports = config;
