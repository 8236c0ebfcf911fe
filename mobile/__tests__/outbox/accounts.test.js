import { Directory, File, Paths } from "expo-file-system";
import { pass, photo, setUpPhone, storedText } from "./phone";
import { never, noReply, refuse } from "./stand-in-server";

const phone = setUpPhone();

async function queue(count) {
  await phone.setNetwork(false);
  for (let mark = 0; mark < count; mark++) await phone.capture(photo(mark));
}

async function expectSentOnReturn(count) {
  await phone.setNetwork(true);
  await phone.signIn();
  expect(phone.server.documents().map(({ status }) => status)).toEqual(Array(count).fill("uploaded"));
}

it("opens offline for a returning user", async () => {
  await queue(1);
  await phone.launch();
  await pass();
  expect(phone.app.session().phase).toBe("signedIn");
  expect(phone.app.useAccount.getState().profile.occupation).toBe("nurse");
  expect([phone.app.isOnline(), phone.app.getDocuments().length]).toEqual([false, 1]);
});

it("sends exactly three through a lost reply and an expired token", async () => {
  await queue(3);
  phone.server.intercept(/^PUT/, (send) => (send(), phone.server.expireSessions(), noReply()), 1);
  await phone.setForeground(true);
  await pass(1000);
  expect(phone.app.session().phase).toBe("signedOut");
  await expectSentOnReturn(3);
});

it("goes to Sign-in once when several calls get 401, and names what waits, also after a restart", async () => {
  await queue(3);
  const changes = jest.fn();
  phone.app.useSession.subscribe(changes);
  phone.server.expireSessions();
  await phone.setNetwork(true);
  expect(changes).toHaveBeenCalledTimes(1);
  await phone.launch();
  expect(phone.app.session()).toMatchObject({
    phase: "signedOut",
    expired: { email: "ana@example.com", unsent: { receipts: 3 } },
  });
});

it("does not let a 401 for an old token end a new session", async () => {
  phone.server.intercept(/^GET \/profile/, () => new Promise((resolve) => setTimeout(resolve, 1000, refuse(401))), 1);
  void phone.app.refreshAccount();
  await phone.app.signOut();
  await phone.signIn();
  await pass(1000);
  expect(phone.app.session().phase).toBe("signedIn");
});

it("keeps the queue through a sign-out, and never runs it under another user", async () => {
  await queue(2);
  await phone.app.signOut();
  await phone.setNetwork(true);
  await phone.signIn("ben@example.com");
  await phone.launch();
  await pass(60_000);
  expect([phone.app.getDocuments(), phone.server.callsTo(/^POST \/documents/)]).toEqual([[], []]);
  await phone.app.signOut();
  await expectSentOnReturn(2);
});

const storedFiles = (folder = Paths.document) =>
  folder.list().flatMap((item) => (item instanceof Directory ? storedFiles(item) : [item.name]));

describe("signing out", () => {
  it("offline ends the session on the server once the connection is back, and keeps no token", async () => {
    const { token } = phone.server.calls.findLast((call) => call.token);
    await phone.setNetwork(false);
    await phone.app.signOut();
    await phone.launch();
    expect(phone.app.session()).toMatchObject({ phase: "signedOut", expired: null });
    expect(storedText() + (await phone.keychain.getItemAsync())).not.toContain(token);
    expect(phone.server.sessionCount()).toBe(1);
    await phone.setNetwork(true);
    expect(phone.server.sessionCount()).toBe(0);
  });

  it("everywhere needs a connection", async () => {
    await phone.signIn();
    await phone.setNetwork(false);
    await expect(phone.app.signOut({ everywhere: true })).rejects.toMatchObject({ code: "offline" });
    expect(phone.app.session().phase).toBe("signedIn");
    await phone.setNetwork(true);
    await phone.app.signOut({ everywhere: true });
    expect(phone.server.sessionCount()).toBe(0);
  });

  it("erases the device's copy when asked, but never while a receipt waits", async () => {
    await queue(1);
    await phone.app.signOut({ erase: true });
    await expectSentOnReturn(1);
    await phone.app.signOut({ erase: true });
    await pass();
    expect([storedText(), storedFiles()]).toEqual(["{}", []]);
  });
});

describe("an account deleted from another device", () => {
  const deletion = () => require("@/lib/store/deletion");

  it.each([
    ["signed in", () => {}],
    ["signed out", () => phone.app.signOut()],
  ])("leaves only the unsent file on a device that is %s, until that is erased too", async (_, prepare) => {
    await phone.capture(photo(9));
    await phone.setNetwork(false);
    const unsent = await phone.capture(photo(1));
    await prepare();
    phone.server.deleteAccount();
    await phone.setNetwork(true);
    await pass(1000);
    expect(phone.app.session()).toMatchObject({ phase: "signedOut", expired: null });
    expect([storedText(), storedFiles()]).toEqual(["{}", [`${unsent}.jpg`]]);

    await phone.launch();
    const [name] = deletion().useDeletion.getState().rescued;
    expect(await new File((await deletion().rescuedFile(name)).uri).bytes()).toEqual(photo(1));
    await deletion().eraseRescued();
    expect(storedFiles()).toEqual([]);
  });

  it("is erased without disturbing the user who has the device now", async () => {
    await phone.capture();
    const { id } = phone.app.session().user;
    await phone.app.signOut();
    await phone.signIn("ben@example.com");
    phone.server.deleteAccount();
    await phone.setForeground(true);
    expect(phone.app.session().user.email).toBe("ben@example.com");
    expect([storedText().includes(id), storedFiles()]).toEqual([false, []]);
  });
});

it("asks for a sign-in, and wipes nothing, when the keychain fails", async () => {
  await queue(2);
  phone.keychain.getItemAsync.mockRejectedValue(new Error("Could not decrypt the value"));
  await phone.launch();
  expect(phone.app.session()).toMatchObject({ phase: "signedOut", expired: { unsent: { receipts: 2 } } });
  await expectSentOnReturn(2);
});

it("ignores a token that the keychain kept through a reinstall", async () => {
  await phone.storage.clear();
  await phone.launch();
  expect(phone.app.session().phase).toBe("signedOut");
});

it("clears the phone when the account is deleted, and only then", async () => {
  await queue(1);
  await expect(phone.app.deleteAccount()).rejects.toMatchObject({ code: "offline" });
  expect(phone.app.getDocuments()).toHaveLength(1);

  await phone.setNetwork(true);
  await phone.app.deleteAccount();
  await pass(60_000);
  expect(phone.app.session()).toMatchObject({ phase: "signedOut", expired: null });
  expect([storedText(), await phone.keychain.getItemAsync()]).toEqual(["{}", null]);
  expect(Paths.document.list().flatMap((folder) => folder.list())).toEqual([]);
});

describe("a deletion that is cut short", () => {
  const DELETION = /^DELETE \/account/;
  const tryToDelete = () => phone.app.deleteAccount().catch(() => {});

  async function expectErased() {
    await pass(60_000);
    expect(phone.app.session()).toMatchObject({ phase: "signedOut", expired: null });
    expect(require("@/lib/store/deletion").useDeletion.getState().justDeleted).toBe(true);
    expect(storedText()).toBe("{}");
    expect([...Paths.document.list().flatMap((folder) => folder.list()), ...Paths.cache.list()]).toEqual([]);
  }

  beforeEach(() => phone.capture());

  it("clears the phone and its exports, and reports success after a lost reply", async () => {
    new Directory(Paths.cache, "SharedOut").create();
    phone.server.intercept(DELETION, (send) => (send(), noReply()));
    await phone.app.deleteAccount();
    await expectErased();
  });

  it("clears the phone after a kill during the call", async () => {
    phone.server.intercept(DELETION, (send) => (send(), never()));
    void tryToDelete();
    await pass();
    await phone.launch();
    await expectErased();
  });

  it("is finished at the next start, even offline, once the server has confirmed it", async () => {
    jest.spyOn(phone.app.files, "remove").mockReturnValueOnce(never());
    void tryToDelete();
    await pass();
    await phone.setNetwork(false);
    await phone.launch();
    await expectErased();
  });

  it.each([
    ["never arrived", noReply],
    ["met an expired token", (send) => (phone.server.expireSessions(), send())],
  ])("costs no unsent receipt at a later 401 when it %s", async (_, handle) => {
    phone.server.intercept(/^PUT/, () => refuse(500));
    await phone.capture(photo(1));
    phone.server.gate = ({ route }, send) =>
      DELETION.test(route) ? handle(send) : /^PUT/.test(route) ? refuse(500) : send();
    await tryToDelete();
    await pass(20_000);
    phone.server.expireSessions();
    await pass(20_000);
    expect(phone.app.session()).toMatchObject({ phase: "signedOut", expired: { unsent: { receipts: 1 } } });
  });
});

it("keeps a store's values for each user, even a store made after sign-in", async () => {
  const make = () => phone.app.createUserStore({ address: null, seen: false }, "example");
  const first = make();
  await pass();
  first.setState({ address: "ana@inbox.example" });

  await phone.launch();
  const store = make();
  store.setState({ seen: true });
  await pass();
  await phone.app.signOut();
  await phone.signIn("ben@example.com");
  expect(store.getState()).toEqual({ address: null, seen: false });
  await phone.app.signOut();
  await phone.signIn();
  expect(store.getState()).toEqual({ address: "ana@inbox.example", seen: true });
});
