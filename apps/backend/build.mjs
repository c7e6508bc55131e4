import { createRequire } from 'node:module'
import { build } from 'esbuild'

const { dependencies } = createRequire(import.meta.url)('./package.json')

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The shared package is TypeScript source, so it is the only dependency that needs bundling.
  external: Object.keys(dependencies).filter(name => name !== '@patiyol/shared'),
  logLevel: 'info',
})
