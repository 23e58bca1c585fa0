import "./DevDrawer.css";
import { useState } from "react";
import { createRoot } from "react-dom/client";
import { clock } from "../../device/clock";
import { shiftDateKey } from "../../utils/dates";
import { toLocalDateKey, toTimestamp } from "../../utils/localTime";
import { flags } from "./flags";

const FLAG_GROUPS = {
  Letters: {
    isWriterUnsupported: "Device unsupported",
    writerThrows: "Writer fails",
    writerHangs: "Writer hangs",
    deniesNotifications: "Notifications denied"
  },
  Sync: {
    usesFakeCloud: "Use the stand-in cloud",
    cloudAsksForKey: "It asks for the diary key",
    cloudDelays: "It delays",
    cloudFails: "It fails",
    cloudRefuses: "It refuses"
  },
  Photos: { deniesPhotos: "Permission denied", lacksCamera: "No camera" },
  Lock: {
    hasBiometrics: "Fingerprint enrolled",
    rejectsAuthentication: "Authentication fails",
    failsSecrets: "Secure storage fails"
  },
  Storage: { isDiskFull: "Disk full", failsReads: "Reads fail (reload to see)" }
};

function DevDrawer({ devApi }) {
  const [isOpen, setIsOpen] = useState(false);

  async function skipDays(dayCount) {
    const timeZone = clock.getTimeZone();
    const dateKey = shiftDateKey(toLocalDateKey(await devApi.getNow(), timeZone), dayCount);
    setIsOpen(false);
    await devApi.skipTo(toTimestamp(dateKey, "08:05", timeZone));
  }

  if (!isOpen) {
    return <button className="dev-handle" aria-label="Dev tools" onClick={() => setIsOpen(true)} />;
  }
  return (
    <aside className="dev-drawer" aria-label="Dev tools">
      <header>
        <h2>Dev tools</h2>
        <button onClick={() => setIsOpen(false)}>Hide</button>
      </header>
      <button onClick={() => window.location.assign("/?diary=empty")}>Start empty</button>
      <button onClick={() => window.location.assign("/?diary=sample")}>Load sample diary</button>
      <h3>Clock</h3>
      <button onClick={() => skipDays(1)}>Skip to tomorrow morning</button>
      <button onClick={() => skipDays(31)}>Skip 31 days</button>
      {Object.entries(FLAG_GROUPS).map(([title, labels]) => (
        <section key={title}>
          <h3>{title}</h3>
          {Object.entries(labels).map(([flagName, label]) => (
            <label key={flagName}>
              <input
                type="checkbox"
                defaultChecked={flags[flagName]}
                onChange={(event) => devApi.setFlags({ [flagName]: event.target.checked })}
              />
              {label}
            </label>
          ))}
        </section>
      ))}
    </aside>
  );
}

/** The drawer has its own React root, so the app needs no hook for it. */
export function mountDevDrawer(devApi) {
  const container = document.body.appendChild(document.createElement("div"));
  createRoot(container).render(<DevDrawer devApi={devApi} />);
}
