import type { FactKind, LastingFact } from '../../base/database/lastingFacts';
import { keyOfFact } from './factFiles';

/** An account's facts that are newer than the backup. */
export class News {
  private readonly byKey: Map<string, LastingFact>;

  constructor(readonly facts: LastingFact[]) {
    this.byKey = new Map(facts.map((fact) => [keyOfFact(fact), fact]));
  }

  of(kind: FactKind): LastingFact[] {
    return this.facts.filter((fact) => fact.kind === kind);
  }

  about(kind: FactKind, subject: string): LastingFact | undefined {
    return this.byKey.get(keyOfFact({ kind, subject }));
  }

  /** The merges that took a client to another, and that one to a third, in order. The restore undoes them all. */
  mergesOf(clientId: string): LastingFact[] {
    const merges: LastingFact[] = [];
    // Across a restore two clients can have been merged both ways.
    for (let next = this.about('merged', clientId); next && !merges.includes(next);) {
      merges.push(next);
      next = this.about('merged', next.value);
    }
    return merges;
  }
}
