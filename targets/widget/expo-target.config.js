const { createTargetConfig } = require('../createTargetConfig');

module.exports = createTargetConfig({
  type: 'widget',
  name: 'StridejarWidget',
  bundleIdSuffix: 'widget',
  usesScreenTime: false,
});
