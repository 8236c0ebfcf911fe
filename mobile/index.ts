import { runInBackground } from "./lib/device/background-task";
import { sendInBackground } from "./lib/store/background";
import "expo-router/entry";

// The system may start the app for this alone, without loading any route.
runInBackground(sendInBackground);
