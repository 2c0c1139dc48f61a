import path from 'node:path';
import { fileNamePart } from '../http/sendStoredFile';
import type { MomentRow } from './tables';

/** "Riverside 10K - Gran - 3fa9c2.jpg". The end keeps one person's photos apart in a downloads folder. */
export function momentFileName(raceName: string, moment: Pick<MomentRow, 'id' | 'nickname'>, key: string): string {
  const parts = [fileNamePart(raceName), fileNamePart(moment.nickname), moment.id.slice(0, 6)];
  return parts.filter(Boolean).join(' - ') + path.extname(key);
}
