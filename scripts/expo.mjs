// Runs Expo's command line without its hosted services.
import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";

const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
const env = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env };
const { status } = spawnSync(process.execPath, [cli, ...process.argv.slice(2)], { stdio: "inherit", env });
process.exit(status ?? 1);
