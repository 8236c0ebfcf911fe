import type { ExpoConfig } from "expo/config";

const NAVY = "#10284B";
const APP_ID = "au.taxreceipts.app";

const SHARED_MIME_TYPES = ["application/pdf", "image/jpeg", "image/png", "image/heic", "image/heif"];
const SHARED_UTIS = ["com.adobe.pdf", "public.jpeg", "public.png", "public.heic"];

/** iOS offers the app when any attachment is of a type that it takes. The dictionary form cannot name types. */
const conformsToSharedType = SHARED_UTIS.map(
  (uti) => `ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "${uti}"`,
).join(" OR ");
const iosShareRule = `SUBQUERY(extensionItems, $item, SUBQUERY($item.attachments, $attachment, ${conformsToSharedType}).@count > 0).@count > 0`;

/** Libraries ask for these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "READ_MEDIA_IMAGES",
  "READ_MEDIA_VIDEO",
  "READ_MEDIA_AUDIO",
  "RECORD_AUDIO",
  "SYSTEM_ALERT_WINDOW",
  "DOWNLOAD_WITHOUT_NOTIFICATION",
];

const config: ExpoConfig = {
  // Shorter than the name in the app, which a launcher would cut off.
  name: "Tax Receipts",
  slug: "tax-receipts",
  version: "0.2.0",
  scheme: "taxreceipts",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // "Save Image" in the share sheet ends the app without the first, and the App Store refuses it without the second.
      NSPhotoLibraryAddUsageDescription: "Tax Receipts adds a receipt to your photos only when you choose Save Image.",
      NSPhotoLibraryUsageDescription: "Tax Receipts reads only the photos that you choose to share with it.",
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: NAVY,
    },
  },
  web: {
    // Static output would add inline scripts, which the server's content policy forbids.
    output: "single",
    lang: "en-AU",
    themeColor: NAVY,
    favicon: "./assets/favicon.png",
  },
  plugins: [
    "expo-router",
    "expo-background-task",
    // Built with the iOS 27 SDK, an app with no scene ends at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 180, backgroundColor: NAVY }],
    [
      "expo-camera",
      {
        cameraPermission: "Tax Receipts uses the camera to photograph your receipts. Photos stay out of your library.",
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-share-intent",
      {
        iosShareExtensionName: "Save to Tax Receipts",
        iosActivationRules: iosShareRule,
        androidIntentFilters: SHARED_MIME_TYPES,
        androidMultiIntentFilters: SHARED_MIME_TYPES,
      },
    ],
    "./plugins/async-storage-size",
    "./plugins/no-icloud-backup",
    "./plugins/patched-libraries",
  ],
};

export default config;
