import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

const TASK_NAME = "deliver-letters";
const MINIMUM_INTERVAL_MINUTES = 60;

/** Must be called at module scope: the system can start the task without mounting any screen. */
export function defineBackgroundTask(runTask, onError) {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return Success;
    } catch (error) {
      onError(error);
      return Failed;
    }
  });
}

export function registerBackgroundTask() {
  const options = { minimumInterval: MINIMUM_INTERVAL_MINUTES };
  return BackgroundTask.registerTaskAsync(TASK_NAME, options);
}
