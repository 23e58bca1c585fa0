const { execFileSync } = require("node:child_process");
const { input, configPath } = require("../../nativewind.config");

/** Jest's global setup: compiles the Tailwind classes as Metro does for a phone. */
module.exports = function compileNativeStyles() {
  const cliPath = require.resolve("tailwindcss/lib/cli.js");
  process.env.NATIVE_CSS = execFileSync(
    process.execPath,
    [cliPath, "-i", input, "-c", configPath],
    {
      env: { ...process.env, NATIVEWIND_OS: "ios" },
      encoding: "utf8",
      stdio: "pipe"
    }
  );
};
