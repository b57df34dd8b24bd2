import {resolve} from 'node:path';
import react from '@vitejs/plugin-react';
import {defineConfig, loadEnv} from 'vite';

// `.web.js` selects a library's own browser build. The project's files are never swapped.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({mode}) => {
  const {PORT = '4000', PREVIEW_PORT = '5173'} = loadEnv(
    mode,
    resolve(import.meta.dirname, '..'),
    '',
  );
  const server = {
    host: '127.0.0.1',
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: {
      '/api': {
        target: `http://127.0.0.1:${PORT}`,
        rewrite: (path: string) => path.replace(/^\/api/, ''),
      },
    },
  };
  return {
    root: import.meta.dirname,
    plugins: [react()],
    clearScreen: false,
    define: {global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production')},
    resolve: {alias: {'react-native': 'react-native-web'}, extensions},
    optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
    build: {chunkSizeWarningLimit: 5000},
    server,
    preview: server,
  };
});
