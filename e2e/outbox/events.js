// What a user, or the world, can do to a device whose app is open. Each event is its weight and its act.
import { mayClaimBoth, openConflicts, sydneyDate, yearRecordId, fyOf } from "@tax-receipts/core";
import { sha256 } from "./device.js";
import { decisionText, parts } from "./model.js";

const MINUTE = 60_000;
const TODAY = sydneyDate();
const SHARED_VEHICLES = ["1", "2"].map((digit) => `00000000-0000-4000-8000-00000000000${digit}`);

const when = (condition, weight) => (condition ? weight : 0);

function receiptEvents({ device: { name, app }, model, random, serial }, document) {
  const { id, lineItems } = document;
  const edit = (fields) => app.editDocument(id, fields, document);
  const editField = (field, value) => model.wrote(name, id, parts.field(field), value, edit({ [field]: value }));
  const line = random.pick(lineItems);
  function editLine(key, value) {
    const edited = lineItems.map((other) => (other === line ? { ...line, [key]: value } : other));
    model.wrote(name, id, parts.line(line.id, key), value, edit({ lineItems: edited }));
  }

  const mayClaim = !document.isRefund && document.totalCents !== null;
  const deduction = random.pick(document.deductions);
  // A share that stays as it was is no change, and would rightly give way to another device's.
  const workUsePct = [serial % 100, 100].find((share) => share !== deduction?.workUsePct);
  const decision = { workUsePct, userDecision: random.chance(0.8) ? "accepted" : "rejected" };
  // A private item is claimed by giving it a category.
  const asWork = deduction?.category === "none" && { category: "D5" };
  const decided = (claimId, saved) => model.wrote(name, id, parts.claim(claimId), decisionText(decision), saved);
  const conflict = random.pick(openConflicts(document));

  return {
    editMerchant: [2, () => editField("merchant", `Shop ${serial}`)],
    editTotal: [3, () => editField("totalCents", 9000 + random.below(5) * 1000 + serial)],
    renameLine: [when(line, 2), () => editLine("description", `Item ${serial}`)],
    repriceLine: [when(line, 2), () => editLine("amountCents", 1000 + serial)],
    removeLine: [
      when(line, 0.5),
      () => model.swept(name, id, edit({ lineItems: lineItems.filter((other) => other !== line) })),
    ],
    markRefund: [1, () => model.swept(name, id, edit({ isRefund: !document.isRefund }))],
    decide: [
      when(mayClaim && deduction, 6),
      () =>
        decided(
          deduction.id,
          app.editDeductions([{ documentId: id, deductionId: deduction.id, edit: { ...decision, ...asWork } }]),
        ),
    ],
    addDeduction: [
      when(mayClaim, 2),
      () => {
        const claim = { id: random.id(), documentId: id, category: "D5", baseCents: 100, ...decision };
        decided(claim.id, app.addDeduction(claim));
      },
    ],
    settle: [
      when(conflict, 4),
      () => {
        const side = random.pick(["kept", "other", mayClaimBoth(document, conflict) ? "both" : "other"]);
        model.swept(name, id, app.settleConflict(document, conflict.id, side));
      },
    ],
    delete: [0.5, () => model.deleted(name, id, app.deleteDocuments([id]))],
  };
}

function recordEvents({ device: { name, app }, recordModel, random, serial }) {
  const records = app.view.records.filter(({ kind }) => kind === "vehicle" || kind === "trip");
  const vehicle = random.pick(records.filter(({ kind }) => kind === "vehicle"));
  const record = random.pick(records);
  function save(input) {
    const note = `Note ${serial}`;
    const part = { id: input.id, name: "note", read: (saved) => saved.note };
    recordModel.wrote(name, part, note, app.saveRecords([{ ...input, note }]));
  }
  function chooseShare() {
    const [fy, vehicleId, share] = [fyOf(TODAY), random.pick(SHARED_VEHICLES), serial % 101];
    const year = { id: yearRecordId(fy), kind: "year", fy, vehicleShares: { [vehicleId]: share } };
    const part = { id: year.id, name: `share of ${vehicleId}`, read: (saved) => saved.vehicleShares[vehicleId] };
    recordModel.wrote(name, part, share, app.saveRecords([year]));
  }
  const trip = { kind: "trip", date: TODAY, km: 12, purpose: "Home visit" };
  return {
    addVehicle: [vehicle ? 0.3 : 2, () => save({ id: random.id(), kind: "vehicle", name: "Corolla", isCar: true })],
    addTrip: [when(vehicle, 2), () => save({ ...trip, id: random.id(), vehicleId: vehicle.id })],
    editRecord: [when(record, 1.5), () => save(record)],
    deleteRecord: [when(record, 1.5), () => recordModel.deleted(name, record.id, app.deleteRecords([record.id]))],
    chooseShare: [1.5, chooseShare],
  };
}

export function discard({ device: { name, app }, model, recordModel }, { id }) {
  recordModel.discarded(name, id);
  const discarded = app.discard(id);
  model.swept(name, id, discarded);
  discarded.catch(() => {});
}

export function eventsFor(scene) {
  const { device, model, random, account } = scene;
  const { name, app } = device;
  const document = random.pick(app.view.documents);
  const refused = app.view.waiting.find(({ canDiscard }) => canDiscard);
  function capture() {
    const id = random.id();
    const file = Buffer.concat([random.pick(account.pdfs), Buffer.from(`\n%${id}`)]);
    model.captured(name, id, sha256(file), app.addDocument({ id, file, source: "share" }));
  }
  return {
    ...(document && receiptEvents(scene, document)),
    ...recordEvents(scene),
    capture: [document ? 1.5 : 6, capture],
    discard: [when(refused, 2), () => discard(scene, refused)],
    read: [3, account.readOne],
    retry: [0.5, () => void app.retryAllFailed().catch(() => {})],
    foreground: [4, () => void app.sync().catch(() => {})],
    wait: [6, () => app.clock.advance(random.pick([500, 15_000, MINUTE, 30 * MINUTE]))],
    network: [device.network ? 8 : 2, () => (device.network = device.network ? null : random.pick(["down", "portal"]))],
    expireToken: [0.5, () => device.expireToken()],
  };
}
