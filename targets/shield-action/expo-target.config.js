const { createTargetConfig } = require('../createTargetConfig');

module.exports = createTargetConfig({
  type: 'shield-action',
  name: 'StridejarShieldAction',
  bundleIdSuffix: 'shield-action',
  usesScreenTime: true,
  frameworks: ['UserNotifications'],
});
