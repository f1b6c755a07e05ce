import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const babel = {plugins: ['react-native-worklets/plugin']};

// Vite pre-bundles dependencies without Babel, but their worklets need compiling just as ours do.
const libraryWorklets: Plugin = {
  name: 'library-worklets',
  transform: {
    filter: {
      id: /node_modules\/react-native-(draggable-flatlist|keyboard-controller)\/.*\.js$/,
    },
    async handler(code, filename) {
      const compiled = await transformAsync(code, {
        ...babel,
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx']},
      });
      return compiled?.code;
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
  },
  plugins: [rnw({babel})],
  optimizeDeps: {rolldownOptions: {plugins: [libraryWorklets]}},
});
