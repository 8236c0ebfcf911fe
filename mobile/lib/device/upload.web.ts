import type { AxiosRequestConfig } from "axios";
import { files } from "./files";

export const fileBody = async (name: string): Promise<AxiosRequestConfig> => ({ data: await files.read(name) });
