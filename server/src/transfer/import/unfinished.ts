import type { Context } from '../../base/runtime/context';

export async function undoUnfinishedImports(_context: Context, _stopping: AbortSignal): Promise<void> {}
