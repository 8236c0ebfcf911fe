import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";
import { runInBackground } from "@/lib/device/background-task";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

it("registers the task that it defines, and stands aside while the app is in front", async () => {
  const work = jest.fn().mockResolvedValueOnce().mockRejectedValueOnce(new Error("Unreadable"));
  runInBackground(work);
  const [[name, task]] = defineTask.mock.calls;
  expect(registerTaskAsync.mock.calls[0][0]).toBe(name);

  AppState.currentState = "active";
  await task();
  expect(work).not.toHaveBeenCalled();
  AppState.currentState = "background";
  expect([await task(), await task()]).toEqual([BackgroundTaskResult.Success, BackgroundTaskResult.Failed]);
});
