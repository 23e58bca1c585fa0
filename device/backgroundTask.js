import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { ignoreError } from "../utils/async";

const TASK_NAME = "deliver-letters";
const MINIMUM_INTERVAL_MINUTES = 60;

/** Must be called at module scope: the system can start the task without mounting any screen. */
export function defineBackgroundTask(runTask) {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK_NAME, () =>
    runTask().then(
      () => Success,
      () => Failed
    )
  );
}

export function registerBackgroundTask() {
  const options = { minimumInterval: MINIMUM_INTERVAL_MINUTES };
  return BackgroundTask.registerTaskAsync(TASK_NAME, options).catch(ignoreError);
}
