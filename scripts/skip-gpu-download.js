// onnxruntime's install script downloads GPU libraries unless their files exist. We never load them, and our .npmrc
// does not reach a project that installs this package, so empty files stand in.
import { appendFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";

const require = createRequire(import.meta.url);
const platform = `${process.platform}/${process.arch}`;

try {
  const metadata = require.resolve("onnxruntime-node/script/install-metadata.js");
  const { requirements, manifests } = require(metadata);
  const files = (requirements[platform] ?? []).flatMap((name) => Object.keys(manifests[`${platform}:${name}`]));
  for (const file of files) appendFileSync(join(metadata, "../../bin/napi-v6", platform, file), "");
} catch (error) {
  // In a checkout this can run before the library is there.
  if (error.code !== "MODULE_NOT_FOUND") throw error;
}
