import { useFonts } from "expo-font";
import { type ErrorBoundaryProps, SplashScreen, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ShareIntake } from "@/components/capture/ShareIntake";
import { Shell } from "@/components/shell/Shell";
import { ConfirmHost, ErrorState, Screen, ToastHost } from "@/components/ui";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/store/account";
import { start, useSession } from "@/lib/store/session";
import { column, makeStyles } from "@/lib/theme";
import { fonts } from "@/lib/theme/fonts";

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const [fontsLoaded, fontError] = useFonts(fonts);
  return (
    <Frame>
      <Shell>
        <App fontsSettled={fontsLoaded || !!fontError} />
      </Shell>
    </Frame>
  );
}

function App({ fontsSettled }: { fontsSettled: boolean }) {
  const phase = useSession((session) => session.phase);
  const ready = fontsSettled && phase !== "loading";

  useEffect(() => void start(), []);
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  return (
    <>
      {ready && (phase === "unreadable" ? <Trouble text={t("common.unreadable")} onRetry={start} /> : <Routes />)}
      <ShareIntake />
      <ConfirmHost />
      <ToastHost />
    </>
  );
}

/** Only one of the three is open at a time, so the router moves on by itself as the session changes. */
function Routes() {
  const signedIn = useSession((session) => session.phase === "signedIn");
  const onboarded = useAccount((account) => account.profile !== null);
  return (
    <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
      <Stack.Protected guard={signedIn && onboarded}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={signedIn && !onboarded}>
        <Stack.Screen name="(auth)/onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <Frame>
      <Trouble text={t("common.crashed")} onRetry={retry} />
    </Frame>
  );
}

function Trouble({ text, onRetry }: { text: string; onRetry: () => void }) {
  return (
    <Screen title={t("common.appName")}>
      <ErrorState text={text} onRetry={onRetry} />
    </Screen>
  );
}

function Frame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="light" />
      <View style={styles.column}>{children}</View>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.border },
  column: { ...column, flex: 1, overflow: "hidden", backgroundColor: colors.ground },
}));
