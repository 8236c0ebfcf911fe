import { type Document, effectiveDate, formatDay, formatMoney, isClaimable } from "@tax-receipts/core";
import { router } from "expo-router";
import { memo, useRef } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Badge, Icon, Inline, Text, Touchable } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { foreignTotalOf, type Standing, standingOf, titleOf, withDoubt } from "@/lib/receipts/standing";
import { makeStyles, space, type Tone } from "@/lib/theme";
import { ClaimedBadge } from "./ClaimedBadge";
import { deleteAfterAsking } from "./delete-document";
import { toggleSelected, useSelection } from "./selection";
import { Thumbnail } from "./Thumbnail";

const TONES: Partial<Record<Standing, Tone>> = { review: "warning", claimed: "success", failed: "danger" };

export const DocumentRow = memo(function DocumentRow({ document }: { document: Document }) {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser, letting go of a swipe also clicks the row.
  const swiped = useRef(false);
  const [remove] = useAction(async () => {
    if (!(await deleteAfterAsking(document))) swipeable.current?.close();
  });
  const isSelected = useSelection(({ ids }) => ids?.has(document.id));
  if (isSelected !== undefined) {
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => toggleSelected(document.id)}
        style={[styles.frame, styles.opaque, styles.row]}
      >
        <Icon
          name={isSelected ? "checkbox-sharp" : "square-outline"}
          size={26}
          color={isSelected ? "selected" : "muted"}
        />
        <Summary document={document} />
      </Touchable>
    );
  }
  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.frame}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (swiped.current = true)}
      onSwipeableClose={() => (swiped.current = false)}
      onSwipeableOpen={() => remove()}
      renderRightActions={() => (
        <View aria-hidden style={styles.bin}>
          <Icon name="trash-outline" color="onHeader" />
        </View>
      )}
    >
      <View style={styles.opaque}>
        <Touchable
          onPress={() => swiped.current || router.push(`/document/${document.id}`)}
          onLongPress={() => swiped.current || toggleSelected(document.id)}
          accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
          onAccessibilityAction={() => remove()}
          style={styles.row}
        >
          <Thumbnail document={document} />
          <Summary document={document} />
        </Touchable>
      </View>
    </Swipeable>
  );
});

function Summary({ document }: { document: Document }) {
  const styles = useStyles();
  const { totalCents, errorCode, source, duplicateOf, docDate, doubtfulFields } = document;
  const standing = standingOf(document);
  const amount =
    totalCents !== null ? withDoubt(document, "totalCents", formatMoney(totalCents)) : foreignTotalOf(document);
  const day = formatDay(effectiveDate(document));
  const origin = `${docDate ? withDoubt(document, "docDate", day) : t("documents.added", { day })} · ${t(`documents.source.${source}`)}`;
  const badge = t(
    standing === "unclaimed" && !isClaimable(document)
      ? `kinds.name.${document.kind}`
      : `documents.standing.${standing}`,
  );
  return (
    <View style={styles.summary}>
      <Inline style={styles.heading}>
        <Text variant="strong" numberOfLines={2} grow>
          {titleOf(document)}
        </Text>
        <Text variant="strong" figures color={doubtfulFields.includes("totalCents") ? "warning" : "text"}>
          {amount}
        </Text>
      </Inline>
      <Inline wrap gap={space.xs} style={styles.details}>
        <Text variant="small" color="muted">
          {origin}
        </Text>
        {standing === "claimed" ? <ClaimedBadge document={document} /> : <Badge label={badge} tone={TONES[standing]} />}
      </Inline>
      {standing === "failed" && errorCode && (
        <Text variant="small" color="danger">
          {t(`documents.error.${errorCode}`)}
        </Text>
      )}
      {duplicateOf && !document.isSecondPurchase && (
        <Text variant="small" color="warning">
          {t("documents.duplicate")}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // Neighbours overlap by their border, so that one line runs between them.
  frame: { marginBottom: -1, borderWidth: 1, borderColor: colors.border },
  opaque: { backgroundColor: colors.card },
  row: { flexDirection: "row", alignItems: "center", gap: space.md, padding: space.md },
  summary: { flex: 1, gap: 3 },
  heading: { alignItems: "flex-start" },
  details: { justifyContent: "space-between" },
  bin: { width: 88, alignItems: "center", justifyContent: "center", backgroundColor: colors.dangerStripe },
}));
