import i18next from "i18next";
import auth from "./en-AU/auth.json";
import capture from "./en-AU/capture.json";
import chat from "./en-AU/chat.json";
import common from "./en-AU/common.json";
import deductions from "./en-AU/deductions.json";
import documents from "./en-AU/documents.json";
import evidence from "./en-AU/evidence.json";
import exportTexts from "./en-AU/exports.json";
import home from "./en-AU/home.json";
import inbox from "./en-AU/inbox.json";
import kinds from "./en-AU/kinds.json";
import paywall from "./en-AU/paywall.json";
import records from "./en-AU/records.json";
import review from "./en-AU/review.json";
import settings from "./en-AU/settings.json";
import triage from "./en-AU/triage.json";
import waiting from "./en-AU/waiting.json";
import year from "./en-AU/year.json";

const translation = {
  auth,
  capture,
  chat,
  common,
  deductions,
  documents,
  evidence,
  exports: exportTexts,
  home,
  inbox,
  kinds,
  paywall,
  records,
  review,
  settings,
  triage,
  waiting,
  year,
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.init({
  lng: "en-AU",
  resources: { "en-AU": { translation } },
  initAsync: false,
  // React renders strings as text, so escaping here would show "&amp;".
  interpolation: { escapeValue: false },
});

export const { t } = i18next;
