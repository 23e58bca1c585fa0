const { insertIntoAppDelegate } = require("./insertIntoAppDelegate");

const STATEMENTS = `    URLCache.shared.removeAllCachedResponses()
    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)`;

/** expo/fetch uses the shared cache, which would store sync requests with their credentials. */
module.exports = function withoutUrlCache(config) {
  return insertIntoAppDelegate(config, {
    tag: "without-url-cache",
    code: STATEMENTS,
    before: /let delegate = ReactNativeDelegate\(\)/
  });
};
