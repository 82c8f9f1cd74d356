import { readFileSync } from 'node:fs';
import generatedNotices from '../../../assets/licences.json';
import { MODEL_NOTICES } from '../../../screens/Licences/notices';

const lockedPackages: Record<
  string,
  { version: string; dependencies: object }
> = JSON.parse(readFileSync('package-lock.json', 'utf8')).packages;

describe('assets/licences.json, which npm run generate:licences writes', () => {
  it('lists every direct dependency', () => {
    const listedNames = generatedNotices.packages.map(({ name }) => name);

    const missingNames = Object.keys(lockedPackages[''].dependencies).filter(
      name => !listedNames.includes(name),
    );

    expect(missingNames).toEqual([]);
  });

  it('lists only versions that are in the lock file', () => {
    const lockedVersions = Object.entries(lockedPackages).map(
      ([path, { version }]) =>
        `${path.split('node_modules/').at(-1)}@${version}`,
    );

    const staleVersions = generatedNotices.packages
      .map(({ name, version }) => `${name}@${version}`)
      .filter(version => !lockedVersions.includes(version));

    expect(staleVersions).toEqual([]);
  });
});

describe('model notices', () => {
  it('cover exactly the weight files that the server downloads', () => {
    const source = readFileSync('server/sixstem/weights.py', 'utf8');
    const expectedFiles = [...source.matchAll(/\bname="(.+)"/g)].map(
      match => match[1],
    );

    expect(MODEL_NOTICES.flatMap(notice => notice.weightFiles).sort()).toEqual(
      expectedFiles.sort(),
    );
  });
});
