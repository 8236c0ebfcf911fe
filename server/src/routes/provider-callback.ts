import type { Request, RequestHandler } from "express";
import type { Context } from "../context";
import { relayAddress } from "../services/accounts/oidc-attempt";

export const originOf = (request: Request) => `${request.protocol}://${request.host}`;

/** A browser comes here from the sign-in provider, with a query or a posted form, and is sent on to the app. */
export const providerCallback =
  (context: Context): RequestHandler =>
  (request, response) =>
    response.redirect(303, relayAddress(context, originOf(request), request.body ?? request.query));
