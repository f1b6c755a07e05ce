const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const {setFlagsFromString} = require('node:v8');
const Parser = require('web-tree-sitter');

async function parserOf(language) {
  const grammar = require.resolve(
    `tree-sitter-wasms/out/tree-sitter-${language}.wasm`,
  );
  const parser = new Parser();
  parser.setLanguage(await Parser.Language.load(grammar));
  return parser;
}

// tree-sitter takes React Native's `window` for a browser's, so it is loaded outside the tests' sandbox.
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // Otherwise Node goes on optimising the huge Swift grammar long after the tests have passed.
    setFlagsFromString('--liftoff-only');
    await Parser.init();
    this.global.parsers = {
      swift: await parserOf('swift'),
      kotlin: await parserOf('kotlin'),
    };
  }
};
