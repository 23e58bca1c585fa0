import { useCallback, useEffect, useState } from "react";
import Button from "../../components/common/Button";
import Dialog from "../../components/common/Dialog";
import { useWriteErrorHandler } from "../../components/common/useWriteErrorHandler";
import InfoRow from "../../components/Settings/InfoRow";
import SettingsSection from "../../components/Settings/SettingsSection";
import { useRuntime } from "../../contexts/RuntimeContext";
import WebDavForm from "./WebDavForm";

/** `services.SyncSetup` for the WebDAV store. It calls `onChange` when the account changes. */
export default function WebDavSetup({ onChange }) {
  const handleWriteError = useWriteErrorHandler("disconnectSync");
  const { syncStore } = useRuntime();
  // Undefined until secure storage has been read.
  const [account, setAccount] = useState(undefined);
  const [isConfirming, setIsConfirming] = useState(false);

  const loadAccount = useCallback(
    () => syncStore.readAccount().then(setAccount, () => setAccount(null)),
    [syncStore]
  );
  useEffect(() => {
    loadAccount();
  }, [loadAccount]);

  function handleAccountChange() {
    onChange();
    return loadAccount();
  }

  if (account === undefined) return null;
  if (account === null) return <WebDavForm onConnected={handleAccountChange} />;
  return (
    <>
      <SettingsSection title="Your cloud">
        <InfoRow icon="server-outline" title={account.userName} text={account.url} />
      </SettingsSection>
      <Button label="Disconnect" variant="dangerText" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title="Disconnect?"
          message="Your diary stays on this device, and its copy stays in your cloud."
          confirmLabel="Disconnect"
          onConfirm={() =>
            syncStore.disconnectAccount().then(handleAccountChange, handleWriteError)
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
