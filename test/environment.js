const { readFileSync } = require('node:fs');
const path = require('node:path');
const { compileFunction } = require('node:vm');

const NativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

const CANVASKIT_PATH = require.resolve('canvaskit-wasm/bin/full/canvaskit');

/** The preset's environment with CanvasKit, so that Skia calls draw real pixels. */
module.exports = class SkiaEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    // CanvasKit checks arguments with instanceof Array, so it must run in the tests' own context.
    const loadInitializer = compileFunction(
      `${readFileSync(CANVASKIT_PATH, 'utf8')}\nreturn CanvasKitInit;`,
      ['require', '__filename', '__dirname'],
      { parsingContext: this.getVmContext() },
    );
    const initializeCanvasKit = loadInitializer(
      require,
      CANVASKIT_PATH,
      path.dirname(CANVASKIT_PATH),
    );
    this.global.CanvasKit = await initializeCanvasKit();
  }
};
