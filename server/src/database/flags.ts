/** A flag as it is stored. One that was left out stays undefined, so that an update keeps its value. */
export function storedFlag(flag: boolean | undefined): number | undefined {
  return flag === undefined ? undefined : Number(flag);
}
