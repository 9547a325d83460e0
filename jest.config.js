const COMPILED_PACKAGES =
  "@swmansion|@shopify|@kayahr|htmlparser2|dom|entities|fontkit|unicode-|dfa|brotli";

function projectFor(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/test"],
    testMatch: ["**/test/routes/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/test/routes/setUp.js"],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${COMPILED_PACKAGES}|`),
    ),
  };
}

module.exports = { projects: ["ios", "android"].map(projectFor), testTimeout: 240_000 };
