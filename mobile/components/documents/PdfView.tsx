import type { Document } from "@tax-receipts/core";
import { useState } from "react";
import Pdf from "react-native-pdf";
import { LoadingState } from "@/components/ui";
import { useOriginal } from "@/lib/store/files";
import { useColors } from "@/lib/theme";
import { PdfPages } from "./PdfPages";

export function PdfView({ document }: { document: Document }) {
  const colors = useColors();
  const { uri, failed } = useOriginal(document);
  const [broken, setBroken] = useState(false);
  if (failed || broken) return <PdfPages document={document} />;
  if (!uri) return <LoadingState />;
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      maxScale={5}
      onError={() => setBroken(true)}
      style={{ flex: 1, backgroundColor: colors.viewer }}
    />
  );
}
