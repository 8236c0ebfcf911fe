// Finishes what `expo export` leaves in dist/: compressed copies for the server to send, and a service worker.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { generateSW } from "workbox-build";

const dist = fileURLToPath(new URL("dist", import.meta.url));

for (const name of readdirSync(dist, { recursive: true }).filter((name) => /\.(js|ttf)$/.test(name))) {
  const path = join(dist, name);
  const bytes = readFileSync(path);
  writeFileSync(`${path}.gz`, gzipSync(bytes, { level: 9 }));
  // The two higher levels take ten times as long.
  writeFileSync(`${path}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
}

/** The server is asked for the page first, which then has today's code and content policy. These run in the worker. */
const freshPage = {
  requestWillFetch: async ({ request }) =>
    new Request(request.url, { redirect: "manual", signal: AbortSignal.timeout(1500) }),
  fetchDidSucceed: async ({ response }) => {
    if (response.status >= 500) throw new Error("A proxy answered for the server.");
    return response;
  },
};

const page = readFileSync(join(dist, "index.html"), "utf8");
const scripts = [...page.matchAll(/<script src="\/([^"]+)"/g)].map(([, path]) => path);

const { warnings } = await generateSW({
  globDirectory: dist,
  swDest: join(dist, "sw.js"),
  // The other scripts and fonts are for exports, which need a connection anyway.
  globPatterns: ["index.html", ...scripts, "assets/**/*.woff2", "assets/**/Ionicons.*.ttf"],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  directoryIndex: null,
  runtimeCaching: [
    {
      urlPattern: ({ request, url }) => request.mode === "navigate" && !url.pathname.startsWith("/api/"),
      handler: "NetworkOnly",
      options: { plugins: [freshPage], precacheFallback: { fallbackURL: "index.html" } },
    },
  ],
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));
