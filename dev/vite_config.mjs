import {fileURLToPath} from 'node:url';
import {transformWithOxc} from 'vite';

const extensions = ['.web.js', '.js', '.mjs', '.json'];
const moduleTypes = {'.js': 'jsx'};

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.js$/, exclude: /node_modules/}},
    handler: (code, id) => transformWithOxc(code, id, {lang: 'jsx'}),
  },
};

/** Each port has its own cache and output, so that previews can coexist. */
export function createViteConfig({port, limitsUrl}) {
  const cacheDirectory = resolvePath(`../node_modules/.cache/preview/${port}`);
  const server = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {'/limits': limitsUrl},
  };
  return {
    configFile: false,
    mode: 'development',
    root: resolvePath('.'),
    cacheDir: `${cacheDirectory}/vite`,
    server,
    preview: server,
    define: {global: 'globalThis', __DEV__: true},
    resolve: {alias: {'react-native': 'react-native-web'}, extensions},
    optimizeDeps: {
      // Listing the JSX runtime prevents a reload after the first request.
      include: ['react/jsx-runtime'],
      rolldownOptions: {resolve: {extensions}, moduleTypes},
    },
    build: {
      outDir: `${cacheDirectory}/output`,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: [resolvePath('index.html'), resolvePath('app.html')],
        // The 'use client' directives of react-native-web have no effect here.
        checks: {moduleLevelDirective: false},
        moduleTypes,
      },
    },
    plugins: [jsxPlugin],
  };
}
