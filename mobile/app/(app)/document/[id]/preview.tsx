import { PreviewScreen } from "@/components/documents/PreviewScreen";
import { WithDocument } from "@/components/documents/WithDocument";

export default function DocumentPreview() {
  return <WithDocument screen={PreviewScreen} />;
}
