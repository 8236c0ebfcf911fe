import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { confirm, toast } from "@/components/ui";
import { discardDraft, keepPhoto, saveDraft, useDraft, type Draft } from "@/lib/capture/draft";
import { showSaved } from "@/lib/capture/show-saved";
import type { Photo } from "@/lib/device/camera";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { CameraStep } from "./CameraStep";
import { ReviewStep } from "./ReviewStep";

/** Moves between the camera and the photo just taken. An unfinished receipt opens at its last page. */
export function CaptureFlow({ draft }: { draft: Draft }) {
  const count = draft.pages.length;
  const [step, setStep] = useState({ camera: count === 0, index: Math.max(count - 1, 0) });
  const [torch, setTorch] = useState(false);
  const [savedCount, setSavedCount] = useState(0);
  const shoot = (index: number) => setStep({ camera: true, index });
  const review = (index: number) => setStep({ camera: false, index });

  const [save, saving] = useAction(async (then: "open" | "next") => {
    const id = await saveDraft(draft);
    if (then === "open") return showSaved([id], "replace");
    toast.success(t("capture.saved", { count: 1 }));
    setSavedCount(savedCount + 1);
    shoot(0);
  });

  const navigation = useNavigation();
  const [leave] = useAction(async (go: () => void) => {
    // Saving empties the draft and leaves in one step, before this screen is drawn again.
    if (!useDraft.getState().draft?.pages.length) return go();
    if (saving) return;
    if (step.camera) return review(Math.min(step.index, count - 1));
    const discard = await confirm({
      title: t("capture.discard.title", { count }),
      message: t("capture.discard.message"),
      confirmLabel: t("capture.discard.confirm"),
      destructive: true,
    });
    if (!discard) return;
    await discardDraft(draft.userId);
    go();
  });
  usePreventRemove(count > 0, ({ data }) => leave(() => navigation.dispatch(data.action)));

  async function keep(photo: Photo) {
    await keepPhoto(draft, step.index, photo);
    review(step.index);
  }

  if (!step.camera) {
    return (
      <ReviewStep draft={draft} index={step.index} saving={saving} onShow={review} onShoot={shoot} onSave={save} />
    );
  }
  return (
    <CameraStep
      page={count > 0 ? step.index + 1 : null}
      pageBefore={draft.pages[step.index - 1]}
      savedCount={savedCount}
      torch={torch}
      onTorch={setTorch}
      onPhoto={keep}
    />
  );
}
