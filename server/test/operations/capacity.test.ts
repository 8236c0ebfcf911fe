import { randomUUID } from "node:crypto";
import { request } from "node:http";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { withFiles } from "../inbox/mails";
import { addressOf, deliver } from "../inbox/smtp";
import { until } from "../support/client";
import { EMBEDDED } from "../support/environment";
import { invoice } from "../support/invoices";
import { useServer } from "../support/server";

const server = useServer({ ...EMBEDDED, DAILY_ALLOWANCE_MB: "1" });
const pdf = await invoice();
const padded = (bytes) => Buffer.concat([pdf, Buffer.alloc(bytes, " ")]);

async function blankDocument(user) {
  const document = { id: randomUUID(), source: "camera", mimeType: "application/pdf", createdAt: new Date() };
  return (await user.must("POST", "/documents", document)).document.id;
}

test("past the day's allowance uploads and mail are put off, each by itself and for that user only", async () => {
  const [user, other] = [await server.newUser(), await server.newUser()];
  const address = await addressOf(user);
  expect(await deliver(server, address, withFiles(padded(1.1e6)))).toBe(250);
  expect(await deliver(server, address, withFiles(pdf))).toBe(450);

  await user.upload(padded(1.1e6));
  const id = await blankDocument(user);
  const refused = await user.call("PUT", `/documents/${id}/file`, pdf);
  expect(refused).toMatchObject({ status: 429, body: { error: { code: "allowance_used" } } });
  expect(Number(refused.headers.get("retry-after"))).toBeGreaterThan(80_000);
  expect((await other.analyse(pdf)).status).toBe("analysed");

  await server.context().db.execute("update rate_counters set resets_at = now() - interval '1 second'");
  expect((await user.call("PUT", `/documents/${id}/file`, pdf)).status).toBe(200);
  expect((await user.analyse(pdf)).status).toBe("analysed");
});

test("below the floor of free space only reading and deleting go on, until there is room", async () => {
  const user = await server.newUser();
  const [{ id }, address] = [await user.analyse(pdf), await addressOf(user)];
  const { settings } = server.context();
  const floor = settings.MIN_FREE_MB;
  onTestFinished(() => void (settings.MIN_FREE_MB = floor));

  settings.MIN_FREE_MB = Infinity;
  expect(await user.must("GET", "/health")).toMatchObject({ disk: "full" });
  const refused = await user.call("PATCH", `/documents/${id}`, { totalCents: 100 });
  expect(refused).toMatchObject({ status: 503, body: { error: { code: "disk_full" } } });
  expect(await deliver(server, address, withFiles(pdf))).toBe(451);
  expect((await user.call("GET", (await user.document(id)).previewUrl)).status).toBe(200);
  await user.must("DELETE", `/documents/${id}`);
  await until(() => server.logLines.some((line) => line.includes("the disk is full")));

  settings.MIN_FREE_MB = floor;
  expect(await user.must("GET", "/health")).toMatchObject({ disk: "ok" });
  expect((await user.analyse(pdf)).status).toBe("analysed");
});

describe("files in flight", () => {
  test("a thumbnail is made once, however many ask for it", async () => {
    const user = await server.newUser();
    const { previewUrl } = await user.analyse(pdf);
    const preview = vi.spyOn(server.context().reader, "preview");
    const replies = await Promise.all(Array.from({ length: 10 }, () => user.call("GET", `${previewUrl}&width=200`)));
    expect(new Set(replies.map(({ status, bytes }) => `${status} ${bytes.length}`)).size).toBe(1);
    expect(preview).toHaveBeenCalledOnce();
    expect((await user.call("GET", `${previewUrl}&width=400`)).bytes.length).toBeGreaterThan(replies[0].bytes.length);
  });

  test("uploads that stall hold up no other user, and free their turns when they are dropped", async () => {
    const [staller, other] = [await server.newUser(), await server.newUser()];
    const path = `/api/documents/${await blankDocument(staller)}/file`;
    const headers = { authorization: `Bearer ${staller.token}`, "content-length": 1000 };
    const stalled = Array.from({ length: 60 }, () => request(server.url + path, { method: "PUT", headers }));
    for (const upload of stalled) upload.on("error", () => {}).write("%PDF");
    expect((await other.analyse(pdf)).status).toBe("analysed");
    for (const upload of stalled) upload.destroy();
    expect((await staller.analyse(pdf)).status).toBe("analysed");
  });
});
