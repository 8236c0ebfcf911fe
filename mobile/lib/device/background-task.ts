import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";

const TASK = "send-outbox";

/** The shortest that Android allows. Both systems treat it as a lower bound, and wait for a network. */
const INTERVAL_MINUTES = 15;

/** Has the system call `work` now and then while the app is closed or out of sight. Call it as the bundle loads. */
export function runInBackground(work: () => Promise<void>) {
  defineTask(TASK, async () => {
    try {
      if (AppState.currentState !== "active") await work();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  // Without it, the outbox still sends whenever the app is open.
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(() => {});
}
