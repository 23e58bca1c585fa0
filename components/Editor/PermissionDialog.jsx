import { useRuntime } from "../../contexts/RuntimeContext";
import Dialog from "../common/Dialog";

const TEXTS = {
  library: {
    title: "Photos are switched off",
    message: "To add pictures to a page, allow Dear Morrow to see your photos in Settings."
  },
  camera: {
    title: "The camera is switched off",
    message: "To take a picture for a page, allow Dear Morrow to use the camera in Settings."
  }
};

export default function PermissionDialog({ source, onClose }) {
  const { systemSettings, errorReporter } = useRuntime();
  return (
    <Dialog
      {...TEXTS[source]}
      cancelLabel="Not now"
      confirmLabel="Open Settings"
      onConfirm={() =>
        systemSettings.openSettings().catch(errorReporter.createHandler("openSystemSettings"))
      }
      onClose={onClose}
    />
  );
}
