import { StyleSheet, View } from "react-native";
import { Button, confirm, IconButton, Inline, Screen, toast } from "@/components/ui";
import { describeError } from "@/lib/api/errors";
import { framePage, MAX_DRAFT_PAGES, movePage, removePage, renderAhead, type Draft } from "@/lib/capture/draft";
import { turn, type Framing } from "@/lib/capture/framing";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { useColors } from "@/lib/theme";
import { Cropper } from "./Cropper";
import { PhotoAdvice } from "./PhotoAdvice";
import { Tool } from "./Tool";

interface Props {
  draft: Draft;
  index: number;
  saving: boolean;
  onShow: (index: number) => void;
  onShoot: (index: number) => void;
  onSave: (then: "open" | "next") => void;
}

export function ReviewStep({ draft, index, saving, onShow, onShoot, onSave }: Props) {
  const colors = useColors();
  const count = draft.pages.length;
  // There is none in the moment between saving and leaving.
  const page = draft.pages[index];

  const frame = (framing: Framing) =>
    framePage(draft, index, framing).catch((error) => toast.error(describeError(error).message));

  function addPage() {
    if (count >= MAX_DRAFT_PAGES) return toast.error(t("capture.review.full", { count }));
    if (page) renderAhead(page);
    onShoot(count);
  }

  const [remove] = useAction(async () => {
    const confirmed = await confirm({
      title: t("capture.review.removeTitle", { page: index + 1 }),
      message: t("capture.review.removeMessage"),
      confirmLabel: t("capture.review.remove"),
      destructive: true,
    });
    if (!confirmed) return;
    await removePage(draft, index);
    onShow(Math.max(index - 1, 0));
  });

  const [move] = useAction(async (to: number) => {
    await movePage(draft, index, to);
    onShow(to);
  });

  const moveTool = (icon: "arrow-up" | "arrow-down", label: string, to: number) => (
    <Tool icon={icon} label={label} disabled={!draft.pages[to]} onPress={() => move(to)} />
  );

  const pageButton = (icon: "arrow-back" | "arrow-forward", label: string, to: number) => (
    <IconButton icon={icon} label={label} color="onHeader" disabled={!draft.pages[to]} onPress={() => onShow(to)} />
  );

  return (
    <Screen
      title={count > 1 ? t("capture.review.pageTitle", { page: index + 1, count }) : t("capture.review.title")}
      back
      scroll={false}
      actions={
        count > 1 && (
          <>
            {pageButton("arrow-back", t("capture.review.previousPage"), index - 1)}
            {pageButton("arrow-forward", t("capture.review.nextPage"), index + 1)}
          </>
        )
      }
      footer={
        <Inline>
          <Button
            label={t("capture.review.next")}
            variant="secondary"
            grow
            disabled={saving}
            onPress={() => onSave("next")}
          />
          <Button label={t("common.save")} icon="checkmark" grow busy={saving} onPress={() => onSave("open")} />
        </Inline>
      }
    >
      <View style={[styles.editor, { backgroundColor: colors.viewer }, saving && styles.frozen]}>
        {page && (
          <PhotoAdvice page={page} isLast={index === count - 1} onRetake={() => onShoot(index)} onAddPage={addPage} />
        )}
        <View style={styles.editor}>
          {page && <Cropper key={page.file} page={page} onCrop={(crop) => frame({ ...page.framing, crop })} />}
        </View>
        <Inline gap={0} style={{ backgroundColor: colors.header }}>
          <Tool icon="camera-reverse-outline" label={t("capture.review.retake")} onPress={() => onShoot(index)} />
          <Tool icon="refresh" label={t("capture.review.rotate")} onPress={() => page && frame(turn(page.framing))} />
          <Tool icon="duplicate-outline" label={t("capture.review.addPage")} onPress={addPage} />
        </Inline>
        {count > 1 && (
          <Inline gap={0} style={{ backgroundColor: colors.header }}>
            {moveTool("arrow-up", t("capture.review.moveEarlier"), index - 1)}
            {moveTool("arrow-down", t("capture.review.moveLater"), index + 1)}
            <Tool icon="trash-outline" label={t("capture.review.remove")} onPress={remove} />
          </Inline>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ editor: { flex: 1 }, frozen: { pointerEvents: "none" } });
