const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env')

let canvasKitPromise

/** Compiles Skia's WASM once per worker, and only for a test that draws. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    this.global.loadCanvasKit = async () => {
      canvasKitPromise ??= require('canvaskit-wasm/bin/full/canvaskit')()
      this.global.CanvasKit = await canvasKitPromise
    }
  }
}
