import { localDate, recordsOfKind, type Trip } from "@tax-receipts/core";
import { router } from "expo-router";
import { useState } from "react";
import { Button, Row, Sheet, Text, toast } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { DIARY_ICONS, isLoggedToday, measureText } from "@/lib/records/diary";
import { saveRecord, useRecords } from "@/lib/store/records";

const openCopy = () => router.push("/records/trip?repeat=1");

/** The latest trip again, in two taps. While a logbook is being kept it opens the form, for the odometer readings. */
export function RepeatTrip({ last }: { last: Trip }) {
  const { km, purpose, vehicleId, forBusiness } = last;
  const vehicle = recordsOfKind(useRecords(), "vehicle").find(({ id }) => id === vehicleId);
  const [asking, setAsking] = useState(false);
  const [record, recording] = useAction(async () => {
    await saveRecord({ kind: "trip", date: localDate(), km, purpose, vehicleId, forBusiness });
    setAsking(false);
    toast.success(t("records.trip.recorded"));
  });
  function change() {
    setAsking(false);
    openCopy();
  }

  const summary = [purpose, measureText("trip", km), vehicle?.name].filter(Boolean).join(" · ");
  const isToday = last.date === localDate();
  return (
    <>
      <Row
        icon={DIARY_ICONS.trip}
        title={t("records.trip.again")}
        subtitle={summary}
        onPress={isLoggedToday(vehicle) ? openCopy : () => setAsking(true)}
      />
      {asking && (
        <Sheet title={t("records.trip.again")} onClose={() => setAsking(false)}>
          <Text variant="strong">{summary}</Text>
          <Text variant="small" color={isToday ? "warning" : "muted"}>
            {t(isToday ? "records.trip.already" : "records.trip.rule")}
          </Text>
          <Button
            label={t(isToday ? "records.trip.againOnceMore" : "records.trip.againToday")}
            busy={recording}
            onPress={record}
          />
          <Button label={t("records.trip.change")} variant="secondary" onPress={change} />
        </Sheet>
      )}
    </>
  );
}
