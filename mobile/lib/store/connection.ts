import { create } from "zustand";

/** `online` is whether our own server answered last. Not knowing counts as online, so that the app tries. */
export const useConnection = create(() => ({ online: true, foreground: true }));

export const useOnline = () => useConnection((state) => state.online);
