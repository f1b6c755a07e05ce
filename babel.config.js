// Unlike React Native's own preset, this one compiles worklets and the `export * as` in zod.
module.exports = {presets: ['babel-preset-expo']};
