const path = require("node:path");

module.exports = (api) => {
  // The preview is a second Expo project, and Unistyles wants a path from the project being built.
  const projectRoot = api.caller((caller) => caller?.projectRoot) ?? __dirname;
  const root = path.relative(projectRoot, path.join(__dirname, "src"));
  return {
    presets: [["babel-preset-expo", { "react-compiler": { panicThreshold: "all_errors" } }]],
    plugins: [["react-native-unistyles/plugin", { root }]],
  };
};
