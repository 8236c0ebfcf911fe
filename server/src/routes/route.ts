// A route is declared once. The same schemas then check its requests and describe it in OpenAPI.
import { idSchema } from "@tax-receipts/core";
import type { Request, Response } from "express";
import type { z } from "zod";
import type { Context } from "../context";
import type { Account } from "../services/accounts/account.service";
import { notFound } from "../services/api-error";

export interface Call<Body, Query> {
  context: Context;
  /** The caller. An open route has none. */
  account: Account;
  /** The path's `:id`, where it has one. */
  id: string;
  body: Body;
  query: Query;
  request: Request;
  response: Response;
}

export interface Route<Body = unknown, Query = unknown, Reply = unknown> {
  method: "get" | "post" | "put" | "patch" | "delete";
  path: string;
  summary: string;
  /** Needs no session. */
  open?: true;
  /** May hold its reply, and so takes none of the caller's turns. */
  waits?: true;
  body?: z.ZodType<Body>;
  query?: z.ZodType<Query>;
  /** The JSON reply. */
  reply?: z.ZodType<Reply>;
  /** Set where the request's body or the reply is a file. */
  binary?: "body" | "reply";
  /** Defaults to 200, or to 204 with no reply. */
  status?: number;
  handle(call: Call<Body, Query>): NoInfer<Reply> | Promise<NoInfer<Reply>>;
}

export const route = <Body, Query, Reply = void>(declared: Route<Body, Query, Reply>): Route => declared;

export const statusOf = ({ status, reply, binary }: Route) => status ?? (reply || binary === "reply" ? 200 : 204);

function idIn(request: Request): string {
  const { data, success } = idSchema.safeParse(request.params.id);
  if (!success && request.params.id) throw notFound("item");
  return data ?? "";
}

export const handlerFor = (context: Context, declared: Route) => async (request: Request, response: Response) => {
  const reply = await declared.handle({
    context,
    account: response.locals.account,
    id: idIn(request),
    body: declared.body?.parse(request.body ?? {}),
    query: declared.query?.parse(request.query),
    request,
    response: response.status(statusOf(declared)),
  });
  if (declared.reply) response.json(reply);
  else if (!response.headersSent) response.end();
};
