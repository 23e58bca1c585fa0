import { useState } from "react";
import AppText from "../common/AppText";
import Button from "../common/Button";
import TextField from "../common/TextField";
import { useDiscardGuard } from "../common/useDiscardGuard";
import { useRuntime } from "../../contexts/RuntimeContext";
import { describeRequestError, useSyncRequest } from "./useSyncRequest";

const FIELDS = {
  address: { label: "Address", placeholder: "cloud.example.com", inputMode: "url" },
  userName: { label: "User name", autoComplete: "username" },
  password: { label: "Password", autoComplete: "current-password", secureTextEntry: true }
};

const ERRORS_BY_REASON = {
  invalidAddress: { address: "That doesn't look like a web address." },
  insecureAddress: {
    address: "Use an address that starts with https, so your diary travels safely."
  },
  unreachable: {
    address: "Nothing answered there. Check the address, its certificate and your connection."
  },
  redirected: { address: "This address leads on to another one. Enter the one it ends at." },
  notFound: { address: "The server has no folder at this address." },
  unexpectedResponse: {
    address: "This isn't a WebDAV address. Your server's settings show the right one."
  },
  busy: { address: "The server is busy or having trouble. Try again in a while." },
  storageFull: { address: "The server has no space left." },
  unsupportedLogin: {
    address:
      "This server only offers a kind of sign-in that Dear Morrow can't use, such as Digest. Turn on Basic sign-in in its settings."
  },
  forbidden: { userName: "This user isn't allowed to save files there." },
  unauthorized: { password: "The user name or password isn't right." }
};

function findEmptyFieldErrors(login) {
  const emptyNames = Object.keys(FIELDS).filter((name) => login[name].trim() === "");
  return Object.fromEntries(
    emptyNames.map((name) => [name, `Enter the ${FIELDS[name].label.toLowerCase()}.`])
  );
}

function findRequestErrors(error) {
  if (!error) return {};
  return ERRORS_BY_REASON[error.reason] ?? { password: describeRequestError(error) };
}

export default function ConnectForm() {
  const { syncEngine, syncStore } = useRuntime();
  const [login, setLogin] = useState({ address: "", userName: "", password: "" });
  const [emptyFieldErrors, setEmptyFieldErrors] = useState({});
  const { isBusy, error, runRequest, abortRequest } = useSyncRequest("connectSync");
  const guard = useDiscardGuard({
    hasChanges: Object.values(login).some(Boolean),
    cancelLabel: "Stay here",
    onDiscard: abortRequest
  });
  const errors = { ...findRequestErrors(error), ...emptyFieldErrors };

  function handleConnect() {
    const nextErrors = findEmptyFieldErrors(login);
    setEmptyFieldErrors(nextErrors);
    if (Object.keys(nextErrors).length > 0) return;
    runRequest(async (signal) => {
      await syncStore.account.connectAccount(login, signal);
      await syncEngine.syncNow();
    });
  }

  return (
    <>
      <AppText variant="secondary" className="px-2">
        Use a server you already have that speaks WebDAV, such as Nextcloud or a NAS.
      </AppText>
      {Object.entries(FIELDS).map(([name, field]) => (
        <TextField
          key={name}
          {...field}
          value={login[name]}
          error={errors[name]}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(text) => {
            setLogin((current) => ({ ...current, [name]: text }));
            setEmptyFieldErrors({});
          }}
        />
      ))}
      <Button label="Connect" className="mt-2" isBusy={isBusy} onPress={handleConnect} />
      {guard.dialog}
    </>
  );
}
