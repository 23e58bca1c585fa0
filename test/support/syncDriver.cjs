const { SYNC_LOGIN } = require("../../dev/testLogins.cjs");

// Steps on the sync screen, for an AppDriver.

async function submitSyncForm(app, address) {
  await app.fillField("Address", address);
  await app.fillField("User name", SYNC_LOGIN.userName);
  await app.fillField("Password", SYNC_LOGIN.password);
  await app.tapControl("Connect");
}

function readShownKey(app) {
  return app.getByTestId("diary-key").textContent();
}

async function keepShownKey(app) {
  const diaryKey = await readShownKey(app);
  await app.tapControl("I've kept my key");
  return diaryKey;
}

async function submitKey(app, diaryKey) {
  await app.fillField("Diary key", diaryKey);
  await app.tapControl("Continue");
  return diaryKey;
}

/** Sets up sync from a tab and returns there. A later device passes the first one's result. */
async function connectSync(app, address, existingKey) {
  await app.tapButtons("Settings", /^Sync/);
  await submitSyncForm(app, address);
  const diaryKey = await (existingKey ? submitKey(app, existingKey) : keepShownKey(app));
  await app.getControl("Up to date", "heading").waitFor();
  await app.tapButtons("Back", "Back");
  return diaryKey;
}

module.exports = { connectSync, keepShownKey, readShownKey, submitKey, submitSyncForm };
