export { EquipmentList as default } from "@/components/records/EquipmentList";
