import type { BuildOptions } from 'esbuild'
import manifest from '../../package.json'

export const serverBundle = {
  // A thread starts from a file of its own.
  entryPoints: ['apps/backend/src/cli/adoption.ts', 'apps/backend/src/**/*-thread.ts'],
  entryNames: '[name]',
  outdir: 'apps/backend/dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20.19',
  // V8 keeps the source in memory. Names stay, for stack traces.
  minifyWhitespace: true,
  lineLimit: 200,
  // What ships native code or WebAssembly is installed beside the bundle.
  external: Object.keys(manifest.dependencies),
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'error',
} satisfies BuildOptions
