const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// Expo's development server calls Promise.withResolvers, which Node 20 lacks.
require('promise.withresolvers/auto');

module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.join(__dirname, '..')] };
