import { errorReplySchema } from "@tax-receipts/core";
import { z } from "zod";
import manifest from "../../../package.json";
import { type Route, statusOf } from "./route";

const FILE_CONTENT = { "application/octet-stream": {} };

const jsonContent = (schema: z.ZodType, io: "input" | "output") => ({
  "application/json": { schema: z.toJSONSchema(schema, { io }) },
});

function parametersOf({ path, query }: Route) {
  const { properties = {}, required = [] } = query ? z.toJSONSchema(query, { io: "input" }) : {};
  const id = { name: "id", in: "path", required: true, schema: { type: "string", format: "uuid" } };
  return [
    ...(path.includes(":id") ? [id] : []),
    ...(path.includes(":fy") ? [{ ...id, name: "fy", schema: { type: "integer" } }] : []),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: "query",
      required: required.includes(name),
      schema,
    })),
  ];
}

function operationOf(route: Route) {
  const { summary, open, body, reply, binary } = route;
  const sent = binary === "body" ? FILE_CONTENT : body && jsonContent(body, "input");
  const answered = binary === "reply" ? FILE_CONTENT : reply && jsonContent(reply, "output");
  return {
    summary,
    security: open ? [] : [{ session: [] }],
    parameters: parametersOf(route),
    requestBody: sent && { required: true, content: sent },
    responses: {
      [statusOf(route)]: { description: "Done", content: answered },
      default: { $ref: "#/components/responses/Error" },
    },
  };
}

export function describeApi(routes: Route[]) {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/, "{$1}");
    paths[path] = { ...paths[path], [route.method]: operationOf(route) };
  }
  return {
    openapi: "3.1.0",
    info: { title: "Tax Receipt Assistant", version: manifest.version },
    servers: [{ url: "/api" }],
    paths,
    components: {
      securitySchemes: { session: { type: "http", scheme: "bearer" } },
      responses: { Error: { description: "Refused or failed", content: jsonContent(errorReplySchema, "output") } },
    },
  };
}
