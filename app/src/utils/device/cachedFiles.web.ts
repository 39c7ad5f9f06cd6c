// A browser is handed its files from memory.
export function clearCachedFiles(): void {}
