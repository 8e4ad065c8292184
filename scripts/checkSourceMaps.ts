// Fails if a bundle from `npm run export:native` contains a module from dev/ or test/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE = /^(dev|test)\//;
const REQUIRED_SOURCE = 'src/app/App.tsx';

/** Returns the paths of the bundled modules, relative to the project root. */
function listSources(platform: string): string[] {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((json) => (JSON.parse(json) as { sources: string[] }).sources)
    .map((source) => source.replace(process.cwd(), '').replace(/^\//, ''));
}

for (const platform of PLATFORMS) {
  const sources = listSources(platform);
  // Guards against a change in the path format, under which no forbidden source would match either.
  if (!sources.includes(REQUIRED_SOURCE))
    throw new Error(`The ${platform} source maps do not list ${REQUIRED_SOURCE}`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
