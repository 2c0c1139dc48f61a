import { openBadLine } from './badLine';
import { test as base, expect } from './fixtures';

export { expect };

/** The invite page, through its fixed labels. Loose on purpose: a second match for any of them fails the test. */
export function guestOn(page) {
  const guest = {
    name: page.getByLabel('Your name'),
    cheer: page.getByLabel('Write a cheer'),
    files: page.locator('input[type=file]'),
    send: page.getByRole('button', { name: 'Send' }),
    added: page.getByText('Added'),
    cards: page.getByRole('listitem'),
    async open(url: string, name = 'Gran') {
      await page.goto(url);
      await guest.name.fill(name);
    },
    async sendCheer(text: string) {
      await guest.cheer.fill(text);
      await guest.send.click();
    },
    async deleteCard(card = guest.cards.first()) {
      await card.getByRole('button', { name: 'Delete' }).click();
      await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
      await expect(page.getByRole('dialog')).toBeHidden();
    },
    /** Waits until there are so many cards, and nothing more is on its way for any of them. */
    async expectAllSent(count: number) {
      await expect(guest.cards).toHaveText(Array(count).fill(/Sent\s*Delete$/));
    },
  };
  return guest;
}

/** `race` has a route. `line` is a relay to the server that a test can make misbehave. */
export const test = base.extend({
  race: async ({ owner }, use) => use(await owner.createRace()),
  guest: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => /Content.Security.Policy/.test(message.text()) && errors.push(message.text()));
    await use(guestOn(page));
    expect(errors).toEqual([]);
  },
  line: async ({ server }, use) => {
    const line = await openBadLine(server.url);
    await use(line);
    line.close();
  },
  // Playwright reads a fixture's needs from this pattern.
  // eslint-disable-next-line no-empty-pattern
  folder: ({}, use, testInfo) => use(testInfo.outputPath()),
});
