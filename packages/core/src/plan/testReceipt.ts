/** The receipt that the local test payment sheet issues. Only a server in local mode accepts it. */
export function writeTestReceipt(raceId: string, transactionId: string): string {
  return `test:${raceId}:${transactionId}`;
}

export function readTestReceipt(receipt: string): { raceId: string; transactionId: string } | null {
  const [, raceId, transactionId] = /^test:([\w-]+):([\w-]{8,64})$/.exec(receipt) ?? [];
  return raceId && transactionId ? { raceId, transactionId } : null;
}
