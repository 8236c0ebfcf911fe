import { Image } from "react-native";
import type { Page } from "@/lib/capture/draft";
import { t } from "@/lib/i18n";

/** The whole photo as the user has turned it. Its parent must centre it. */
export function TurnedPhoto({ page, uri, scale }: { page: Page; uri: string; scale: number }) {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={t("capture.review.photo")}
      resizeMethod="resize"
      style={{
        position: "absolute",
        width: page.width * scale,
        height: page.height * scale,
        transform: [{ rotate: `${page.framing.turns * 90}deg` }],
      }}
    />
  );
}
