const { getDefaultConfig } = require("expo/metro-config");

const withServerAddress = require("./plugins/withServerAddress");

const config = getDefaultConfig(__dirname);

// These settings are compiled into the code, and Metro's cache would go on serving their old values.
const publicSettings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
config.cacheVersion += publicSettings.sort().join();

module.exports = withServerAddress(config);
