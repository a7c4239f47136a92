import { defineConfig } from 'vite';

// The .web entries select the libraries' own browser files. The app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    entries: ['index.html', 'browser/sqliteWorker.ts'],
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions } },
  },
  server: { host: '127.0.0.1' },
  worker: { format: 'es' },
  build: { outDir: '../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 5000 },
}));
