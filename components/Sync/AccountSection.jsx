import { useEffect, useState } from "react";
import { useObservable, useRuntime } from "../../contexts/RuntimeContext";
import { needsPassword } from "../../features/sync/syncEngine";
import Button from "../common/Button";
import Dialog from "../common/Dialog";
import InfoRow from "../common/InfoRow";
import SettingsSection from "../common/SettingsSection";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";
import DiaryKeyRow from "./DiaryKeyRow";
import PasswordForm from "./PasswordForm";
import { formatAddress } from "./syncMessages";

export default function AccountSection() {
  const handleWriteError = useWriteErrorHandler("disconnectSync");
  const { errorReporter, syncEngine, syncStore } = useRuntime();
  const isAtKeyStep = useObservable(syncEngine, (state) => state.phase === "needsKey");
  const showsPasswordForm = useObservable(syncEngine, needsPassword);
  const [account, setAccount] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);

  // A key step changes `hasKey`.
  useEffect(() => {
    syncStore.account.readAccount().then(setAccount, errorReporter.createHandler("readAccount"));
  }, [errorReporter, syncStore, isAtKeyStep]);

  if (!account) return null;
  const hasKey = account.hasKey && !isAtKeyStep;
  return (
    <>
      {showsPasswordForm && <PasswordForm />}
      <SettingsSection title="Your cloud">
        <InfoRow icon="server-outline" title={account.userName} text={formatAddress(account.url)} />
        {hasKey && <DiaryKeyRow />}
      </SettingsSection>
      <Button label="Disconnect" variant="dangerText" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title="Disconnect?"
          message={
            hasKey
              ? "Your diary stays on this device, and its copy stays in your cloud. You will need your diary key to connect again."
              : "Your diary stays on this device, and your cloud stays as it is."
          }
          confirmLabel="Disconnect"
          onConfirm={() =>
            syncStore.account.disconnectAccount().then(syncEngine.syncNow, handleWriteError)
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
