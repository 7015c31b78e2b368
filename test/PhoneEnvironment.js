const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { testEnvironment } = require('jest-expo/ios/jest-preset');

const ExpoEnvironment = require(testEnvironment);
const canvasKitPromise = loadCanvasKit();

/**
 * jest-expo's environment with the CanvasKit global that Skia's Jest setup reads, so that the real library computes
 * chart paths. Skia's own environment loads CanvasKit again for each test file and skips teardown, which leaks it.
 */
module.exports = class PhoneEnvironment extends ExpoEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
