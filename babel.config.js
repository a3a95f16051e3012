module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module:react-native-dotenv', { moduleName: '@env', allowlist: ['API_URL'] }],
    'react-native-worklets/plugin',
  ],
};
