import { SECRET_NAMES } from "../../constants/secrets";

const INSTALL_FLAG_NAME = "isInstalled";

/** iOS keeps keychain items after an uninstall, so the first launch deletes them. */
export async function clearSecretsOnFreshInstall({ store, secrets }) {
  if (store.getLocalValue(INSTALL_FLAG_NAME) || store.getSettings().lockEnabled) return;
  await Promise.all(Object.values(SECRET_NAMES).map((name) => secrets.deleteSecret(name)));
  await store.writeLocalValue(INSTALL_FLAG_NAME, true);
}
