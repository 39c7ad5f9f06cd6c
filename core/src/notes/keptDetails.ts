/** The first line of a note of the kind `details`. */
export const KEPT_DETAILS_HEADINGS = {
  merge: 'Kept from a second record, which was merged into this one:',
  import: 'Kept from an imported file:',
};
