import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

interface ReleaseExport {
  projectDirectory: string;
  platformArguments: string;
}

const OUTPUT_DIRECTORY = '.expo/export-check';
const DEVELOPMENT_DIRECTORY = path.resolve('dev') + path.sep;

const RELEASE_EXPORTS: ReleaseExport[] = [
  { projectDirectory: '.', platformArguments: '--platform ios --platform android --no-bytecode' },
  { projectDirectory: 'site', platformArguments: '--platform web' },
];

/** Exports one entry point and returns the path of each module in its source maps. */
function exportModulePaths({ projectDirectory, platformArguments }: ReleaseExport): string[] {
  execSync(
    `expo export ${platformArguments} --output-dir ${OUTPUT_DIRECTORY} --source-maps true ${projectDirectory}`,
    {
      env: { ...process.env, EXPO_OFFLINE: '1', API_URL: 'https://api.example.com' },
      stdio: 'inherit',
    },
  );
  const outputDirectory = path.join(projectDirectory, OUTPUT_DIRECTORY);
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.js.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8')).sources,
    )
    .map((source) => path.resolve(path.join(projectDirectory, source)));
}

for (const releaseExport of RELEASE_EXPORTS) {
  const modulePaths = exportModulePaths(releaseExport);
  const entryPath = path.resolve(releaseExport.projectDirectory, 'index.tsx');
  if (!modulePaths.includes(entryPath)) {
    throw new Error(`The source maps do not list ${entryPath}, so they cannot be checked.`);
  }
  const developmentPaths = modulePaths.filter((modulePath) =>
    modulePath.startsWith(DEVELOPMENT_DIRECTORY),
  );
  if (developmentPaths.length > 0) {
    throw new Error(`The export of ${entryPath} contains ${developmentPaths.join(', ')}.`);
  }
}
