const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

/** iOS backs up the Documents folder, where receipts lie unaltered, TFNs and all. The flag covers what is inside it. */
const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)`;

module.exports = (config) =>
  withAppDelegate(config, (delegate) => {
    // Throws when Expo's template no longer has the anchor.
    delegate.modResults.contents = CodeGenerator.mergeContents({
      src: delegate.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      tag: "no-icloud-backup",
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "//",
    }).contents;
    return delegate;
  });
