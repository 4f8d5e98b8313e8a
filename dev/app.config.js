const app = require('../mobile/app.config');

module.exports = {
  ...app,
  platforms: [...app.platforms, 'web'],
  web: { favicon: app.icon },
};
