export { TfnEditor as default } from "@/components/settings/TfnEditor";
