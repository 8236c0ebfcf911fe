import axios, { AxiosHeaders, type AxiosRequestConfig } from "axios";
import { fileAt } from "./files";

/** Streams the file from disk as axios's transport, so that its reply is checked like any other. */
export const fileBody = async (name: string): Promise<AxiosRequestConfig> => ({
  async adapter(config) {
    const { status, headers, body } = await fileAt(name).upload(axios.getUri(config), {
      httpMethod: "PUT",
      headers: config.headers.toJSON(true) as Record<string, string>,
      signal: config.signal as AbortSignal,
      onProgress: ({ bytesSent: loaded, totalBytes: total }) =>
        config.onUploadProgress?.({ loaded, total, progress: loaded / total, bytes: 0, lengthComputable: true }),
    });
    const lowerCased = Object.entries(headers).map(([header, value]) => [header.toLowerCase(), value]);
    return { config, status, statusText: "", data: body, headers: new AxiosHeaders(Object.fromEntries(lowerCased)) };
  },
});
