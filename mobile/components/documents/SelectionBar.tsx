import { type Document, hasItsShare, formatMoney, hasClaim, isPurchase, needsCare, sumCents } from "@tax-receipts/core";
import { View } from "react-native";
import { useBatch } from "@/components/triage/useBatch";
import { Button, confirm, Inline, Text, toast } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { deleteDocuments } from "@/lib/store/documents";
import { claimFor, getBooks } from "@/lib/store/year";
import { makeStyles, space } from "@/lib/theme";
import { select, useSelection } from "./selection";

function membersOf(documents: Document[]) {
  const books = getBooks();
  return documents
    .filter(isPurchase)
    .flatMap((document) =>
      document.deductions
        .filter(({ userDecision }) => userDecision !== "rejected")
        .map((deduction) => ({ document, deduction, claim: claimFor(books, deduction) })),
    );
}

/** Acts on the ticked documents among those listed, so that a search or filter never hides one that is acted on. */
export function SelectionBar({ listed }: { listed: Document[] }) {
  const styles = useStyles();
  const ids = useSelection((selection) => selection.ids);
  const [decide] = useBatch();
  const selected = listed.filter(({ id }) => ids?.has(id));
  const count = selected.length;

  const [accept] = useAction(async () => {
    const waiting = membersOf(selected).filter(({ claim }) => claim && !claim.isAccepted);
    const ready = waiting.filter((member) => hasItsShare(member) && !needsCare(getBooks(), member.document));
    if (!ready.length) return toast.error(t(waiting.length ? "triage.select.noneReady" : "triage.select.noneWaiting"));
    const amount = formatMoney(sumCents(ready.map(({ claim }) => claim?.deductibleCents ?? 0)));
    const leftCount = waiting.length - ready.length;
    const confirmed = await confirm({
      title: t("triage.acceptSum", { count: ready.length, amount }),
      message: t("triage.select.acceptText", { count: leftCount }),
      confirmLabel: t("deductions.accept"),
    });
    if (!confirmed) return;
    await decide(ready, { userDecision: "accepted" });
    select(null);
  });

  const [reject] = useAction(async () => {
    await decide(membersOf(selected), { userDecision: "rejected" });
    select(null);
  });

  const [remove] = useAction(async () => {
    const isEvidence = selected.some((document) => document.locked || hasClaim(document));
    const confirmed = await confirm({
      title: t("triage.select.deleteTitle", { count }),
      message: t(isEvidence ? "triage.select.deleteClaimed" : "triage.select.deleteText"),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (!confirmed) return;
    await deleteDocuments(selected.map(({ id }) => id));
    select(null);
  });

  if (!ids) return null;
  return (
    <View role="toolbar" style={styles.bar}>
      <Inline wrap>
        <Text variant="strong" grow>
          {t("triage.select.count", { count })}
        </Text>
        <Button label={t("triage.select.all")} variant="link" onPress={() => select(listed.map(({ id }) => id))} />
        <Button label={t("common.cancel")} variant="link" onPress={() => select(null)} />
      </Inline>
      <Inline wrap>
        <Button label={t("common.delete")} variant="danger" grow disabled={!count} onPress={remove} />
        <Button label={t("deductions.reject")} variant="secondary" grow disabled={!count} onPress={reject} />
        <Button label={t("deductions.accept")} grow disabled={!count} onPress={accept} />
      </Inline>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
