const fs = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const ALL_DOMAINS = ["root", "file", "database", "sharedpref", "external"];
// The records and the photos. Secrets are in "sharedpref", which is never included.
const DIARY_DOMAINS = ["database", "file"];

function buildRules(tagName, domains, attributes = "") {
  return domains.map((domain) => `<${tagName} domain="${domain}" path="."${attributes}/>`).join("");
}

const EXCLUDE_ALL = buildRules("exclude", ALL_DOMAINS);
const TRANSFER_ONLY = buildRules(
  "include",
  DIARY_DOMAINS,
  ' requireFlags="deviceToDeviceTransfer"'
);

const RESOURCES = {
  // Android 8 and earlier cannot tell a transfer from a cloud backup.
  "xml/backup_rules.xml": `<full-backup-content>${EXCLUDE_ALL}</full-backup-content>`,
  "xml-v28/backup_rules.xml": `<full-backup-content>${TRANSFER_ONLY}</full-backup-content>`,
  "xml/data_extraction_rules.xml": `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_ALL}</cloud-backup>
  <device-transfer>${buildRules("include", DIARY_DOMAINS)}</device-transfer>
</data-extraction-rules>`
};

async function writeResources(config) {
  for (const [name, xml] of Object.entries(RESOURCES)) {
    const filePath = path.join(config.modRequest.platformProjectRoot, "app/src/main/res", name);
    await fs.mkdir(path.dirname(filePath), { recursive: true });
    await fs.writeFile(filePath, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
  }
  return config;
}

function referenceResources(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    "android:fullBackupContent": "@xml/backup_rules",
    "android:dataExtractionRules": "@xml/data_extraction_rules"
  });
  return config;
}

/** Keeps everything out of Android's cloud backup, and lets a direct transfer carry the diary. */
module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(
    withDangerousMod(config, ["android", writeResources]),
    referenceResources
  );
};
