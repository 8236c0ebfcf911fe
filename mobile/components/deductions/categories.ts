import { categorySchema } from "@tax-receipts/core";
import { t } from "@/lib/i18n";

export const CATEGORY_OPTIONS = categorySchema.options.map((value) => ({
  value,
  label: t(`common.category.${value}`),
}));
