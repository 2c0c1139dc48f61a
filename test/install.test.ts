import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { folderForTest } from '../apps/server/test/faults/processes';
import { furnishedRace, makeExport, ROOT, startServerProcess } from '../apps/server/test/support';

/** `npm run` describes this checkout in the environment, which a user's shell would not. */
const OWN_SETTINGS = /^(INIT_CWD|NODE_ENV|npm_(config_local_prefix|command|lifecycle_.*|package_.*))$/;
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !OWN_SETTINGS.test(name)));
const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd, env });

async function packed() {
  const folder = folderForTest();
  await npm(ROOT, 'pack', '--pack-destination', folder);
  return path.join(folder, fs.readdirSync(folder)[0]);
}

const lastCommit = () => `git+${pathToFileURL(ROOT)}`;

it.each([
  ['the packed package', packed, false],
  ['a git address, into a project', lastCommit, false],
  ['a git address, globally', lastCommit, true],
])('serves everything when installed from %s', async (_source, locate, isGlobal) => {
  const home = folderForTest();
  fs.writeFileSync(path.join(home, 'package.json'), '{}');
  await npm(
    home,
    'install',
    '--no-audit',
    '--no-fund',
    ...(isGlobal ? ['--global', '--prefix', home] : []),
    await locate(),
  );
  const cli = path.join(home, isGlobal ? 'bin' : 'node_modules/.bin', 'race-story');
  const server = await startServerProcess({ cli, args: ['--demo'] });
  onTestFinished(() => server.stop());

  const owner = await server.signIn();
  const { race, zip } = await furnishedRace(server, owner);
  expect([zip.status, (await makeExport(owner, race, 'poster')).status]).toEqual(['ready', 'ready']);
  for (const { url } of (await server.nobody.get('/music')).tracks) await server.nobody.get(url);
  for (const page of [race.shareUrl, race.inviteUrl, '/app']) {
    const html = String(await server.nobody.get(page, undefined, { accept: 'text/html' }));
    const scripts = [...html.matchAll(/(?:src|href)="(\/[^"]+\.js)"/g)].map(([, address]) => address);
    expect(scripts.length, page).toBeGreaterThan(0);
    for (const script of scripts) {
      expect((await server.nobody.call('GET', script)).headers.get('content-type')).toContain('javascript');
    }
  }
});
