module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Paper's plugin imports only the components in use, which keeps the rest out of the bundle.
  plugins: ['react-native-paper/babel', 'react-native-worklets/plugin'],
};
