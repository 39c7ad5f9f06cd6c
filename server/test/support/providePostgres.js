import { makePostgresTemplate } from './migratedDatabase';
import { startPostgres } from './postgresCluster';

export async function setup(project) {
  const cluster = await startPostgres({ durable: false });
  project.provide('postgres', cluster.url);
  project.provide('postgresTemplate', await makePostgresTemplate(cluster.url));
  return cluster.remove;
}
