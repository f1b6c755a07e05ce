const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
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
    await Parser.init();
    this.global.parsers = {
      swift: await parserOf('swift'),
      kotlin: await parserOf('kotlin'),
    };
  }
};
