const { withDangerousMod } = require("expo/config-plugins");
const { execFileSync } = require("node:child_process");
const { join } = require("node:path");

function patch(config) {
  execFileSync(process.execPath, [join(__dirname, "../../scripts/patch.js")]);
  return config;
}

/** An install with `--ignore-scripts` applies no patches. These mods run before any other reads a library. */
module.exports = (config) => withDangerousMod(withDangerousMod(config, ["android", patch]), ["ios", patch]);
