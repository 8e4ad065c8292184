import { build, context, type BuildOptions } from 'esbuild';
import { parseArgs } from 'node:util';
import manifest from '../functions/package.json';

const buildOptions: BuildOptions = {
  entryPoints: ['functions/src/index.ts'],
  outfile: 'functions/lib/index.js',
  bundle: true,
  platform: 'node',
  // The emulator runs the bundle on the host's Node, which may be older than the deployed runtime.
  target: 'node20',
  format: 'cjs',
  sourcemap: true,
  external: Object.keys(manifest.dependencies),
  loader: { '.ttf': 'binary', '.svg': 'text', '.yaml': 'text' },
  logLevel: 'warning',
};

async function buildFunctions(): Promise<void> {
  const { values } = parseArgs({ options: { watch: { type: 'boolean' } } });
  if (values.watch) await (await context(buildOptions)).watch();
  else await build(buildOptions);
}

buildFunctions().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
