import { effectiveDate, formatDay, formatMoney, type Suggested } from "@tax-receipts/core";
import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, Icon, Inline, Text, Touchable } from "@/components/ui";
import { t } from "@/lib/i18n";
import { titleOf } from "@/lib/receipts/standing";
import { space, TOUCH } from "@/lib/theme";

const FIRST_SHOWN = 12;
const MORE_SHOWN = 50;

interface Props {
  members: Suggested[];
  /** The ids of the deductions that the user has unticked. */
  leftOut: string[];
  onLeftOut: (ids: string[]) => void;
  centsOf: (member: Suggested) => number;
}

export function Members({ members, leftOut, onLeftOut, centsOf }: Props) {
  const [shownCount, setShownCount] = useState(FIRST_SHOWN);
  return (
    <>
      {members.slice(0, shownCount).map((member) => {
        const { document, deduction, claim } = member;
        const isIn = !leftOut.includes(deduction.id);
        const about = `${titleOf(document)} · ${formatDay(effectiveDate(document))}`;
        return (
          <Inline key={deduction.id} gap={0}>
            <Touchable
              role="checkbox"
              aria-checked={isIn}
              aria-label={`${deduction.label}, ${about}`}
              onPress={() => onLeftOut(isIn ? [...leftOut, deduction.id] : leftOut.filter((id) => id !== deduction.id))}
              style={styles.tick}
            >
              <Icon name={isIn ? "checkbox-sharp" : "square-outline"} size={26} color={isIn ? "selected" : "muted"} />
            </Touchable>
            <Touchable onPress={() => router.push(`/document/${document.id}`)} style={styles.words}>
              <Inline gap={space.sm} style={styles.heading}>
                <Text grow numberOfLines={2}>
                  {deduction.label}
                </Text>
                <Text variant="strong" figures>
                  {formatMoney(centsOf(member))}
                </Text>
              </Inline>
              <Text variant="small" color="muted">
                {claim?.assets.length ? `${about} · ${t("triage.decline")}` : about}
              </Text>
            </Touchable>
          </Inline>
        );
      })}
      {shownCount < members.length && (
        <Button
          label={t("triage.showMore", { count: members.length - shownCount })}
          variant="link"
          onPress={() => setShownCount(shownCount + MORE_SHOWN)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tick: { width: TOUCH, minHeight: TOUCH, justifyContent: "center" },
  words: { flex: 1, minHeight: TOUCH, justifyContent: "center" },
  heading: { alignItems: "flex-start" },
});
