import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { getDocumentAsync } from "expo-document-picker";
import { openSettings } from "expo-linking";
import { AppState } from "react-native";
import { CameraStep } from "@/components/capture/CameraStep";

jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
}));
jest.mock("expo-document-picker", () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openSettings: jest.fn() }));
jest.mock("expo-router", () => ({ useIsFocused: () => true }));

const button = (name) => screen.getByRole("button", { name });
const cameraView = () => screen.UNSAFE_getByType("CameraView");

async function open({ granted, torch = false, savedCount = 0 }) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  render(<CameraStep page={null} savedCount={savedCount} torch={torch} onTorch={jest.fn()} onPhoto={jest.fn()} />);
  await act(async () => {});
}

beforeEach(() => jest.clearAllMocks());

it("holds the shutter until the camera is ready, and lights the torch", async () => {
  await open({ granted: true, torch: true });
  expect(button("Take photo")).toBeDisabled();
  fireEvent(cameraView(), "cameraReady");
  expect(button("Take photo")).toBeEnabled();
  expect(cameraView().props.enableTorch).toBe(true);
});

it("explains a denied camera, links to Settings, and still imports", async () => {
  await open({ granted: false });
  expect(screen.getByText("The camera is turned off")).toBeOnTheScreen();
  fireEvent.press(button("Open Settings"));
  expect(openSettings).toHaveBeenCalled();
  await act(async () => fireEvent.press(button("Import PDF or photo")));
  expect(getDocumentAsync).toHaveBeenCalledWith({ multiple: true, type: expect.arrayContaining(["application/pdf"]) });
});

it("starts by itself, with no second prompt, when the user comes back having allowed it", async () => {
  await open({ granted: false });
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await act(() => AppState.addEventListener.mock.lastCall[1]("active"));
  fireEvent(cameraView(), "cameraReady");
  expect(button("Take photo")).toBeEnabled();
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

it("has nothing under a second tap on Next receipt", async () => {
  await open({ granted: true, savedCount: 1 });
  expect(screen.queryByRole("button", { name: /^Import/ })).toBeNull();
});

it("offers import when the camera cannot start", async () => {
  await open({ granted: true });
  fireEvent(cameraView(), "mountError");
  expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
  expect(button("Import PDF or photo")).toBeEnabled();
});
