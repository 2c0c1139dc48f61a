import { startCluster } from './postgres';

/** Gives this Vitest project's tests, and only those, a cluster in TEST_POSTGRES_URL. */
export default async function setup(project) {
  const cluster = await startCluster();
  project.config.env = { ...project.config.env, TEST_POSTGRES_URL: cluster.url };
  return () => cluster.remove();
}
