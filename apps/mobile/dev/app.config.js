const productionAppJson = require('../app.json');

// Asset paths are relative to the project root, which is one directory deeper here.
const { expo: productionConfig } = JSON.parse(
  JSON.stringify(productionAppJson).replaceAll('"./', '"../'),
);

module.exports = {
  ...productionConfig,
  platforms: [...productionConfig.platforms, 'web'],
};
