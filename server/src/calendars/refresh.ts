import type { Context } from '../base/runtime/context';

export async function refreshDueCalendars(_context: Context, _stopping: AbortSignal): Promise<void> {}
