import { expect, test } from "vitest";
import { thisFy } from "../support/client";
import { claim, invoice } from "../support/invoices";
import { useServer } from "../support/server";

const server = useServer();

const exportOf = (user, fy = thisFy()) => user.must("POST", "/exports", { fy, format: "zip" });
const factOf = ({ report }, name) => report.facts.find((fact) => fact.name === name).value;

test("a report names the taxpayer and what waits, and lists only the originals that it rests on", async () => {
  const user = await server.newUser({ subscribed: true });
  const { id } = await claim(user);
  await user.analyse(await invoice({ items: [["Stethoscope", 9000]] }));
  const job = await exportOf(user);
  expect(factOf(job, "Taxpayer")).toBe(user.email);
  expect(job.report.waiting).toBe("These totals may still change: 1 receipt to review.");
  expect(job.originals).toMatchObject([{ documentId: id, isStored: true, holdsTfn: false }]);
});

test("a past year keeps its occupation after the profile changes", async () => {
  const user = await server.newUser({ subscribed: true });
  await claim(user, { date: `${thisFy()}-06-30` });
  await user.must("PUT", "/profile", {
    occupation: "other",
    occupationOther: "Beekeeper",
    secondOccupation: "teacher",
    employmentType: "employee",
    currentFy: thisFy(),
    disclaimerAcceptedAt: new Date().toISOString(),
  });
  expect(factOf(await exportOf(user), "Occupation")).toMatch(/^Beekeeper; Teach/);
  expect(factOf(await exportOf(user, thisFy() - 1), "Occupation")).toMatch(/^Nurse/);
});
