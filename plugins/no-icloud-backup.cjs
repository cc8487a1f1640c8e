// Keeps the folder of src/platform/shelf.ts out of backups, which expo-file-system cannot do.
const { withSwift } = require('./edits.cjs');

module.exports = (config) =>
  withSwift(config, {
    tag: 'no-icloud-backup',
    before: /let delegate = ReactNativeDelegate\(\)/,
    code: `
    var sealed = URL.documentsDirectory.appendingPathComponent("sealed", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: sealed, withIntermediateDirectories: true)
    try? sealed.setResourceValues(notBackedUp)`,
  });
