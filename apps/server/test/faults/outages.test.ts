import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { outcome } from '../moments/sending';
import { startCluster } from '../support';
import { createCrowd } from './crowd';
import { audit } from './ledger';
import { newInstallation } from './processes';

const OUTAGES = 50;

it(`keeps its word when PostgreSQL crashes and returns ${OUTAGES} times`, { timeout: 600_000 }, async () => {
  const cluster = await startCluster();
  onTestFinished(() => cluster.remove());
  const server = await (await newInstallation(cluster.url)).serve();
  let refused = 0;
  const crowd = await createCrowd(server, ({ message }) => message.includes(': 503 ') && ++refused > 0);
  onTestFinished(() => void (crowd.leaving = true));

  async function crashRepeatedly() {
    for (let outage = 0; outage < OUTAGES && !crowd.leaving; outage++) {
      await sleep(40 + ((outage * 53) % 200));
      cluster.crash();
      const health = await server.nobody.call('GET', '/health').finally(cluster.start);
      expect(outcome(health)).toBe('503 unavailable');
    }
    crowd.leaving = true;
  }
  await Promise.all([crashRepeatedly(), crowd.gone]);

  console.log(`${OUTAGES} outages (${refused} requests refused): ${await audit(server, crowd.token, crowd.ledger)}`);
  expect(refused).toBeGreaterThan(0);
});
