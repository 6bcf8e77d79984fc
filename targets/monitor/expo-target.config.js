const { createTargetConfig } = require('../createTargetConfig');

module.exports = createTargetConfig({
  type: 'device-activity-monitor',
  name: 'StridejarMonitor',
  bundleIdSuffix: 'monitor',
  usesScreenTime: true,
  frameworks: ['ManagedSettings'],
});
