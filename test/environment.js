const { readFileSync } = require('node:fs');
const path = require('node:path');
const { compileFunction } = require('node:vm');

const NativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

const CANVASKIT_PATH = require.resolve('canvaskit-wasm/bin/full/canvaskit');

const SYSTEM_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Tests see a copy of process.env, so only code outside their sandbox can change the zone. */
function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** The preset's environment with setTimeZone, and with CanvasKit so that Skia draws real pixels. */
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
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(SYSTEM_TIME_ZONE);
    await super.teardown();
  }
};
