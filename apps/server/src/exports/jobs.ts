import type { JobKind } from '../jobs/runner';

export const EXPORT_JOBS: JobKind[] = [];
