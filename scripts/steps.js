// Installing and building, each done only when stale. This runs before any library is installed.
import { spawnSync } from "node:child_process";
import { readdirSync, statSync, utimesSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const inProject = (path) => join(fileURLToPath(new URL("..", import.meta.url)), path);

const WEB_SOURCES = [
  "package-lock.json",
  "core/data",
  "core/src",
  ...[
    "app",
    "app.config.ts",
    "assets",
    "components",
    "finish-web.mjs",
    "index.ts",
    "lib",
    "metro.config.js",
    "public",
  ].map((name) => `mobile/${name}`),
];

/** When a file, or anything in a folder, last changed. Zero when it is missing. */
function changedAt(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  const inside = stats?.isDirectory() ? readdirSync(path).map((name) => changedAt(join(path, name))) : [];
  return Math.max(stats?.mtimeMs ?? 0, ...inside);
}

const isStale = (output, sources) =>
  sources.some((source) => changedAt(inProject(source)) > changedAt(inProject(output)));

function run(activity, command) {
  // Progress goes to standard error, because `npm pack` gives its result on standard output.
  console.error(`${activity}…`);
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const { status } = spawnSync(command, { shell: true, cwd: inProject("."), env, stdio: ["ignore", 2, 2] });
  if (status === 0) return;
  console.error(`${activity} failed.`);
  process.exit(1);
}

export function install() {
  const record = "node_modules/.package-lock.json";
  if (!isStale(record, ["package-lock.json"])) return;
  run("Installing libraries", "npm install --include=dev --ignore-scripts --no-save --no-audit --no-fund");
  patchLibraries();
  utimesSync(inProject(record), new Date(), new Date());
}

/** Mends the native code of libraries. It changes nothing that is already patched. */
export const patchLibraries = () => run("Patching libraries", "npm exec --no -- patch-package --error-on-fail");

export function buildWeb() {
  if (!isStale("mobile/dist/sw.js", WEB_SOURCES)) return;
  run("Building the web app", "npm exec --workspace mobile -- expo export --platform web");
  run("Preparing it to open offline", "node mobile/finish-web.mjs");
}
