import type { Document } from "@tax-receipts/core";
import { router } from "expo-router";

export const openEditor = ({ id }: Document) => router.push(`/document/${id}/edit`);
