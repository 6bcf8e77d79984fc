const path = require('node:path');

const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const { addBuildSourceFileToGroup, addResourceFileToGroup, unquote } = IOSConfig.XcodeUtils;

/** Relative to the generated ios directory. */
const SOURCE_DIRECTORY = '../plugins/appIntents';
const STRING_CATALOGS = ['Localizable.xcstrings', 'AppShortcuts.xcstrings'];

function addStringCatalog({ project, groupName, filepath }) {
  addResourceFileToGroup({ project, groupName, filepath, isBuildFile: true });
  // The project library does not know the extension, and Xcode compiles a catalog by file type.
  const fileReference = Object.values(project.pbxFileReferenceSection()).find(
    (reference) => reference.path !== undefined && unquote(reference.path) === filepath,
  );
  fileReference.lastKnownFileType = 'text.json.xcstrings';
  // The library would write the literal `undefined`, and this key has precedence.
  delete fileReference.explicitFileType;
}

/** Adds the App Intents to the app target, because Xcode extracts no intent metadata from pods. */
function withAppIntents(config) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const groupName = modConfig.modRequest.projectName;

    addBuildSourceFileToGroup({
      project,
      groupName,
      filepath: path.posix.join(SOURCE_DIRECTORY, 'StridejarIntents.swift'),
    });
    for (const fileName of STRING_CATALOGS) {
      addStringCatalog({
        project,
        groupName,
        filepath: path.posix.join(SOURCE_DIRECTORY, fileName),
      });
    }
    for (const language of Object.keys(modConfig.locales)) {
      project.addKnownRegion(language);
    }
    return modConfig;
  });
}

module.exports = withAppIntents;
