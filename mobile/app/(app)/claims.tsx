import { CLAIM_CATEGORIES, fySchema } from "@tax-receipts/core";
import { Redirect, useLocalSearchParams } from "expo-router";
import { z } from "zod";
import { ClaimList } from "@/components/records/ClaimList";
import { useYear } from "@/lib/hooks/useYear";

const paramsSchema = z.object({
  fy: z.string().transform(Number).pipe(fySchema),
  category: z.enum([...CLAIM_CATEGORIES, "business", "income"]),
  part: z.string().optional(),
});

export default function Claims() {
  const { data: params } = paramsSchema.safeParse(useLocalSearchParams());
  const { isOpen } = useYear();
  if (!params) return <Redirect href="/review" />;
  if (!isOpen(params.fy)) return <Redirect href="/paywall" />;
  return <ClaimList fy={params.fy} figure={params.category} part={params.part} />;
}
