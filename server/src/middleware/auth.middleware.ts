import type { Request, RequestHandler } from "express";
import type { Context } from "../context";
import { authenticate } from "../services/accounts/session.service";
import { notSignedIn } from "../services/api-error";

export function bearerToken(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.get("authorization") ?? "")?.[1];
  if (!token) throw notSignedIn();
  return token;
}

export const requireSession =
  ({ db, reader }: Context): RequestHandler =>
  async (request, response, next) => {
    response.locals.account = await authenticate(db, bearerToken(request));
    reader.wake();
    next();
  };
