const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Expo serves and exports public/ unchanged. See browser/loadCanvasKit.ts.
const canvasKitDirectory = path.dirname(require.resolve('canvaskit-wasm/full'));
fs.cpSync(canvasKitDirectory, path.join(__dirname, 'public/canvaskit/dist'), { recursive: true });

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.watchFolders.push(path.join(__dirname, '../src'));

module.exports = config;
