import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { Refused } from '../net/refusal';
import { Outbox } from './Outbox';
import { packParcel } from './parcel';
import { shareWithTabs } from './shareWithTabs';

const pass = { raceId: 'race', inviteToken: 'token', deviceSecret: 'secret' };
const cheer = () => packParcel(pass, { kind: 'cheer', nickname: 'Mum', text: 'Go!' });
const media = (kind, nickname = 'Mum') => packParcel(pass, { kind, nickname, file: new File(['bytes'], kind) });
const tick = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

/** An outbox whose attempts stay open until the test answers them. */
function openOutbox(stored = new Map()) {
  const calls = [];
  const events = [];
  const shelf = {
    add: async (parcel) => Boolean(stored.set(parcel.id, parcel)),
    update: async (parcel) => stored.set(parcel.id, parcel),
    remove: async (id) => stored.delete(id),
    list: async () => [...stored.values()],
  };
  const deliver = (parcel, attempt) =>
    new Promise((resolve, reject) => {
      attempt.signal.addEventListener('abort', () => reject(attempt.signal.reason));
      const arrive = (fullSize = true) => resolve({ id: `moment-${parcel.id}`, media: { fullSize } });
      calls.push({ parcel, attempt, arrive, fail: (error = new Error('offline')) => reject(error) });
    });
  const outbox = new Outbox(deliver, shelf);
  outbox.subscribe((event) => event.type !== 'changed' && events.push(event.type));
  return { outbox, calls, events, stored, shelf };
}

describe('the outbox', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it('keeps a parcel on the shelf, and reports no arrival, until the server has it', async () => {
    const { outbox, calls, events, stored } = openOutbox();
    outbox.add(cheer());
    await tick();
    expect([stored.size, events]).toEqual([1, []]);

    calls[0].arrive();
    await tick();
    expect([stored.size, events, outbox.entries]).toEqual([0, ['settled', 'arrived'], []]);
  });

  it('retries three times with growing pauses under one key, then waits to be asked', async () => {
    const { outbox, calls, events, stored } = openOutbox();
    outbox.add(cheer());
    await tick();
    for (const [index, pauseMs] of [1000, 2000, 4000].entries()) {
      calls[index].fail();
      await tick(pauseMs - 1);
      expect(calls).toHaveLength(index + 1);
      await tick(1);
    }
    calls[3].fail();
    await tick(600_000);
    expect([calls.length, outbox.entries[0].status, events, stored.size]).toEqual([4, 'failed', ['stopped'], 1]);

    outbox.retry();
    await tick();
    expect(calls).toHaveLength(5);
    expect(new Set(calls.map(({ parcel }) => parcel.id)).size).toBe(1);
  });

  it('never retries a refusal, and sends what is behind it', async () => {
    const { outbox, calls } = openOutbox();
    const [refused, next] = [cheer(), cheer()];
    outbox.add(refused);
    outbox.add(next);
    await tick();
    calls[0].fail(new Refused({ code: 'race_full', message: 'This race is full' }));
    await tick();
    outbox.retry();
    await tick(60_000);
    expect(calls.map(({ parcel }) => parcel.id)).toEqual([refused.id, next.id]);
    expect(outbox.entries[0].parcel.refusal.message).toBe('This race is full');
  });

  it.each([
    ['goes on with a clip that gets further each time', 1000, 'sending'],
    ['gives up on a clip that gets no further', 0, 'failed'],
  ])('%s', async (_name, gainedBytes, status) => {
    const { outbox, calls } = openOutbox();
    outbox.add(media('clip'));
    await tick();
    for (let cut = 1; cut <= 8; cut++) {
      calls.at(-1).attempt.onConfirmed(500 + cut * gainedBytes);
      calls.at(-1).fail();
      await tick(4000);
    }
    expect(outbox.entries[0].status).toBe(status);
  });

  it('sends every small copy, then clips, then full files', async () => {
    const { outbox, calls } = openOutbox();
    for (const kind of ['photo', 'clip', 'photo']) outbox.add(media(kind));
    for (let step = 0; step < 5; step++) {
      await tick();
      const { parcel, arrive } = calls[step];
      expect(calls).toHaveLength(step + 1);
      arrive(parcel.kind === 'clip' || parcel.momentId !== null);
    }
    await tick();
    const order = calls.map(({ parcel }) => (parcel.momentId ? 'full' : parcel.kind));
    expect([order, outbox.entries]).toEqual([['photo', 'photo', 'clip', 'full', 'full'], []]);
  });

  it('pauses a clip for a cheer, and resumes it from its address without counting a failure', async () => {
    const { outbox, calls } = openOutbox();
    outbox.add(media('clip'));
    await tick();
    calls[0].attempt.save({ uploadUrl: '/uploads/1' });
    outbox.add(cheer());
    await tick();
    expect([calls[0].attempt.signal.aborted, calls.length]).toEqual([true, 2]);

    calls[1].arrive();
    await tick();
    expect([calls[2].parcel.uploadUrl, outbox.entries[0].failures]).toEqual(['/uploads/1', 0]);
  });

  it('holds a photo until it has a name', async () => {
    const { outbox, calls, stored } = openOutbox();
    outbox.add(media('photo', ''));
    await tick(60_000);
    expect([calls.length, stored.size]).toEqual([0, 1]);

    outbox.sign('Grandad');
    await tick();
    expect(calls[0].parcel.nickname).toBe('Grandad');
  });

  it('reports a parcel that arrives after the guest withdrew it, so that it can be deleted', async () => {
    const { outbox, calls, events, stored } = openOutbox();
    const photo = media('photo');
    outbox.add(photo);
    await tick();
    outbox.withdraw(photo.id);
    calls[0].arrive(false);
    await tick();
    expect([events, stored.size, calls.length]).toEqual([['settled', 'arrivedWithdrawn'], 0, 1]);
  });

  it('drops a full file quietly when its moment has been deleted', async () => {
    const { outbox, calls, events } = openOutbox();
    outbox.adopt([{ ...media('photo'), momentId: 'gone' }]);
    await tick();
    calls[0].fail(new Refused({ code: 'not_found', message: 'No such moment' }));
    await tick();
    expect([events, outbox.entries]).toEqual([['settled'], []]);
  });
});

describe('two tabs that open together', () => {
  it('leave a parcel with exactly one, which hands it back when it closes', async () => {
    const clip = media('clip');
    const stored = new Map([[clip.id, clip]]);
    const tabs = [openOutbox(stored), openOutbox(stored)].map(({ outbox, shelf }) => ({
      status: () => outbox.entries[0].status,
      ...shareWithTabs(outbox, shelf.list, () => undefined),
    }));
    await Promise.all(tabs.map((tab) => tab.claim()));
    await expect.poll(() => tabs.map((tab) => tab.status()).sort()).toEqual(['elsewhere', 'sending']);

    const idle = tabs.find((tab) => tab.status() === 'elsewhere');
    tabs.find((tab) => tab !== idle).leave();
    await expect.poll(idle.status).toBe('sending');
  });
});
