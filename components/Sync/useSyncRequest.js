import { useEffect, useRef, useState } from "react";
import { useRuntime } from "../../contexts/RuntimeContext";
import { getRecoveryAdvice } from "../../features/errors/failures";
import { SyncError } from "../../features/sync/syncStore";
import { PAUSE_MESSAGES } from "./syncMessages";

/** The message for a failure that a form has no words of its own for. */
export function describeRequestError(error) {
  return (
    PAUSE_MESSAGES[error.reason] ??
    `It couldn't be kept on this device. ${getRecoveryAdvice(error)}`
  );
}

/**
 * A form's request to the cloud. `runRequest(request)` calls `request(signal)` unless one is under
 * way. Unmounting aborts the signal, so a form that the user has left changes nothing.
 */
export function useSyncRequest(operation) {
  const { errorReporter } = useRuntime();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function handleFailure(failure) {
    if (!(failure instanceof SyncError)) errorReporter.reportError(operation, failure);
    if (failure.reason !== "disconnected") setError(failure);
  }

  async function runRequest(request) {
    if (isBusy) return;
    controllerRef.current = new AbortController();
    setError(null);
    setIsBusy(true);
    await request(controllerRef.current.signal).catch(handleFailure);
    setIsBusy(false);
  }

  return { isBusy, error, runRequest, abortRequest: () => controllerRef.current?.abort() };
}
