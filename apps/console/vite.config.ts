import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  clearScreen: false,
  // `vite preview` inherits both settings. In production the console and the API share an origin.
  server: { strictPort: true, proxy: { '/api': process.env.API_URL ?? 'http://localhost:8080' } },
  // The production Content-Security-Policy allows no data: fonts. Most of the one bundle is Ant Design.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 2000 },
});
