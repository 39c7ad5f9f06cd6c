import { HOUR_MS, type RouteReply } from '@wellness/core';
import { Refusal } from '../../base/refusal';
import type { Context } from '../../base/runtime/context';

type Task = (context: Context, stopping: AbortSignal) => Promise<void>;

const LONGEST_RUN_MS = HOUR_MS;

/** For each server, the time from which each watched task counts as failing. */
const failingFrom = new WeakMap<Context, Map<Task, number>>();

/** Has a task's failure, or its hanging, shown by `backupHealth` until it next succeeds. */
export function watched(task: Task): Task {
  return async (context, stopping) => {
    const tasks = failingFrom.get(context) ?? new Map<Task, number>();
    failingFrom.set(context, tasks);
    if (!tasks.has(task)) tasks.set(task, context.now() + LONGEST_RUN_MS);
    await task(context, stopping).catch((error: unknown) => {
      tasks.set(task, -Infinity);
      throw error;
    });
    tasks.delete(task);
  };
}

export function backupHealth(context: Context): RouteReply<'backupHealth'> {
  if ([...(failingFrom.get(context)?.values() ?? [])].some((time) => time <= context.now()))
    throw new Refusal('unavailable', 'Backups are failing. The server’s log says why.');
  return { status: context.settings.databaseUrl ? 'external' : 'ok' };
}
