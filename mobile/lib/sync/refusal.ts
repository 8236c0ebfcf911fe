import { FILE_REFUSALS } from "@tax-receipts/core";

const SENTENCES = {
  ...FILE_REFUSALS,
  file_unreadable: "This file could not be read. Save it to your phone, then use Import PDF or photo.",
  file_missing: "This receipt's file is no longer on this phone.",
  disk_full: "This could not be saved, because your phone's storage is full. Free some space and try again.",
  document_gone: "This receipt has been deleted.",
  deduction_gone: "This suggestion has just changed. Check it again.",
  record_gone: "This record has been deleted.",
  record_invalid: "This record cannot be saved.",
  signed_out: "You are signed out. Sign in and try again.",
};

/** A failure on this device. Its message is for the user. */
export class Refusal extends Error {
  readonly code: keyof typeof SENTENCES;

  constructor(code: keyof typeof SENTENCES, cause?: unknown, message: string = SENTENCES[code]) {
    super(message, { cause });
    this.code = code;
  }
}
