// Keeps the web build able to open offline, its storage safe, and its code that of the server.

/** Shorter absences may be the file picker, whose answer a reload would lose. */
const LONG_ABSENCE_MS = 10 * 60_000;
/** A slow server can leave a reloaded page on its stored code, which must not reload again at once. */
const SETTLING_MS = 60_000;

/** Metro serves no worker, and a page without HTTPS can have none. One that fails to load is tried at the next start. */
export function openOffline() {
  if (isSecureContext && !__DEV__) navigator.serviceWorker?.register("/sw.js").catch(() => {});
}

/** Otherwise a browser that is short of space may delete receipts that are yet to be sent. */
export const keepStorage = () => isSecureContext && navigator.storage.persist();

const scriptsOf = (page: Document) =>
  [...page.querySelectorAll("script[src^='/_expo/']")].map((script) => script.getAttribute("src"));

async function isOutdated() {
  const served = new DOMParser().parseFromString(await (await fetch("/", { cache: "no-store" })).text(), "text/html");
  const running = scriptsOf(document);
  return scriptsOf(served).some((script) => !running.includes(script));
}

/** Reloads if the server has been upgraded, now or after a long absence. Home holds nothing unsaved. Returns a stop. */
export function updateAtHome() {
  const atHome = new AbortController();
  async function check() {
    if (performance.now() < SETTLING_MS) return;
    if ((await isOutdated().catch(() => false)) && !atHome.signal.aborted) location.reload();
  }

  let leftAt = Date.now();
  const onVisibility = () => {
    if (document.hidden) leftAt = Date.now();
    else if (Date.now() - leftAt > LONG_ABSENCE_MS) void check();
  };
  document.addEventListener("visibilitychange", onVisibility, { signal: atHome.signal });
  void check();
  return () => atHome.abort();
}
