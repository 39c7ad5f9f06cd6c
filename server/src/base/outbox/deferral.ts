/** Thrown by a message that is not failing but must wait, as for a daily cap. It keeps its whole lifetime. */
export class Deferral extends Error {
  constructor(readonly waitMs: number) {
    super('The message must wait.');
  }
}
