const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

// Imports run down this list, never up.
const LAYERS = [
  "app",
  "modules",
  "components",
  "components/ui",
  "components/art",
  "hooks",
  "services",
  "constants",
];
const TESTS = ["**/__tests__/**", "testing/**"];

const layerRules = LAYERS.map((layer, depth) => {
  const patterns = [
    { group: ["@/testing/*"], message: "Stand-ins stay out of the shipped bundle." },
    { group: ["../*"], message: "Import other folders through @/." },
    ...LAYERS.slice(0, depth).map((above) => ({
      // The folders inside components/ are layers of their own.
      regex: `^@/${above}/(?!ui/|art/)`,
      message: `${layer} may not import from ${above}.`,
    })),
  ];
  if (layer === "modules")
    patterns.push({ group: ["@/modules/*"], message: "Move what features share to components/ or hooks/." });
  const paths = layer === "services" ? [{ name: "react", message: "Services hold no React." }] : [];
  return {
    files: [`${layer}/**`],
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns, paths }] },
  };
});

module.exports = defineConfig([
  { ignores: ["dist/", ".expo/", "android/", "ios/", "test-results/"] },
  expo,
  { rules: { "no-empty": "error", "no-console": "error", "import/no-named-as-default-member": "off" } },
  { files: ["**/*.{ts,tsx}"], rules: { "@typescript-eslint/no-explicit-any": "error" } },
  ...layerRules,
  {
    files: ["services/activities/**"],
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            {
              target: "./services/activities",
              from: "./services/pools",
              message: "Pools build on activities.",
            },
          ],
        },
      ],
    },
  },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.jest, ...globals.node, setTimeZone: "readonly" } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["*.{js,mjs}", "scripts/**", "bench/**", "e2e/**", "plugins/**"],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: { "no-console": "off", "react-hooks/rules-of-hooks": "off" },
  },
]);
