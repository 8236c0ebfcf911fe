import { router } from "expo-router";
import { Banner, EmptyState, ErrorState, LoadingState, Text } from "@/components/ui";
import { getUnseenMail } from "@/lib/api/inbox";
import { t } from "@/lib/i18n";
import { useInbox } from "@/lib/store/inbox";
import { MailSummary } from "./MailSummary";
import { useLiveRemote } from "./useLiveRemote";

/** For Home. */
export function UnseenMailBanner() {
  const count = useInbox(({ inbox }) => inbox?.unseenMail);
  if (!count) return null;
  return (
    <Banner
      tone="warning"
      icon="mail-unread-outline"
      title={t("inbox.unseen.count", { count })}
      text={t("inbox.unseen.hint")}
      onPress={() => router.push("/inbox/unseen")}
    />
  );
}

/** Each mail leaves this list once it is opened, and an older one moves up. */
export function UnseenMail() {
  const { data, error, reload } = useLiveRemote(getUnseenMail);
  if (!data) return error ? <ErrorState text={error} onRetry={reload} /> : <LoadingState />;
  if (data.mail.length === 0) {
    return (
      <EmptyState icon="mail-open-outline" title={t("inbox.unseen.emptyTitle")} text={t("inbox.unseen.emptyText")} />
    );
  }
  return (
    <>
      <Text color="muted">{t("inbox.unseen.intro")}</Text>
      {data.mail.map((mail) => (
        <MailSummary key={mail.id} mail={mail} onPress={() => router.push(`/inbox/${mail.id}`)} />
      ))}
    </>
  );
}
