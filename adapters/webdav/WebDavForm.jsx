import { useState } from "react";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import TextField from "../../components/common/TextField";
import { useDiscardGuard } from "../../components/common/useDiscardGuard";
import { useRuntime } from "../../contexts/RuntimeContext";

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
  tooLarge: { address: "The server doesn't accept uploads." },
  forbidden: { userName: "This user isn't allowed to save files there." },
  unauthorized: { password: "The user name or password isn't right." }
};
const SAVE_ERROR = { password: "It couldn't be kept on this device. Try again." };

function findEmptyFieldErrors(login) {
  const emptyNames = Object.keys(FIELDS).filter((name) => login[name].trim() === "");
  return Object.fromEntries(
    emptyNames.map((name) => [name, `Enter the ${FIELDS[name].label.toLowerCase()}.`])
  );
}

export default function WebDavForm({ onConnected }) {
  const { syncStore } = useRuntime();
  const [login, setLogin] = useState({ address: "", userName: "", password: "" });
  const [errors, setErrors] = useState({});
  const [isChecking, setIsChecking] = useState(false);
  const guard = useDiscardGuard({ hasChanges: Object.values(login).some(Boolean) });

  async function handleConnect() {
    const emptyFieldErrors = findEmptyFieldErrors(login);
    setErrors(emptyFieldErrors);
    if (Object.keys(emptyFieldErrors).length > 0) return;
    setIsChecking(true);
    await syncStore
      .connectAccount(login)
      .then(onConnected, (error) => setErrors(ERRORS_BY_REASON[error.reason] ?? SAVE_ERROR));
    setIsChecking(false);
  }

  return (
    <>
      <AppText variant="secondary" className="px-2">
        Use a server you already have that speaks WebDAV, such as Nextcloud or a NAS. Your diary is
        kept there as it is, so choose one you trust.
      </AppText>
      {Object.entries(FIELDS).map(([name, field]) => (
        <TextField
          key={name}
          {...field}
          value={login[name]}
          error={errors[name]}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(text) => setLogin((current) => ({ ...current, [name]: text }))}
        />
      ))}
      <Button label="Connect" className="mt-2" isBusy={isChecking} onPress={handleConnect} />
      {guard.dialog}
    </>
  );
}
