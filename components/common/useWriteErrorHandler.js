import { useRuntime } from "../../contexts/RuntimeContext";
import { getRecoveryAdvice } from "../../features/errors/failures";
import { showErrorToast } from "./toast";

/** The rejection handler for a write that the user started. `operation` names it in the log. */
export function useWriteErrorHandler(operation) {
  const { errorReporter } = useRuntime();
  return function handleWriteError(error) {
    errorReporter.reportError(operation, error);
    showErrorToast("That couldn't be saved", `Nothing changed. ${getRecoveryAdvice(error)}`);
  };
}
