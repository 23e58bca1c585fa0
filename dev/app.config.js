const { name, slug, scheme, version } = require("../app.config");

module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms: ["web"],
  web: { bundler: "metro", output: "single" }
};
