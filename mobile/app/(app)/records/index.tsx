export { RecordsOverview as default } from "@/components/records/RecordsOverview";
