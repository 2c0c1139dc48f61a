import fs from 'node:fs';
import { expect, expectAccessible as expectPageAccessible } from './fixtures';

const SESSION_KEY = 'race-story.session';

/** Signs in through the app's own screens, with the code from the server's outbox. */
export async function signInToApp(page, server, email: string) {
  await page.goto(`${server.url}/app`);
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(server.codeFor(email));
  await expect(page.getByRole('heading', { name: 'My races' })).toBeVisible();
}

/**
 * Opens the app already signed in as `owner`, at an address such as `/app/races/<id>?tab=share`.
 * The token is planted once in each tab, so signing out still holds after a reload.
 */
export async function openApp(page, owner, address = '/app') {
  await page.addInitScript(
    ([key, token]) => {
      if (!location.pathname.startsWith('/app') || sessionStorage.getItem(token)) return;
      sessionStorage.setItem(token, 'planted');
      localStorage.setItem(key, JSON.stringify({ state: { token }, version: 0 }));
    },
    [SESSION_KEY, owner.token],
  );
  await page.goto(address);
}

export const button = (scope, name: string | RegExp) => scope.getByRole('button', { name, exact: true });

/** Text on the screen in front. The screens under it stay in the page, hidden. */
export const shown = (page, text: string | RegExp) => page.getByText(text, { exact: true }).filter({ visible: true });

/** Waits for any toast to finish fading in, since its contrast is too low until then. */
export async function expectAccessible(page) {
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[role=alert]')].every((note) => getComputedStyle(note.parentElement).opacity > 0.95),
  );
  await expectPageAccessible(page);
}

/** Presses a button, then the same words in the sheet that asks whether to go on. */
export async function pressAndConfirm(page, name: string) {
  await button(page, name).click();
  await button(page.getByRole('dialog'), name).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Each file is a path, or `{name, mimeType, buffer}`. */
export async function chooseFiles(page, name: string | RegExp, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles(files);
}

export const chooseGpx = (page, file) => chooseFiles(page, /(Choose a|Replace the) GPX file/, file);

export const gpxFile = (buffer: Buffer, name = 'race.gpx') => ({ name, mimeType: 'application/gpx+xml', buffer });

/** Presses a button, and resolves to the bytes of the file that it downloads. */
export async function download(page, name: string): Promise<Buffer> {
  const started = page.waitForEvent('download');
  await button(page, name).click();
  return fs.readFileSync(await (await started).path());
}

export async function answerPaymentSheet(page, answer: string | RegExp) {
  await button(page, /^Pay .* for this race$/).click();
  await expect(page.getByRole('dialog')).toContainText('This is a test');
  await button(page.getByRole('dialog'), answer).click();
}

/** Lets the next POST to an address reach the server, and loses its reply. */
export function loseNextReply(page, address: string) {
  let lost = false;
  return page.route(address, async (route) => {
    if (lost || route.request().method() !== 'POST') return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}
