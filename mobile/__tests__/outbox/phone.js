// The real stores and native device modules, on Expo's in-memory file system and AsyncStorage's mock.
import storage from "@react-native-async-storage/async-storage";
import * as fileSystem from "expo-file-system";
import { createServer, JPEG_START, noReply } from "./stand-in-server";

const { Directory, File, Paths } = fileSystem;
const storageMocks = Object.entries(storage).filter(([, mock]) => jest.isMockFunction(mock));
const storageDefaults = storageMocks.map(([, mock]) => [mock, mock.getMockImplementation()]);

export const photo = (mark = 0, size = 64) => {
  const bytes = new Uint8Array(size).fill(mark);
  bytes.set(JPEG_START);
  return bytes;
};

export function cacheFile(name, bytes) {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  return file.uri;
}

export const empty = (folder) => new Directory(folder).list().forEach((item) => item.delete());

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** Gives each test a new phone and server. `phone.app` is the running app's modules. */
export function setUpPhone() {
  const phone = {
    storage,
    keychain: null,
    server: null,
    app: null,
    launch,
    signIn,
    setNetwork,
    setForeground,
    capture,
  };
  const listeners = {};
  let network;

  /** Kills the running app, if there is one, and starts another on the same storage. */
  function launch(entryPoint = "start") {
    jest.clearAllTimers();
    jest.resetModules();
    jest.doMock("expo-file-system", () => fileSystem);
    jest.doMock("@react-native-async-storage/async-storage", () => storage);
    jest.doMock("expo-secure-store", () => phone.keychain);
    require("@react-native-community/netinfo").addEventListener.mockImplementation((listener) => {
      listeners.network = listener;
      listener(network);
    });
    require("react-native").AppState.addEventListener = (_, call) => (listeners.appState = call);
    require("axios").default.defaults.adapter = async (config) => {
      const { method, baseURL, url, headers, params, data } = config;
      const call = {
        method: method.toUpperCase(),
        url: baseURL + url,
        headers,
        params,
        body: data && JSON.parse(data),
      };
      return { config, ...(await phone.server.receive(call)) };
    };
    const stores = [
      "session",
      "account",
      "documents",
      "records",
      "usual-weeks",
      "background",
      "outbox",
      "connection",
      "files",
      "user-store",
    ];
    const modules = Object.assign({}, ...stores.map((name) => require(`../../lib/store/${name}`)));
    const view = () => modules.useOutboxView.getState();
    phone.app = {
      ...modules,
      ...require("../../lib/device/files"),
      document: (id) => view().byId.get(id),
      waiting: () => view().waiting,
      session: () => modules.useSession.getState(),
      isOnline: () => modules.useConnection.getState().online,
    };
    return phone.app[entryPoint]();
  }

  async function signIn(email = "ana@example.com") {
    await phone.app.signIn({ provider: "local", token: "code", email });
    await pass();
  }

  async function setNetwork(isConnected) {
    phone.server.gate = isConnected ? null : noReply;
    network = { type: isConnected ? "wifi" : "none", isConnected, isInternetReachable: null };
    listeners.network(network);
    await pass();
  }

  async function setForeground(foreground) {
    listeners.appState(foreground ? "active" : "background");
    await pass();
  }

  async function capture(file = photo(), details = {}) {
    const id = await phone.app.addDocument({ file, source: "camera", ...details });
    await pass();
    return id;
  }

  beforeEach(async () => {
    jest.restoreAllMocks();
    jest.useFakeTimers();
    for (const [mock, implementation] of storageDefaults) mock.mockReset().mockImplementation(implementation);
    await storage.clear();
    [Paths.document, Paths.cache].forEach(empty);

    network = { type: "unknown", isConnected: null };
    let secret = null;
    phone.server = createServer();
    phone.keychain = {
      getItemAsync: jest.fn(async () => secret),
      setItemAsync: async (_, value) => void (secret = value),
      deleteItemAsync: async () => void (secret = null),
    };
    jest.spyOn(File.prototype, "upload").mockImplementation(async function (url, { headers, onProgress }) {
      const body = await this.bytes();
      onProgress({ bytesSent: body.length / 2, totalBytes: body.length });
      const { data, ...reply } = await phone.server.receive({ method: "PUT", url, headers, body });
      return { ...reply, body: typeof data === "string" ? data : JSON.stringify(data) };
    });
    await launch();
    await signIn();
  });

  return phone;
}

export const storedText = () => JSON.stringify(storage.__INTERNAL_MOCK_STORAGE__);
