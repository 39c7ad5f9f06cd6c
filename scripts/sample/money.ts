import { addDays, dateAt, DAY_MS, MINUTE_MS, type PaymentMethod } from '@wellness/core';
import type { PackRow } from '../../server/src/money/packs';
import type { AppointmentRow } from '../../server/src/schedule/appointments';
import { SampleLedger, type Entry } from './ledger';
import { TIME_ZONE, type Sample } from './sample';

const USUAL_METHODS = [
  'card',
  'card',
  'card',
  'card',
  'card',
  'cash',
  'cash',
  'transfer',
  'transfer',
] as const;
const TIPS = [300, 500, 500, 1000];
const NO_SHOW_FEE = 2500;

const PACKS = {
  treatments: { name: 'Five treatments', visits: 5, priceMinor: 28_000, days: null },
  classes: { name: 'Six classes', visits: 6, priceMinor: 7200, days: 84 },
  offer: { name: 'Month of massage', visits: 4, priceMinor: 20_000, days: 30 },
};

type Story = (ledger: SampleLedger, visit: AppointmentRow, inFull: Entry) => void;

/** The ways in which a visit is paid for, or is not. */
const STORIES = {
  paid: (ledger, visit, inFull) => void ledger.pay(visit, inFull),
  owed: (_, visit) => void (visit.chargeMinor = visit.priceMinor),
  partPaid: (ledger, visit, { at }) => void ledger.pay(visit, { amountMinor: 2000, method: 'cash', at }),
  overpaid: (ledger, visit, { at }) =>
    void ledger.pay(visit, { amountMinor: visit.priceMinor + 1000, method: 'transfer', at }),
  discounted(ledger, visit, inFull) {
    visit.chargeMinor = visit.priceMinor - 1000;
    ledger.pay(visit, { ...inFull, amountMinor: visit.chargeMinor });
  },
  withVoucher(ledger, visit, inFull) {
    ledger.pay(visit, { amountMinor: 2500, method: 'other', at: inFull.at });
    ledger.pay(visit, { ...inFull, amountMinor: visit.priceMinor - 2500 });
  },
  refunded(ledger, visit, inFull) {
    ledger.refund(visit, ledger.pay(visit, inFull), visit.priceMinor / 2, inFull.at + DAY_MS);
  },
  enteredTwice(ledger, visit, inFull) {
    ledger.pay(visit, inFull);
    ledger.pay(visit, inFull, { voidedAt: inFull.at + MINUTE_MS });
  },
} satisfies Record<string, Story>;
type StoryName = keyof typeof STORIES;

/** Of a thousand one-to-one visits. The rest are simply paid. */
const PER_THOUSAND = { discounted: 30, withVoucher: 15, refunded: 4, enteredTwice: 4 };

/** So that the demo shows each of these whatever its seed, they befall the latest visits of different clients. */
const RECENT: StoryName[] = ['owed', 'partPaid', 'overpaid', 'refunded', 'owed', 'enteredTwice'];

class Takings {
  private readonly ledger: SampleLedger;
  private readonly methods: Map<string | null, PaymentMethod>;
  private readonly packs = new Map<string, PackRow>();
  private readonly treatmentIds: string[];

  constructor(private readonly sample: Sample) {
    this.ledger = new SampleLedger(sample);
    this.methods = new Map(sample.clients.map(({ id }) => [id, sample.random.pick(USUAL_METHODS)]));
    this.treatmentIds = sample.services.filter(({ capacity }) => !capacity).map(({ id }) => id);
  }

  private methodOf({ clientId }: AppointmentRow): PaymentMethod {
    const { random } = this.sample;
    return (random.chance(85) && this.methods.get(clientId)) || random.pick(USUAL_METHODS);
  }

  private packKeyOf({ clientId, classId, serviceId }: AppointmentRow): string {
    return `${clientId} ${classId ? serviceId : 'treatments'}`;
  }

  sellPack(visit: AppointmentRow, { days, ...terms }: (typeof PACKS)[keyof typeof PACKS]): PackRow {
    const expiresOn = days === null ? null : addDays(dateAt(visit.startsAt, TIME_ZONE), days);
    const serviceIds = JSON.stringify(visit.classId ? [visit.serviceId] : this.treatmentIds);
    const pack = this.ledger.sellPack(visit, { ...terms, expiresOn, serviceIds }, this.methodOf(visit));
    pack.used++;
    visit.packId = pack.id;
    return pack;
  }

  /** Uses the client's pack if it serves, or now and then sells one. Says whether it did either. */
  coverByPack(visit: AppointmentRow, mustSell: boolean): boolean {
    const held = this.packs.get(this.packKeyOf(visit));
    const today = dateAt(visit.startsAt, TIME_ZONE);
    if (held && held.used < held.visits && (held.expiresOn ?? today) >= today && !mustSell) {
      held.used++;
      visit.packId = held.id;
    } else if (mustSell || this.sample.random.chance(visit.classId ? 20 : 1))
      this.packs.set(
        this.packKeyOf(visit),
        this.sellPack(visit, visit.classId ? PACKS.classes : PACKS.treatments),
      );
    return !!visit.packId;
  }

  private chanceStory({ classId }: AppointmentRow): StoryName {
    let draw = classId ? Infinity : this.sample.random.below(1000);
    for (const [name, share] of Object.entries(PER_THOUSAND))
      if ((draw -= share) < 0) return name as StoryName;
    return 'paid';
  }

  settle(visit: AppointmentRow, story: StoryName = this.chanceStory(visit)): void {
    const { random } = this.sample;
    const method = this.methodOf(visit);
    const inPerson = method !== 'transfer';
    STORIES[story](this.ledger, visit, {
      amountMinor: visit.priceMinor,
      tipMinor: inPerson && !visit.classId && random.chance(14) ? random.pick(TIPS) : 0,
      method,
      at: visit.endsAt + (inPerson ? 0 : random.below(4) * DAY_MS),
    });
  }

  chargeNoShow(visit: AppointmentRow): void {
    visit.chargeMinor = NO_SHOW_FEE;
    const at = visit.endsAt + 5 * DAY_MS;
    if (at < this.sample.now) this.ledger.pay(visit, { amountMinor: NO_SHOW_FEE, method: 'transfer', at });
  }

  close(): void {
    this.ledger.close();
  }
}

function recentStories(visits: AppointmentRow[], now: number): Map<AppointmentRow, StoryName> {
  const earlier = visits.filter(({ endsAt, seriesId }) => endsAt < now - 2 * DAY_MS && !seriesId);
  const ofEachClient = new Map(earlier.map((visit) => [visit.clientId, visit]));
  const latest = [...ofEachClient.values()].sort((a, b) => b.startsAt - a.startsAt);
  return new Map(
    RECENT.flatMap((story, index) => latest.slice(3 * index, 3 * index + 1).map((visit) => [visit, story])),
  );
}

export function addMoney(sample: Sample, showcase: boolean): void {
  const takings = new Takings(sample);
  const inOrder = sample.appointments.toSorted((a, b) => a.startsAt - b.startsAt);
  const treatments = inOrder.filter(({ status, classId }) => status === 'completed' && !classId);
  const recent = recentStories(treatments, sample.now);
  // The demo has a pack that lapsed after one visit, and a regular who is part of the way through theirs.
  if (showcase && treatments[0]) takings.sellPack(treatments[0], PACKS.offer);
  const regular =
    showcase && treatments.find(({ seriesId, clientId }) => seriesId && clientId === sample.clients[0]?.id);

  for (const visit of inOrder) {
    if (visit.status === 'no_show' && !visit.classId && sample.random.chance(50)) takings.chargeNoShow(visit);
    if (visit.status !== 'completed' || visit.packId) continue;
    if (recent.has(visit) || !takings.coverByPack(visit, visit === regular))
      takings.settle(visit, recent.get(visit));
  }
  takings.close();
}
