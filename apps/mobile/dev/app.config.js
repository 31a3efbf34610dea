const { expo: productionConfig } = require('../app.json');

module.exports = {
  ...productionConfig,
  platforms: [...productionConfig.platforms, 'web'],
};
