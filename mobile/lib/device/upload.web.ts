import type { AxiosRequestConfig } from "axios";
import { readFile } from "./files.web";

export const fileBody = async (name: string): Promise<AxiosRequestConfig> => ({ data: await readFile(name) });
