const {dependencies} = require('./package.json');

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without the runtime's version, Babel copies its newer helpers into every module.
      {enableBabelRuntime: dependencies['@babel/runtime']},
    ],
  ],
};
