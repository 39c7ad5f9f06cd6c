import type { PreviewRow } from '@wellness/core';
import { pushTo } from './groupBy';

/** In the order in which a preview shows them, each with the most rows that it shows. */
const GROUPS = { changed: 50, notApplied: 50, added: 5, addedWithAlert: 5, rest: 5 };
export type PreviewGroup = keyof typeof GROUPS;

/** The rows that a preview shows: the first of each group in the file. Those that do nothing only fill it up. */
export class PreviewRows {
  private readonly groups = new Map<PreviewGroup, PreviewRow[]>();

  /** Few rows are shown, so `describe` is called only for those that may be. */
  offer(group: PreviewGroup, row: number, describe: () => PreviewRow): void {
    const last = this.groups.get(group)?.[GROUPS[group] - 1];
    if (last && last.row < row) return;
    pushTo(this.groups, group, describe());
    this.groups
      .get(group)!
      .sort((a, b) => a.row - b.row)
      .splice(GROUPS[group]);
  }

  all(): PreviewRow[] {
    const of = (group: PreviewGroup): PreviewRow[] => this.groups.get(group) ?? [];
    const added = [...of('added'), ...of('addedWithAlert')].sort((a, b) => a.row - b.row);
    const leading = [...of('changed'), ...of('notApplied'), ...added];
    return [...leading, ...of('rest').slice(0, Math.max(0, GROUPS.rest - leading.length))];
  }
}
