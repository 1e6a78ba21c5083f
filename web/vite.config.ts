import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const BASE_PATH = '/office/';
const apiPort = process.env.PORT ?? '3000';

export default defineConfig({
    base: BASE_PATH,
    plugins: [react()],
    // One bundle, so that an open tab never requests a chunk that a deployment has removed.
    build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 1500 },
    server: {
        port: 5173,
        strictPort: true,
        // Everything outside the base path is an API request, except the redirect from `/`.
        proxy: { '^/(?!office(/|$)|$)': `http://127.0.0.1:${apiPort}` },
    },
});
