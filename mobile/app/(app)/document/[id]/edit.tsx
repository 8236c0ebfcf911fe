import { EditScreen } from "@/components/documents/EditScreen";
import { WithDocument } from "@/components/documents/WithDocument";

export default function DocumentEdit() {
  return <WithDocument screen={EditScreen} />;
}
