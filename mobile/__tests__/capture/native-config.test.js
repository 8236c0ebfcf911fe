// Generates the Android and iOS projects in a temporary copy, which needs neither SDK, and reads what they declare.
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

const project = mkdtempSync(join(tmpdir(), "prebuild-"));
const read = (path) => readFileSync(join(project, path), "utf8");
const nameOf = (element) => element.$["android:name"];
let manifest;

beforeAll(async () => {
  for (const name of ["app.config.ts", "package.json", "assets"]) {
    cpSync(join(__dirname, "../..", name), join(project, name), { recursive: true });
  }
  symlinkSync(join(__dirname, "../../plugins"), join(project, "plugins"), "junction");
  const expo = dirname(require.resolve("expo/package.json"));
  symlinkSync(dirname(expo), join(project, "node_modules"), "junction");
  execFileSync(process.execPath, [join(expo, "bin/cli"), "prebuild", "--no-install"], {
    cwd: project,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
  const path = join(project, "android/app/src/main/AndroidManifest.xml");
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path));
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

describe("Android", () => {
  const permissions = (removed) =>
    manifest["uses-permission"]
      .filter((permission) => (permission.$["tools:node"] === "remove") === removed)
      .map((permission) => nameOf(permission).replace("android.permission.", ""));

  it.each(["SEND", "SEND_MULTIPLE"])("takes PDFs and pictures through %s", (action) => {
    const filters = manifest.application[0].activity.flatMap((activity) => activity["intent-filter"] ?? []);
    const filter = filters.find((candidate) => nameOf(candidate.action[0]) === `android.intent.action.${action}`);
    expect(filter.data.map(({ $ }) => $["android:mimeType"])).toEqual([
      "application/pdf",
      "image/jpeg",
      "image/png",
      "image/heic",
      "image/heif",
    ]);
  });

  it("asks for the camera, and strikes out the storage, media and microphone permissions of libraries", () => {
    expect(permissions(false).sort()).toEqual(["CAMERA", "INTERNET", "VIBRATE"]);
    expect(permissions(true)).toEqual(
      expect.arrayContaining(["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE", "READ_MEDIA_IMAGES", "RECORD_AUDIO"]),
    );
  });

  it("stays out of backups and takes no hosted updates", () => {
    const [application] = manifest.application;
    expect(application.$["android:allowBackup"]).toBe("false");
    const updates = application["meta-data"].find((data) => nameOf(data) === "expo.modules.updates.ENABLED");
    expect(updates.$["android:value"]).toBe("false");
  });

  it("is built with a share module that catches an unreadable share", () => {
    const source = read(
      "node_modules/expo-share-intent/android/src/main/java/expo/modules/shareintent/ExpoShareIntentModule.kt",
    );
    expect(source).toMatch(/OnNewIntent \{\s+try \{/);
    expect(source).toContain("uris.map { getFileInfoOrUri(it) }");
  });

  it("has room for years of records", () => {
    expect(read("android/gradle.properties")).toContain("AsyncStorage_db_size_in_MB=512");
  });
});

describe("iOS", () => {
  it("has prompts for the camera and photos, and none for the microphone, location or Face ID", () => {
    const info = plist.parse(read("ios/TaxReceipts/Info.plist"));
    expect(
      Object.keys(info)
        .filter((key) => key.endsWith("UsageDescription"))
        .sort(),
    ).toEqual(["NSCameraUsageDescription", "NSPhotoLibraryAddUsageDescription", "NSPhotoLibraryUsageDescription"]);
    expect(info.UIFileSharingEnabled).toBeFalsy();
  });

  it("starts in a scene, whose delegate passes links and shares on to the app's", () => {
    const { UISceneConfigurations } = plist.parse(read("ios/TaxReceipts/Info.plist")).UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
    ]);
    const delegate = read("ios/TaxReceipts/AppDelegate.swift");
    expect(delegate).toContain("class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider");
    expect(delegate).toContain("super.application(app, open: url, options: options)");
    expect(delegate).not.toContain("startReactNative");
  });

  it("has the patched share extension, which copies every file, bytes too, before it opens the app", () => {
    const extension = read("ios/SavetoTaxReceipts/ShareViewController.swift");
    expect(extension).toContain("if await self.handleAllFiles() { return }");
    expect(extension).toContain("let bytes = item as? Data");
  });

  it("keeps the receipts' folder out of backups from launch", () => {
    expect(read("ios/TaxReceipts/AppDelegate.swift")).toMatch(
      /didFinishLaunchingWithOptions.+\.documentDirectory.+isExcludedFromBackup = true.+return super\.application\(application, didFinish/s,
    );
  });

  it("has a share extension for PDFs and pictures, in the app's own App Group", () => {
    const { NSExtension } = plist.parse(read("ios/SavetoTaxReceipts/ShareExtension-Info.plist"));
    const rule = NSExtension.NSExtensionAttributes.NSExtensionActivationRule;
    for (const type of ["com.adobe.pdf", "public.jpeg", "public.png", "public.heic"])
      expect(rule).toContain(`"${type}"`);

    const groupsOf = (path) => plist.parse(read(path))["com.apple.security.application-groups"];
    expect(groupsOf("ios/TaxReceipts/TaxReceipts.entitlements")).toEqual(["group.au.taxreceipts.app"]);
    expect(groupsOf("ios/SavetoTaxReceipts/ShareExtension.entitlements")).toEqual(["group.au.taxreceipts.app"]);
  });
});
