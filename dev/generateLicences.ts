// Writes assets/licences.json: the font, the direct dependencies, and every other package that
// has code in a release bundle.

import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { LicenceNotice } from '../model/licence';
import { dependencies } from '../package.json';

const PACKAGE_DIRECTORY_PATTERN = /(node_modules\/(@[^/]+\/)?[^/]+\/)+/;

function listBundledDirectories(platform: string): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'sixstem-'));
  const sourceMapPath = join(outputDirectory, 'bundle.map');
  execFileSync('npx', [
    'react-native',
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${join(outputDirectory, 'bundle.js')}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  rmSync(outputDirectory, { recursive: true });
  return sources.flatMap(
    (source: string) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? [],
  );
}

function readPackageNotice(directory: string): LicenceNotice {
  const { name, version, license, homepage } = JSON.parse(
    readFileSync(join(directory, 'package.json'), 'utf8'),
  );
  const text = readdirSync(directory)
    .filter(fileName => /^(licen[cs]e|notice)/i.test(fileName))
    .map(fileName => readFileSync(join(directory, fileName), 'utf8'))
    .join('\n');
  return {
    name,
    version,
    licence: license ?? 'See the licence text',
    url: homepage,
    text: text || `${name} is under the ${license} licence.`,
  };
}

const directories = new Set([
  ...Object.keys(dependencies).map(name => `node_modules/${name}/`),
  ...['ios', 'android'].flatMap(listBundledDirectories),
]);
const packages = [...directories]
  .map(readPackageNotice)
  .sort((first, second) => first.name.localeCompare(second.name, 'en'));
const font: LicenceNotice = {
  name: 'Inter',
  licence: 'OFL-1.1',
  url: 'https://github.com/rsms/inter',
  text: readFileSync('assets/fonts/LICENSE.txt', 'utf8'),
};

writeFileSync(
  'assets/licences.json',
  `${JSON.stringify({ font, packages }, null, 2)}\n`,
);
