import { describe, expect, test } from "vitest";
import { findOriginals } from "../../src/services/inbox/meaning/quoted";
import { bodyOf, readLetters } from "./letters";
import { PERSON, RECEIPT_HTML, SHOP } from "./mails";

const cellsOf = (rows) => rows.map((row) => row.cells).filter((cells) => cells.length > 0);

describe("forwards", () => {
  const escaped = SHOP.replace("<", "&lt;");
  const sent = { from: PERSON, date: "2025-07-03", subject: "Fwd: Your order" };
  const original = (content, heading = sent) => findOriginals(heading, bodyOf(content).rows)[0];

  test.each([
    [
      "Gmail",
      `<div>The $120 one</div><div>---------- Forwarded message ---------<br>From: <b>${escaped}</b><br>Date: 28 June 2025<br>Subject: Your order<br>To: sam</div>${RECEIPT_HTML}`,
    ],
    [
      "Outlook, with no marker",
      `<p>Sam</p><hr><div><b>From:</b> ${escaped}<br><b>Sent:</b> 28 June 2025<br><b>To:</b> Sam<br><b>Subject:</b> Your order</div>${RECEIPT_HTML}`,
    ],
    [
      "Apple Mail",
      `<div>Begin forwarded message:</div><blockquote><div><b>From: </b>${escaped}<br></div><div><b>Subject: </b>Your order<br></div><div><b>Date: </b>28 June 2025<br></div>${RECEIPT_HTML}</blockquote>`,
    ],
    [
      "Thunderbird",
      `<table><tr><th>Subject: </th><td>Your order</td></tr><tr><th>Date: </th><td>28 June 2025</td></tr><tr><th>From: </th><td>${escaped}</td></tr></table>${RECEIPT_HTML}`,
    ],
    [
      "Yahoo's app",
      `<p>Begin forwarded message:</p><p>On 28 June 2025, 4:22 pm, ${escaped} wrote:</p><blockquote>${RECEIPT_HTML}</blockquote>`,
    ],
    [
      "old Outlook",
      "-----Original Message-----\nFrom: Quokka Stationery [mailto:orders@quokka.example]\nSent: 28 June 2025\nSubject: Your order\n\nQuokka Stationery\nTotal   $120.00",
    ],
    [
      "wrapped, quoted text",
      "> From: Quokka Stationery\n> <orders@quokka.example>\n> Date: 28 June 2025\n> Subject: Your order\n>\n> Quokka Stationery\n> Total   $120.00",
    ],
    [
      "Yahoo's plain text, on one line",
      `----- Forwarded Message ----- From: ${SHOP}To: "sam" <sam@home.example>Sent: Saturday, June 28, 2025, 04:22:10 PM GMT+10Subject: Your order Quokka Stationery\nTotal  $120.00`,
    ],
    [
      "a wrapped attribution",
      "On Sat, 28 Jun 2025 at 16:22, Quokka Stationery <\norders@quokka.example> wrote:\n> Quokka Stationery\n> Total   $120.00",
    ],
    [
      "a forward of a forward",
      `From: Kim <kim@home.example>\nDate: 1 July 2025\nSubject: FW: Your order\n\nYours\n\nFrom: ${SHOP}\nSent: 28 June 2025\nSubject: Your order\n\nQuokka Stationery\nTotal   $120.00`,
    ],
  ])("%s: the heading is the shop's, and the forwarder's note goes", (_, content) => {
    const { heading, rows } = original(content);
    expect(heading).toEqual({ from: SHOP, date: "2025-06-28", subject: "Your order" });
    expect(cellsOf(rows)[0]).toEqual(["Quokka Stationery"]);
    expect(cellsOf(rows).at(-1)).toEqual(["Total", "$120.00"]);
  });

  test("a shop's reply keeps the receipt above the mail that it quotes", () => {
    const reply = { from: SHOP, subject: "RE: My order" };
    const content = `Total $120.00\n\nFrom: ${PERSON}\nSent: 1 June 2025\nSubject: My order\n\nWas it $110.00?`;
    expect(original(content, reply).heading).toBe(reply);
  });

  test.each(["---------- Forwarded message ---------\n", ""])(
    "each receipt of a batch is kept, under %j",
    async (marker) => {
      const forwarded = (seller, total) =>
        `${marker}From: ${seller} <shop@sales.example>\nDate: 28 June 2025\nSubject: Receipt\n\n${seller}\nTax invoice\nLamp   $${total}\nTotal   $${total}\n\n`;
      const batch = forwarded("Deskly", "40.00") + forwarded("Paperworks", "65.00") + forwarded("Inkwell", "40.00");
      expect(await readLetters(batch, sent)).toMatchObject([
        { merchant: "Deskly", totalCents: 4000 },
        { merchant: "Paperworks", totalCents: 6500 },
        { merchant: "Inkwell", totalCents: 4000 },
      ]);
    },
  );

  test("a trip's From and To are not a mail's", () => {
    expect(original("Fare $30.00\nFrom: Airport\nTo: City\nDate: 28 June 2025\nTotal $30.00").heading).toBe(sent);
  });
});

describe("replies", () => {
  const header = `On 20 June 2025, 9:00 am, ${SHOP} wrote:`;
  const quote = "> Our quote:\n> First aid course   $600.00\n> Total   $600.00";
  const reply = { subject: "Re: First aid course", date: "2025-08-03" };

  test.each([
    ["Sorry, that should be $180.00, not $280.00.", true],
    ["Thanks, $280.00 is fine.", false],
  ])("%s above an invoice marks its total: %s", async (note, isMarked) => {
    const invoice = "> Tax invoice\n> First aid course   $280.00\n> Total   $280.00";
    const [{ totalCents, doubtfulFields }] = await readLetters(`${note}\n\n${header}\n${invoice}`, reply);
    expect([totalCents, doubtfulFields.includes("totalCents")]).toEqual([28000, isMarked]);
  });

  test.each([
    ["the shop's, above the quote", `We have your payment.\nTotal paid   $450.00\n\n${header}\n${quote}`, SHOP],
    ["the shop's, below the quote", `${header}\n${quote}\n\nTotal paid   $450.00`, SHOP],
    ["the shop's, with no header", `Total paid   $450.00\n\n${quote}`, SHOP],
    ["the buyer's", `Thanks, paid $450 today.\n\n${header}\n${quote}`, PERSON],
  ])("%s: what was paid counts, on the reply's day", async (_, text, from) => {
    expect(await readLetters(text, { ...reply, from })).toMatchObject([
      { merchant: "Quokka Stationery", totalCents: 45_000, docDate: "2025-08-03" },
    ]);
  });

  test("a passing amount does not displace the receipt that it quotes", async () => {
    const text = `Was the $5 postage included?\n\n${header}\n> Diary   $120.00\n> Total paid   $120.00`;
    expect(await readLetters(text, { ...reply, from: PERSON })).toMatchObject([{ totalCents: 12_000 }]);
  });

  test("a payment above an earlier one is marked for checking", async () => {
    const [fields] = await readLetters(`Total paid   $450.00\n\n${header}\n> Total paid   $150.00`, reply);
    expect(fields).toMatchObject({ totalCents: 45_000, doubtfulFields: expect.arrayContaining(["totalCents"]) });
  });
});

describe("payment services", () => {
  const from = "Finchpay <service@finchpay.example>";
  const total = "<table><tr><td>Tunic</td><td>$45.00</td></tr><tr><td>Total</td><td>$45.00</td></tr></table>";
  const mail = (words) => `<h1>Finchpay</h1>${words}${total}<p>Finchpay Pty Ltd ABN 51 824 753 556</p>`;

  test.each([
    "<p>You sent a payment of $45.00 AUD to Wardwear Co (sales@wardwear.example).</p>",
    "<p>You paid Wardwear Co $45.00</p>",
    "<p>You've made a $45.00 payment to Wardwear Co.</p>",
    "<p>Wardwear Co has received your payment.</p>",
    "<p>Thanks for your purchase at Wardwear Co on 20 August.</p>",
    "<table><tr><td>Merchant<br>Wardwear Co</td><td>Instructions to merchant<br>None</td></tr></table>",
    "<table><tr><td>Seller</td><td>Wardwear Co</td></tr></table>",
  ])("the seller is whoever was paid in %s", async (words) => {
    expect(await readLetters(mail(words), { from })).toMatchObject([{ merchant: "Wardwear Co", abn: null }]);
  });

  test.each([
    "We sent $45.00 to your card",
    "You paid $45.00 at checkout",
    "Paid $45.00 at 10:32 am",
    "We received your payment",
    "Payment of $45.00 to Visa ending 4410",
    "You paid $45.00 to Finchpay",
  ])("nobody else was paid in %s", async (words) => {
    expect(await readLetters(mail(`<p>${words}</p>`), { from })).toMatchObject([{ abn: "51824753556" }]);
  });
});

describe("several orders", () => {
  const order = (number, item, price) => `Order #${number}\n${item}   $${price}\nOrder total   $${price}\n`;
  const both = `Thanks for shopping.\n${order(4471, "Fob watch", "26.00")}${order(4472, "Pen torch", "15.00")}`;
  const totals = async (text) => (await readLetters(text)).map(({ totalCents }) => totalCents);

  test("each is a letter of its own, whether or not their sum follows", async () => {
    expect(await totals(both)).toEqual([2600, 1500]);
    expect(await totals(`${both}\nGrand total   $41.00\nPaid by Visa   $41.00`)).toEqual([2600, 1500]);
  });

  test("they may be told apart by their sellers alone", async () => {
    const text = "Sold by Tickwell\nWatch   $26.00\nTotal   $26.00\nSold by Beamco\nTorch   $15.00\nTotal   $15.00";
    expect(await totals(text)).toEqual([2600, 1500]);
  });

  test("they stay together when the mail charges for more than both", async () => {
    expect(await totals(`${both}\nDelivery   $9.00\nGrand total   $50.00`)).toHaveLength(1);
  });

  test("an order that only mentions another is one", async () => {
    expect(await totals(`This replaces order 4470.\n${order(4471, "Fob watch", "26.00")}`)).toEqual([2600]);
  });
});

test("a body of many pages is read to its end", async () => {
  const text = `${"Washer   $1.00\n".repeat(600)}Total   $600.00`;
  const [{ totalCents, doubtfulFields }] = await readLetters(text);
  expect([totalCents, doubtfulFields.includes("totalCents")]).toEqual([60_000, false]);
});

test("an instalment's mail is from the shop whose order it pays for", async () => {
  const text = "Your payment of $50.00 for your Deskly order was successful\nPaid today   $50.00";
  expect(await readLetters(text, { from: "Laterpay <no@laterpay.example>" })).toMatchObject([{ merchant: "Deskly" }]);
});
