const { primary } = require('../core/src/palette.json');
const app = require('../mobile/app.config');

module.exports = {
  ...app,
  platforms: [...app.platforms, 'web'],
  web: { favicon: app.icon },
  // Without it expo-notifications sets inexact alarms, which Android may hold back past the match.
  android: { ...app.android, permissions: ['android.permission.SCHEDULE_EXACT_ALARM'] },
  plugins: [...app.plugins, ['expo-notifications', { color: primary }]],
};
