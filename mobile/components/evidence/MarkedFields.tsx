import { type Document, locatedFieldSchema } from "@tax-receipts/core";
import { Fragment } from "react";
import { t } from "@/lib/i18n";
import { Excerpt } from "./Excerpt";
import { RunnerUp } from "./RunnerUp";
import { useEvidence } from "./useEvidence";

/** Each field that is in doubt as it stands on the receipt, with what else it might be. */
export function MarkedFields({ document }: { document: Document }) {
  const evidence = useEvidence(document);
  if (!evidence) return null;
  const marked = locatedFieldSchema.options.filter((name) => document.doubtfulFields.includes(name));
  return marked.map((name) => {
    const region = evidence.regions[name];
    const label = t("evidence.where", { name: t(`documents.doubtField.${name}`) });
    return (
      <Fragment key={name}>
        {region && <Excerpt document={document} region={region} label={label} size="strip" />}
        <RunnerUp document={document} evidence={evidence} name={name} />
      </Fragment>
    );
  });
}
