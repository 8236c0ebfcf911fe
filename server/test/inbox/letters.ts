import { readBody } from "../../src/services/inbox/body/read";
import { lettersOf } from "../../src/services/inbox/meaning/letter";
import { tasks } from "../../src/services/inbox/thread";
import { TODAY } from "../fields/printed";
import { SHOP } from "./mails";

export const bodyOf = (content) =>
  readBody(content.startsWith("<") ? { html: content, text: "" } : { html: "", text: content });

/** The PDF and the transcript of each document that this HTML or plain text would make. */
export const drawLetters = (content, heading = {}) =>
  Promise.all(lettersOf({ from: SHOP, subject: "Your order", ...heading }, bodyOf(content)).map(tasks.draw));

export const readLetters = async (content, heading) =>
  (await drawLetters(content, heading)).map(({ transcript }) => tasks.read(transcript, TODAY).fields);
