import { type Context, timestamp } from '../context';
import type { RaceRow } from '../db/tables';
import { randomToken } from '../secrets';
import { changeRace, requireResult, updateRace } from './access';

export function newShareToken(isPro: boolean): string {
  return randomToken(isPro ? 256 : 128);
}

export function publishRace(ctx: Context, raceId: string): Promise<RaceRow> {
  return changeRace(ctx, raceId, (trx, race) => {
    requireResult(race, 'publish');
    const shareToken = race.shareToken ?? newShareToken(race.isPro === 1);
    return updateRace(trx, raceId, { status: 'published', shareToken, shareRevokedAt: null });
  });
}

export function revokeShareLink(ctx: Context, raceId: string): Promise<RaceRow> {
  return changeRace(ctx, raceId, async (trx, race) =>
    race.shareToken ? updateRace(trx, raceId, { shareToken: null, shareRevokedAt: timestamp(ctx) }) : race,
  );
}

export function replaceInviteLink(ctx: Context, raceId: string): Promise<RaceRow> {
  return changeRace(ctx, raceId, (trx) => updateRace(trx, raceId, { inviteToken: randomToken() }));
}
