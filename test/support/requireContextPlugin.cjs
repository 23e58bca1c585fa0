const path = require("node:path");

/** A Babel plugin that gives Jest Metro's `require.context`, using expo-router's test version. */
module.exports = function createRequireContextPlugin({ template }) {
  return {
    visitor: {
      CallExpression(call, { filename }) {
        if (!call.get("callee").matchesPattern("require.context")) return;
        const directory = path.resolve(path.dirname(filename), call.node.arguments[0].value);
        const source = `require("expo-router/internal/testing").requireContext(${JSON.stringify(directory)})`;
        call.replaceWith(template.expression.ast(source));
      }
    }
  };
};
