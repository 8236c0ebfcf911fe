// expo-camera asks a browser for no size, and so gets 640 × 480, in which small print cannot be read.
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import type { CameraPreviewProps } from "./camera";

const SHARPEST = { facingMode: "environment", width: { ideal: 4096 }, height: { ideal: 4096 }, resizeMode: "none" };

/** Async, so that a page served over plain HTTP, which has no `mediaDevices`, rejects like any other failure. */
const openCamera = async () => navigator.mediaDevices.getUserMedia({ video: SHARPEST });

export function CameraPreview({ ref, torch, onStatus, onNoTorch }: CameraPreviewProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();

  useEffect(() => {
    const opening = openCamera().then(
      (stream) => {
        if (video.current) video.current.srcObject = stream;
        const [opened] = stream.getVideoTracks();
        setTrack(opened);
        return opened;
      },
      (error: Error) => onStatus(error.name === "NotAllowedError" ? "denied" : "unavailable"),
    );
    return () => void opening.then((opened) => opened?.stop());
  }, [onStatus]);

  useEffect(() => {
    if (!track) return;
    if (!("torch" in track.getCapabilities())) return onNoTorch();
    void track.applyConstraints({ ...SHARPEST, advanced: [{ torch } as MediaTrackConstraintSet] });
  }, [track, torch, onNoTorch]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!video.current) throw new Error("The camera is closed.");
      const { videoWidth: width, videoHeight: height } = video.current;
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext("2d")?.drawImage(video.current, 0, 0);
      const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.92 });
      return { uri: URL.createObjectURL(jpeg), width, height };
    },
  }));

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      onPlaying={() => onStatus("ready")}
      style={{ position: "absolute", width: "100%", height: "100%", objectFit: "cover" }}
    />
  );
}
