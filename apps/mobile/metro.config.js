const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Only a demo build can resolve `*.demo.ts`, so no other build can hold the stand-in.
if (process.env.DEMO === '1') config.resolver.sourceExts.unshift('demo.ts');

module.exports = config;
