module.exports = {
  presets: ['babel-preset-expo'],
  // Keeps the English source in an exported preview, for messages that are not extracted yet.
  plugins: [['@lingui/babel-plugin-lingui-macro', { descriptorFields: 'message' }]],
};
