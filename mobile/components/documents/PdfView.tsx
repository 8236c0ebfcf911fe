import type { Document } from "@tax-receipts/core";
import { useState } from "react";
import Pdf from "react-native-pdf";
import { LoadingState } from "@/components/ui";
import { useOriginal } from "@/lib/store/files";
import { useColors } from "@/lib/theme";
import { NoPreview } from "./ZoomablePage";

export function PdfView({ document }: { document: Document }) {
  const colors = useColors();
  const { uri, failed } = useOriginal(document);
  const [broken, setBroken] = useState(false);
  if (failed || broken) return <NoPreview />;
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
