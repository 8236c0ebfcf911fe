import type { ReactNode } from "react";

/** What surrounds the app in a browser. A phone runs one copy of it, which its store keeps up to date. */
export const Shell = ({ children }: { children: ReactNode }) => children;
