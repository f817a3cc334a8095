const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** Gives each test file a real Skia and a temporary directory. */
module.exports = class StillscopeEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.temporaryDirectory = fs.mkdtempSync(
      path.join(os.tmpdir(), 'stillscope-test-'),
    );
    this.global.TEMPORARY_DIRECTORY = this.temporaryDirectory;
    this.global.CanvasKit = await initializeCanvasKit();
  }

  async teardown() {
    fs.rmSync(this.temporaryDirectory, {recursive: true, force: true});
    await super.teardown();
  }
};
