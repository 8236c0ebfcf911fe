import { Camera, CameraView } from "expo-camera";
import { useEffect, useImperativeHandle, useRef, useState, type Ref } from "react";
import { AppState, StyleSheet } from "react-native";

export type CameraStatus = "starting" | "ready" | "denied" | "unavailable";

/** An upright JPEG in a temporary file. */
export type Photo = { uri: string; width: number; height: number };

export type CameraHandle = { takePhoto(): Promise<Photo> };

export type CameraPreviewProps = {
  ref: Ref<CameraHandle>;
  torch: boolean;
  onStatus(status: CameraStatus): void;
  /** A browser calls this when its camera has no torch. */
  onNoTorch(): void;
};

/** Asks for the camera, and fills its parent with the live picture. */
export function CameraPreview({ ref, torch, onStatus }: CameraPreviewProps) {
  const view = useRef<CameraView>(null);
  const [granted, setGranted] = useState(false);

  useEffect(() => {
    void Camera.requestCameraPermissionsAsync().then((answer) => {
      setGranted(answer.granted);
      if (!answer.granted) onStatus("denied");
    });
    // Back from the system's settings, look without asking: the prompt itself takes Android out of the foreground.
    const foreground = AppState.addEventListener("change", async (state) => {
      if (state === "active" && (await Camera.getCameraPermissionsAsync()).granted) setGranted(true);
    });
    return () => foreground.remove();
  }, [onStatus]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!view.current) throw new Error("The camera is closed.");
      return view.current.takePictureAsync({ quality: 0.92, exif: false });
    },
  }));

  if (!granted) return null;
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      onCameraReady={() => onStatus("ready")}
      onMountError={() => onStatus("unavailable")}
    />
  );
}
