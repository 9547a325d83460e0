const { expo } = require("../app.json");

module.exports = {
  ...expo,
  icon: "../assets/icon.png",
  android: undefined,
  plugins: [],
  platforms: ["web"],
  web: { output: "single", favicon: "../assets/icon.png" },
};
