const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

/** Inserts `code` above the first line that matches `before`. Prebuild fails if no line does. */
function insertIntoAppDelegate(config, { tag, code, before }) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag,
      src: modConfig.modResults.contents,
      newSrc: code,
      anchor: before,
      offset: 0,
      comment: "//"
    }).contents;
    return modConfig;
  });
}

module.exports = { insertIntoAppDelegate };
