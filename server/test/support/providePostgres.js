import { startPostgres } from './postgresCluster';

export async function setup(project) {
  const cluster = await startPostgres({ durable: false });
  project.provide('postgres', cluster.url);
  return cluster.remove;
}
