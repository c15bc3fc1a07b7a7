import { defineConfig } from "@playwright/test";
import { PHONE } from "./e2e/drive.mjs";
import { launchOptions } from "./scripts/browser.mjs";

const BUILDS = [
  { name: "web", port: 47_301, grepInvert: /@stand-in/ },
  { name: "stand-in", port: 47_302, grep: /@stand-in/ },
];

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: { ...PHONE, launchOptions, actionTimeout: 20_000 },
  projects: BUILDS.map(({ port, ...project }) => ({
    ...project,
    use: { baseURL: `http://127.0.0.1:${port}` },
  })),
  webServer: BUILDS.map(({ name, port }) => ({
    command: `node scripts/serve.mjs dist/${name} ${port}`,
    port,
  })),
});
