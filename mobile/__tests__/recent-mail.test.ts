import { getMailPage } from "@/lib/api/inbox";
import { loadOlderMail, loadRecentMail, useRecentMail } from "@/lib/store/inbox";

jest.mock("@/lib/api/inbox");

function nextReply(ids: string, next: string | null) {
  const mail = [...ids].map((id) => ({
    id,
    status: "unpacked" as const,
    sender: null,
    subject: null,
    parts: [],
    receivedAt: "",
    isUnseen: false,
  }));
  jest.mocked(getMailPage).mockResolvedValueOnce({ mail, next });
}

const shown = () =>
  useRecentMail
    .getState()
    .list?.mail.map(({ id }) => id)
    .join("");

test("a refresh keeps older pages that join up, and never leaves a gap", async () => {
  nextReply("dc", "c");
  await loadRecentMail();
  nextReply("ba", null);
  await loadOlderMail("c");
  nextReply("ed", "d");
  await loadRecentMail();
  expect([shown(), useRecentMail.getState().list?.next]).toEqual(["edcba", null]);

  jest.mocked(getMailPage).mockRejectedValueOnce(new Error("offline"));
  await loadRecentMail();
  expect(shown()).toBe("edcba");

  nextReply("hg", "g");
  await loadRecentMail();
  expect([shown(), useRecentMail.getState().list?.next]).toEqual(["hg", "g"]);
});
