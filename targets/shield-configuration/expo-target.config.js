const { createTargetConfig } = require('../createTargetConfig');

module.exports = createTargetConfig({
  type: 'shield-config',
  name: 'StridejarShieldConfiguration',
  bundleIdSuffix: 'shield-configuration',
  usesScreenTime: true,
});
