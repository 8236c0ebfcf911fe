import { Zip, ZipPassThrough } from "fflate";

/** `unzip` reads the name of an entry from DOS in a DOS code page, even when it is marked as UTF-8. */
const UNIX_FILE = { os: 3, attrs: 0o100644 * 2 ** 16 };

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
      const entry = Object.assign(new ZipPassThrough(name), UNIX_FILE);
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
