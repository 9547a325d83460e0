const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Every checkout on a machine shares Metro's cache, and a "use dom" module is cached with its
// absolute path. Unless the cache is keyed by folder, one checkout bundles another's PDF engine.
config.cacheVersion = __dirname;

module.exports = config;
