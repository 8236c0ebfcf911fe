import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { unzipSync } from "fflate";
import { openLargeFile } from "@/lib/device/large-file";
import { outgoingFile } from "@/lib/device/share-out";
import { startZip } from "@/lib/export/zip";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const sharedOut = () => outgoingFile("none").parentDirectory.parentDirectory;
const sharedNames = () =>
  sharedOut()
    .list()
    .flatMap((folder) => folder.list().map(({ name }) => name));

it("shares a ZIP that was written piece by piece", async () => {
  const entries = { "report.pdf": Uint8Array.of(1, 2, 3), "Originals/001 Phở.jpg": Uint8Array.of(4, 5) };
  const zip = startZip();
  const file = await openLargeFile("pack.zip", "application/zip");
  for (const [name, bytes] of Object.entries(entries)) await file.append(zip.add(name, bytes));
  await file.append(zip.end());
  await file.share();
  expect(unzipSync(await new File(shareAsync.mock.calls[0][0]).bytes())).toEqual(entries);
});

it("leaves nothing of a file that is discarded", async () => {
  const file = await openLargeFile("half.zip", "application/zip");
  await file.append([Uint8Array.of(1)]);
  expect(sharedNames()).toContain("half.zip");
  await file.discard();
  expect(sharedNames()).not.toContain("half.zip");
});
