const { withAppDelegate } = require('expo/config-plugins')

const END_OF_LAUNCH = '    return super.application(application, didFinishLaunchingWithOptions:'

// It waits, so that an ordinary launch is still started by its scene, with the scene's options.
const START_WITHOUT_SCENE = `    // A launch for a background task connects no scene. A later scene joins this host.
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      guard self.window == nil else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        // The default is nil in a release build, and Swift would trap on passing that.
        devMenuConfiguration: RCTDevMenuConfiguration.default() ?? RCTDevMenuConfiguration()
      )
    }

`

/** Expo's template starts JavaScript only from a scene, so the check for alerts would never run. */
module.exports = config =>
  withAppDelegate(config, mod => {
    const { contents } = mod.modResults
    if (contents.includes(START_WITHOUT_SCENE)) return mod
    if (!contents.includes(END_OF_LAUNCH)) {
      throw new Error("Expo's AppDelegate.swift has changed: update plugins/background-launch.js")
    }
    mod.modResults.contents = contents.replace(END_OF_LAUNCH, START_WITHOUT_SCENE + END_OF_LAUNCH)
    return mod
  })
