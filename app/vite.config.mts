import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const require = createRequire(import.meta.url);
const root = import.meta.dirname;
const base = '/app/';
const moduleTypes = { '.js': 'jsx' } as const;
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx']
  .map(extension => `.web${extension}`)
  .concat('.tsx', '.ts', '.mjs', '.js', '.jsx', '.json');
const alias = { '@app': `${root}/src`, 'react-native': 'react-native-web' };
const icons = [
  { src: 'icon-192.png', sizes: '192x192' },
  { src: 'icon-512.png', sizes: '512x512' },
  { src: 'icon-maskable-512.png', sizes: '512x512', purpose: 'maskable' },
];

/** Reanimated's hooks only learn what they depend on from this Babel plugin. */
function worklets(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: /(@gorhom\/bottom-sheet|app\/src)\/.*\.[jt]sx?$/,
        code: /'react-native-reanimated'|'worklet'/,
      },
      async handler(code, filename) {
        const result = await require('@babel/core').transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [
            [
              require.resolve('react-native-worklets/plugin'),
              { omitNativeOnlyData: true },
            ],
          ],
        });
        return { code: result.code, map: null };
      },
    },
  };
}

/** The manifest names its icons, so they keep their file names. */
function manifestIcons(): Plugin {
  return {
    name: 'manifest-icons',
    async generateBundle() {
      for (const { src } of icons) {
        const source = await readFile(`${root}/assets/${src}`);
        this.emitFile({ type: 'asset', fileName: src, source });
      }
    },
  };
}

/** Writes .gz and .br beside each file, so the server never compresses them. */
function precompress(): Plugin {
  let outDir = '';
  async function compress(file: string): Promise<void> {
    const bytes = await readFile(file);
    const [gzip, brotli] = await Promise.all([
      promisify(zlib.gzip)(bytes, { level: 9 }),
      promisify(zlib.brotliCompress)(bytes, {
        params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 },
      }),
    ]);
    await writeFile(`${file}.gz`, gzip);
    await writeFile(`${file}.br`, brotli);
  }
  return {
    name: 'precompress',
    apply: 'build',
    configResolved(config) {
      outDir = path.resolve(config.root, config.build.outDir);
    },
    async writeBundle() {
      const files = await readdir(outDir, { recursive: true });
      await Promise.all(
        files
          .filter(file => /\.(js|css|html|svg|wasm)$/.test(file))
          .map(file => compress(path.join(outDir, file))),
      );
    },
  };
}

function installable(): Plugin[] {
  return VitePWA({
    injectRegister: false,
    includeManifestIcons: false,
    manifest: {
      name: 'Production Gear Tracker',
      short_name: 'Gear',
      description: 'Scan gear out and in, and see who has what.',
      background_color: '#F2F2F6',
      theme_color: '#F2F2F6',
      icons: icons.map(icon => ({ ...icon, type: 'image/png' })),
    },
    workbox: {
      globPatterns: ['**/*.{js,css,html,wasm,woff2,svg,png,wav,mp3}'],
      maximumFileSizeToCacheInBytes: 5_000_000,
      navigateFallback: `${base}index.html`,
      navigateFallbackAllowlist: [/^\/app\//],
      importScripts: ['reminder-taps.js'],
      inlineWorkboxRuntime: true,
      clientsClaim: true,
      // A new version waits until the app is closed, so work is never cut off.
      skipWaiting: false,
    },
  });
}

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
  };
  return {
    root,
    base,
    define,
    cacheDir: '../.cache/vite',
    plugins: [
      worklets(),
      react(),
      manifestIcons(),
      precompress(),
      installable(),
    ],
    resolve: { alias, extensions },
    worker: { format: 'es' },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [worklets()],
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      outDir: '../dist/web',
      emptyOutDir: true,
      assetsInlineLimit: 0,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 1500,
      rolldownOptions: {
        moduleTypes,
        treeshake: {
          // Only the Paper components and kit parts in use reach the bundle.
          moduleSideEffects: [
            {
              test: /react-native-paper|app\/src\/components\//,
              sideEffects: false,
            },
          ],
        },
      },
    },
    server: {
      proxy: {
        '^/(?!app/)': {
          target: process.env.API_URL ?? 'http://127.0.0.1:3000',
          ws: true,
        },
      },
    },
  };
});
