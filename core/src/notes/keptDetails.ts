/** Stored notes are recognised by these wordings, so they must not change. */
export const KEPT_DETAILS_HEADINGS = {
  merge: 'Kept from a second record, which was merged into this one:',
  import: 'Kept from an imported file:',
};

/** Such a note says nothing of how the client is, so it is not the one to prepare a visit with. */
export function holdsKeptDetails({ body }: { body: string }): boolean {
  return Object.values(KEPT_DETAILS_HEADINGS).some((heading) => body.startsWith(heading));
}
