const path = require('node:path');
const { XML } = require('expo/config-plugins');

/** Writes `xml`, an xml2js object, as the resource `@xml/<resourceName>` of the Android app. */
function writeAndroidXmlResource(modConfig, resourceName, xml) {
  const outputDirectory = path.join(
    modConfig.modRequest.platformProjectRoot,
    'app/src/main/res/xml',
  );
  return XML.writeXMLAsync({ path: path.join(outputDirectory, `${resourceName}.xml`), xml });
}

module.exports = { writeAndroidXmlResource };
