import { t } from "@/lib/i18n";
import { useOnline } from "@/lib/store/connection";
import { makeStyles, space } from "@/lib/theme";
import { Icon } from "./Icon";
import { Inline } from "./Inline";
import { Text } from "./Text";

export function OfflineBanner() {
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Inline role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="smallStrong" color="warning">
        {t("common.offline")}
      </Text>
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    justifyContent: "center",
    paddingVertical: 6,
    paddingHorizontal: space.lg,
    backgroundColor: colors.warningSoft,
  },
}));
