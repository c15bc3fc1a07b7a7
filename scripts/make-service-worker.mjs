// Adds to a web export the service worker that keeps all of it for offline use.
import { createHash } from "node:crypto";
import fs from "node:fs";
import { generateSW } from "workbox-build";

export async function makeServiceWorker(folder) {
  const integrityOf = (url) =>
    `sha256-${createHash("sha256")
      .update(fs.readFileSync(`${folder}/${url}`))
      .digest("base64")}`;
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ["**/*"],
    // Fonts are exported under a folder named node_modules, which Workbox would otherwise leave out.
    globIgnores: ["metadata.json"],
    maximumFileSizeToCacheInBytes: 10e6,
    // A file that arrives cut short, or from another version, fails the install, and the old version stays.
    manifestTransforms: [
      (entries) => ({ manifest: entries.map((entry) => ({ ...entry, integrity: integrityOf(entry.url) })) }),
    ],
    dontCacheBustURLsMatching: /[.-][\da-f]{32}\./,
    navigateFallback: "index.html",
    // Without skipWaiting, a new version waits until every window of the old one has closed.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: `${folder}/service-worker.js`,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

if (process.argv[1] === import.meta.filename) await makeServiceWorker(process.argv[2]);
