import { Zip, ZipPassThrough } from "fflate";

/** Each call gives the archive's next bytes, and keeps none of them. Photos and PDFs are compressed already. */
export function startZip() {
  let made: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    made.push(chunk);
  });
  function take() {
    const chunks = made;
    made = [];
    return chunks;
  }
  return {
    add(name: string, bytes: Uint8Array) {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      entry.push(bytes, true);
      return take();
    },
    end() {
      zip.end();
      return take();
    },
  };
}
