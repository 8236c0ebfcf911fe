import { carKmLimit, formatMoney, type VehicleYear, type Year, type YearChoices } from "@tax-receipts/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Button, Card, Icon, Inline, Section, Text, Touchable } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { measureText } from "@/lib/records/diary";
import { saveChoices } from "@/lib/store/records";
import { space, TOUCH } from "@/lib/theme";
import { openDiary, openRecord } from "./routes";

/** Both methods in dollars, for each car and for home. */
export function Methods({ year: { fy, vehicles, home } }: { year: Year }) {
  const [choose] = useAction((choices: YearChoices) => saveChoices(fy, choices));
  const cars = vehicles.filter(({ vehicle }) => vehicle.isCar);
  const showsHome = home.hours > 0 || home.actualCents > 0 || home.isChosen;
  if (!cars.length && !showsHome) return null;
  return (
    <Section label={t("records.methods.label")}>
      {cars.map((car) => (
        <Comparison
          key={car.vehicle.id}
          title={car.vehicle.name}
          offers={carOffers(car)}
          used={car.method}
          isChosen={car.isChosen}
          onChoose={(method) => choose({ carMethods: { [car.vehicle.id]: method } })}
        >
          <Button
            label={t("records.methods.editVehicle")}
            variant="link"
            onPress={() => openRecord("vehicle", car.vehicle.id)}
          />
        </Comparison>
      ))}
      {showsHome && (
        <Comparison
          title={t("records.methods.home")}
          offers={homeOffers(home)}
          used={home.method}
          isChosen={home.isChosen}
          onChoose={(homeMethod) => choose({ homeMethod })}
        >
          <Button label={t("records.home.list")} variant="link" onPress={() => openDiary("home")} />
        </Comparison>
      )}
    </Section>
  );
}

type AnyMethod = VehicleYear["method"] | Year["home"]["method"];

interface Offer<Method> {
  method: Method;
  text: string;
  /** Null where the year has no rate for it. */
  cents: number | null;
  isProvisional?: boolean;
}

function carOffers({ km, kmCents, costsCents, sharePct }: VehicleYear): Offer<"km" | "logbook">[] {
  const kmText = t(km > carKmLimit ? "records.methods.kmCapped" : "records.methods.kmText", { km, limit: carKmLimit });
  const shareText =
    sharePct === null ? t("records.methods.noShare") : t("records.methods.shareText", { percent: sharePct });
  return [
    { method: "km", text: kmText, cents: kmCents },
    { method: "logbook", text: shareText, cents: costsCents },
  ];
}

function homeOffers({ hours, fixedCents, actualCents, isProvisional }: Year["home"]): Offer<"fixed" | "actual">[] {
  const fixedText = t("records.methods.fixedText", { hours: measureText("home", hours) });
  return [
    { method: "fixed", text: fixedText, cents: fixedCents, isProvisional },
    { method: "actual", text: t("records.methods.actualText"), cents: actualCents },
  ];
}

interface ComparisonProps<Method> {
  title: string;
  offers: Offer<Method>[];
  used: AnyMethod;
  isChosen: boolean;
  /** Null leaves the choice to whichever gives more. */
  onChoose: (method: Method | null) => void;
  children: ReactNode;
}

function Comparison<Method extends AnyMethod>(props: ComparisonProps<Method>) {
  const { title, offers, used, isChosen, onChoose, children } = props;
  return (
    <Card role="radiogroup" aria-label={title}>
      <Text variant="strong">{title}</Text>
      {offers.map((offer) => (
        <OfferRow
          key={offer.method}
          offer={offer}
          isUsed={offer.method === used}
          onPress={() => onChoose(offer.method)}
        />
      ))}
      {!isChosen && (
        <Text variant="small" color="muted">
          {t("records.methods.best")}
        </Text>
      )}
      <Inline wrap gap={space.lg}>
        {children}
        {isChosen && <Button label={t("records.methods.useBest")} variant="link" onPress={() => onChoose(null)} />}
      </Inline>
    </Card>
  );
}

function OfferRow({ offer, isUsed, onPress }: { offer: Offer<AnyMethod>; isUsed: boolean; onPress: () => void }) {
  const { method, text, cents, isProvisional } = offer;
  return (
    <Touchable role="radio" aria-checked={isUsed} disabled={cents === null} onPress={onPress}>
      <Inline gap={space.md} style={{ minHeight: TOUCH }}>
        <Icon name={isUsed ? "radio-button-on" : "radio-button-off"} size={24} color={isUsed ? "selected" : "muted"} />
        <View style={{ flex: 1 }}>
          <Inline wrap gap={6}>
            <Text>{t(`records.methods.${method}`)}</Text>
            {isUsed && <Badge label={t("records.methods.used")} tone="success" />}
            {isProvisional && <Badge label={t("records.guide.provisional")} tone="warning" />}
          </Inline>
          <Text variant="small" color="muted">
            {cents === null ? t("records.methods.noRate") : text}
          </Text>
        </View>
        {cents !== null && (
          <Text variant="strong" figures>
            {formatMoney(cents)}
          </Text>
        )}
      </Inline>
    </Touchable>
  );
}
