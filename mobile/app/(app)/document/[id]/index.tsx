import { DetailScreen } from "@/components/documents/DetailScreen";
import { WithDocument } from "@/components/documents/WithDocument";

export default function DocumentDetail() {
  return <WithDocument screen={DetailScreen} />;
}
