const { experiments, name, slug, scheme, version } = require("../app.config");

module.exports = {
  name,
  slug,
  scheme,
  version,
  experiments,
  platforms: ["web"],
  web: { bundler: "metro", output: "single" }
};
