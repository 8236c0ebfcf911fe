import type { AxiosRequestConfig } from "axios";
import { z, type ZodType } from "zod";
import { serverOrigin } from "../device/server-origin";
import { useConnection } from "../store/connection";
import { type Client, createClient } from "./http";

const clientFor = (token: string | null, onUnauthorized = () => {}) =>
  createClient({
    origin: serverOrigin,
    token,
    onUnauthorized,
    onReachable: (online) => online === useConnection.getState().online || useConnection.setState({ online }),
  });

let client = clientFor(null);

/** Sends every later call under this token, and drops the replies to calls made under the last one. */
export function switchToken(token: string | null, onUnauthorized?: () => void): Client {
  client.close();
  return (client = clientFor(token, onUnauthorized));
}

export const request = <T>(schema: ZodType<T>, config: AxiosRequestConfig) => client.request(schema, config);

/** For a call whose reply does not matter. */
export const send = (config: AxiosRequestConfig): Promise<unknown> => request(z.unknown(), config);

/** For a call that needs no session, and that outlasts a change of user. */
export const requestAsNobody = <T>(schema: ZodType<T>, config: AxiosRequestConfig) =>
  clientFor(null).request(schema, config);
