import { generateSW } from 'workbox-build';

await generateSW({
  globDirectory: 'dist',
  // Libraries bring a dozen icon fonts that the app never shows.
  globPatterns: [
    '*.{html,ico,png,webmanifest}',
    '_expo/**',
    'assets/**/{*.wasm,logo.*,Poppins_*}',
    'assets/**/@expo/**/Ionicons.*',
  ],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  swDest: 'dist/sw.js',
  importScripts: ['notices.js'],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  navigateFallback: 'index.html',
  // These are the backend's to answer.
  navigateFallbackDenylist: [/^\/auth\//, /^\/health$/, /^[^?]*\.\w+$/],
});
