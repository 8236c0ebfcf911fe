import { FILE_EXTENSIONS } from "@tax-receipts/core";
import { Banner, Button, confirm, Group, Icon, Row } from "@/components/ui";
import { shareFile } from "@/lib/device/share-out";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { eraseRescued, rescuedFile, useDeletion } from "@/lib/store/deletion";
import { Refusal } from "@/lib/sync/refusal";

export function DeletedNotice() {
  const { justDeleted, rescued } = useDeletion();
  const count = rescued.length;

  const [share] = useAction(async (name: string, title: string) => {
    const file = await rescuedFile(name);
    if (!file) throw new Refusal("file_missing");
    await shareFile({ ...file, name: `${title}.${FILE_EXTENSIONS[file.mimeType]}` });
  });
  const [erase] = useAction(async () => {
    const confirmed = await confirm({
      title: t("auth.deleted.eraseTitle", { count }),
      message: t("auth.deleted.eraseMessage"),
      confirmLabel: t("auth.deleted.eraseConfirm"),
      destructive: true,
    });
    if (confirmed) await eraseRescued();
  });

  if (count === 0) {
    return (
      justDeleted && <Banner icon="trash-outline" title={t("auth.deleted.title")} text={t("auth.deleted.erased")} />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="trash-outline"
      title={t("auth.deleted.title")}
      text={t("auth.deleted.unsent", { count })}
    >
      <Group>
        {rescued.map((name, index) => {
          const title = t("auth.deleted.receipt", { number: index + 1 });
          const right = <Icon name="share-outline" color="muted" />;
          return (
            <Row key={name} icon="document-outline" title={title} right={right} onPress={() => share(name, title)} />
          );
        })}
      </Group>
      <Button label={t("auth.deleted.erase", { count })} variant="secondary" onPress={erase} />
    </Banner>
  );
}
