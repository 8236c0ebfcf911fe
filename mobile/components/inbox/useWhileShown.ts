import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useConnection } from "@/lib/store/connection";

/** Loads whenever the screen comes into view with a connection, and then every `everyMs` if that is given. */
export function useWhileShown(load: () => Promise<void>, everyMs?: number) {
  const { online, foreground } = useConnection();
  useFocusEffect(
    useCallback(() => {
      if (!foreground) return;
      void load();
      const timer = online && everyMs ? setInterval(load, everyMs) : undefined;
      return () => clearInterval(timer);
    }, [load, everyMs, online, foreground]),
  );
}
