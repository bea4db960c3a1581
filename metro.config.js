const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app imports react-hook-form and @hookform/resolvers requires it, which would bundle both its
// ES module build and its CommonJS build.
config.resolver.resolveRequest = (context, moduleName, platform) => {
    const isESMImport = context.isESMImport || moduleName === 'react-hook-form';
    return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
};

module.exports = config;
