const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    let delegate = ReactNativeDelegate()';
const EXCLUSION = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backup = URLResourceValues()
    backup.isExcludedFromBackup = true
    try? documents.setResourceValues(backup)

`;

// Picked photos wait in Documents, which iOS would copy to iCloud, out of a deletion's reach.
// AsyncStorage excludes itself.
module.exports = (config) =>
  withAppDelegate(config, (delegate) => {
    const { contents } = delegate.modResults;
    if (!contents.includes(ANCHOR)) throw new Error('AppDelegate has no place for the exclusion');
    delegate.modResults.contents = contents
      .replace(EXCLUSION, '')
      .replace(ANCHOR, EXCLUSION + ANCHOR);
    return delegate;
  });
