import { fileURLToPath } from 'node:url';

import { defineConfig, transformWithOxc } from 'vite';

import createPdfPlugin from './pdfPlugin.mjs';

const host = process.env.DEV_HOST ?? 'localhost';
const port = Number(process.env.DEV_PORT ?? 4000);
const apiOrigin = `http://${host}:${port + 1}`;

const EXTENSIONS = ['.web.js', '.web.mjs', '.mjs', '.js', '.json'];
// React Native projects and libraries keep JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' };

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /\/(node_modules|\.dev-data)\// } },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

// Metro loads a required JSON asset on first use. Browsers have no require, so it becomes an import.
const jsonRequirePlugin = {
  name: 'json-require',
  transform: {
    filter: { id: /\/src\/.*\.js$/, code: /require\(/ },
    handler(code) {
      const imports = [];
      const body = code.replace(/require\((["'][^"']+\.json["'])\)/g, (_, specifier) => {
        const identifier = `requiredJson${imports.length}`;
        imports.push(`import ${identifier} from ${specifier};`);
        return identifier;
      });
      return { code: [body, ...imports].join('\n'), map: null };
    },
  },
};

// `vite preview` inherits every one of these but the port.
const server = {
  host,
  port,
  strictPort: true,
  // Host is kept, because Socket.IO refuses an Origin that differs from it.
  proxy: {
    '/api/': { target: apiOrigin, rewrite: path => path.slice('/api'.length) },
    '/socket.io': { target: apiOrigin, ws: true },
  },
};

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  cacheDir: resolvePath('../../.dev-data/vite'),
  clearScreen: false,
  plugins: [jsxPlugin, jsonRequirePlugin, createPdfPlugin()],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: { moduleTypes: MODULE_TYPES, resolve: { extensions: EXTENSIONS } },
  },
  build: {
    outDir: resolvePath('../../build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    rolldownOptions: { moduleTypes: MODULE_TYPES, checks: { moduleLevelDirective: false } },
  },
  server,
  preview: { port },
}));
