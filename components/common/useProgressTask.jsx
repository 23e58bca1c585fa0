import { useState } from "react";
import { createObservableState } from "../../utils/observable";
import ProgressDialog from "./ProgressDialog";

/**
 * `runTask(title, work)` resolves to the result of `work({ signal, onProgress })`. Until then,
 * `dialog` shows the progress, and its Cancel button aborts `signal`.
 */
export function useProgressTask() {
  const [task, setTask] = useState(null);

  function runTask(title, work) {
    const controller = new AbortController();
    // Progress has its own observable, so each step renders only the dialog.
    const progressState = createObservableState({ progress: null });
    const onProgress = (progress) => progressState.updateState({ progress });
    setTask({ title, progressState, onCancel: () => controller.abort() });
    return work({ signal: controller.signal, onProgress }).finally(() => setTask(null));
  }

  return { runTask, dialog: task && <ProgressDialog {...task} /> };
}
