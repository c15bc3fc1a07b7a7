const TRANSFORMED =
  "react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@gorhom|marked";
const ALIAS = { "^@/(.*)$": "<rootDir>/$1" };
const shared = {
  roots: ["app", "modules", "components", "hooks", "services", "testing"].map((dir) => `<rootDir>/${dir}`),
  testEnvironment: "<rootDir>/testing/environment.js",
  // A worker runs tests of every project, and Jest warns if they differ in this.
  testEnvironmentOptions: { globalsCleanup: "off" },
};

/** `*.test.tsx` runs twice, on each phone platform's own modules. */
function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const {
    "\\.[jt]sx?$": [babel, options],
    ...assets
  } = preset.transform;
  const caller = { ...options.caller, supportsReactCompiler: true };
  return {
    ...shared,
    displayName: platform,
    testEnvironment: "<rootDir>/testing/phoneEnvironment.js",
    haste: preset.haste,
    moduleFileExtensions: preset.moduleFileExtensions,
    testEnvironmentOptions: { ...preset.testEnvironmentOptions, ...shared.testEnvironmentOptions },
    // With React Compiler, as shipped: what it memoises is part of how the screens behave.
    transform: { "\\.m?[jt]sx?$": [babel, { ...options, caller }], ...assets },
    testMatch: ["**/__tests__/*.test.tsx"],
    resolver: "react-native-reanimated/jest/resolver.js",
    // Metro bundles the sheet's source, and so do the tests.
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...ALIAS,
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup.js"],
    setupFilesAfterEnv: ["<rootDir>/testing/setupPhone.js"],
  };
}

/** `*.test.ts` covers rules that know no platform, and runs once. */
const rules = {
  ...shared,
  displayName: "rules",
  testMatch: ["**/__tests__/*.test.ts"],
  moduleNameMapper: ALIAS,
  transform: { "\\.m?[jt]sx?$": "babel-jest" },
  transformIgnorePatterns: ["/node_modules/(?!marked)"],
};

module.exports = {
  projects: [rules, phone("ios"), phone("android")],
  testTimeout: 600_000,
  // A worker ends at once, but giving back its gigabytes takes longer than the half second that Jest allows.
  workerGracefulExitTimeout: 10_000,
};
