const { withAppDelegate, withMainApplication } = require("expo/config-plugins");

function insertBefore(anchor, line) {
  return (config) => {
    const { contents } = config.modResults;
    if (contents.includes(line)) return config;
    if (!contents.includes(anchor))
      throw new Error(`Cannot turn on pointer events: "${anchor}" is missing.`);
    config.modResults.contents = contents.replace(anchor, `${line}\n    ${anchor}`);
    return config;
  };
}

/** Only pointer events tell a pen from a palm, and React Native ships with them off. */
module.exports = (config) =>
  withMainApplication(
    withAppDelegate(
      config,
      insertBefore("let delegate = ReactNativeDelegate()", "RCTSetDispatchW3CPointerEvents(true)"),
    ),
    insertBefore(
      "loadReactNative(this)",
      "com.facebook.react.config.ReactFeatureFlags.dispatchPointerEvents = true",
    ),
  );
