import { foldText, type ImportChoices, type SharedService } from '@wellness/core';
import type { Scope } from '../base/database/tables';
import { places } from '../practice/places';
import { services, type ServiceRow } from '../practice/services';
import type { Additions } from './additions';
import type { ServiceSketch, VisitEntry } from './entries';
import { ImportedIds } from './importedIds';
import type { ImportRun } from './importRun';

/** Left free, so that an import never stops the practitioner from adding a service. */
const SPARE_SERVICES = 20;
const OTHER_SERVICES: ServiceSketch = {
  name: 'Other (imported)',
  durationMin: 60,
  priceMinor: 0,
  bufferMin: 0,
  capacity: null,
  isClass: false,
};

const GROUP_ENDING = ' (group)';

/** Two clients at once may be a couple or a parent and child. */
const SMALLEST_SURE_CLASS = 3;

export type Service = Pick<
  ServiceRow,
  'id' | 'name' | 'durationMin' | 'priceMinor' | 'bufferMin' | 'capacity' | 'placeId'
>;

/** The practice's services and places by name, and those that a file adds. */
export class Catalogue {
  private readonly services = new Map<string, Service>();
  private readonly places = new Map<string, string>();
  /** Services that are planned, but stored only once a visit needs them. */
  private readonly unstored = new Set<Service>();
  private sketches?: Map<string, ServiceSketch>;
  private readonly keys = new Map<string, string>();
  private made = 0;

  /** Whether a service is a class, where the practitioner has said. */
  private readonly answers = new Map<string, boolean>();

  constructor(
    private readonly run: ImportRun,
    { classes = '', oneToOne = '' }: ImportChoices,
  ) {
    for (const name of classes.split(',')) this.answers.set(this.keyOf(name), true);
    for (const name of oneToOne.split(',')) this.answers.set(this.keyOf(name), false);
  }

  async load(scope: Scope): Promise<void> {
    for (const map of [this.services, this.places, this.unstored]) map.clear();
    const stored = await services.select(scope).orderBy('id').execute();
    // Of two services with one name, the one that is not archived wins.
    for (const service of stored.sort((a, b) => b.archived - a.archived))
      this.services.set(this.keyOf(service.name), service);
    for (const service of stored) await this.addFirstName(scope, service);
    for (const { id, name } of await places.select(scope).execute()) this.places.set(this.keyOf(name), id);
    this.sketches ??= new Map(
      this.run.reading.services
        .map((sketch) => [this.keyOf(sketch.name), sketch] as const)
        .filter(([key]) => !this.services.has(key))
        .slice(0, Math.max(0, services.limit.rows - SPARE_SERVICES - stored.length)),
    );
  }

  /** The new services that have several clients at one time. */
  shared(): SharedService[] {
    return [...(this.sketches ?? [])].flatMap(([key, sketch]) => {
      const { name, capacity: mostAtOnce } = sketch;
      if (!mostAtOnce) return [];
      const isUnsure = !this.answers.has(key) && !this.isSurelyClass(sketch);
      return { key, name, mostAtOnce, isClass: this.isClass(sketch), isUnsure };
    });
  }

  keyOf(name: string): string {
    let key = this.keys.get(name);
    if (key === undefined) this.keys.set(name, (key = foldText(name) || name));
    return key;
  }

  /** A service cannot be both, so the few classes of a one-to-one service get a second service. */
  serviceOf({ serviceName, capacity }: VisitEntry): Service {
    const key = this.keyOf(serviceName);
    const sketch = this.sketches?.get(key);
    if (capacity) {
      const name = [...serviceName].slice(0, 36).join('') + GROUP_ENDING;
      const group = this.services.get(this.keyOf(name));
      if (group) return group;
      if (sketch && !this.isClass(sketch)) return this.planned({ ...sketch, name, isClass: true });
    }
    return (
      this.services.get(key) ??
      this.planned(sketch ? { ...sketch, isClass: this.isClass(sketch) } : OTHER_SERVICES)
    );
  }

  /** The practice's own name for the service that a row names. */
  nameOf({ serviceName }: VisitEntry, service: Service): string {
    const isItsName = this.services.get(this.keyOf(serviceName)) === service;
    return isItsName && !this.run.reading.isOwnExport ? service.name : serviceName;
  }

  /** Call this for a service that a stored visit refers to. */
  use(service: Service, additions: Additions): void {
    if (!this.unstored.delete(service)) return;
    additions.add(services, service.id, { ...service, updatedAt: this.run.now });
    this.run.counts.servicesAdded++;
  }

  /** Another product's "location" is mostly the business itself, so only this one's export adds places. */
  placeOf({ place }: VisitEntry, service: Service, additions: Additions): string | null {
    const { isOwnExport } = this.run.reading;
    if (!place) return isOwnExport ? null : service.placeId;
    if (isOwnExport && !this.places.has(this.keyOf(place))) {
      const id = this.run.ids.ofRow(++this.made);
      additions.add(places, id, { name: place });
      this.places.set(this.keyOf(place), id);
    }
    return this.places.get(this.keyOf(place)) ?? service.placeId;
  }

  /** A newer file still has an imported service under the name that its first visits have kept. */
  private async addFirstName({ db }: Scope, service: ServiceRow): Promise<void> {
    const origin = service.version > 1 && this.run.importOf(service.id);
    // The visits of these two kinds are named after other services.
    if (!origin || service.name === OTHER_SERVICES.name || service.name.endsWith(GROUP_ENDING)) return;
    const visit = await db
      .selectFrom('appointments')
      .select('serviceName')
      .where('serviceId', '=', service.id)
      .where(new ImportedIds(origin.idPrefix).owns())
      .limit(1)
      .executeTakeFirst();
    const key = visit && this.keyOf(visit.serviceName);
    if (key && !this.services.has(key)) this.services.set(key, service);
  }

  private isSurelyClass({ isClass, capacity }: ServiceSketch): boolean {
    return isClass && (this.run.hasColumn('capacity') || capacity! >= SMALLEST_SURE_CLASS);
  }

  /** Unanswered, a doubt leaves it one to one: as a class, it could no longer be booked at any free time. */
  private isClass(sketch: ServiceSketch): boolean {
    return !!sketch.capacity && (this.answers.get(this.keyOf(sketch.name)) ?? this.isSurelyClass(sketch));
  }

  private planned({ isClass, capacity, ...terms }: ServiceSketch): Service {
    const key = this.keyOf(terms.name);
    let service = this.services.get(key);
    if (!service) {
      service = {
        ...terms,
        id: this.run.ids.ofRow(++this.made),
        capacity: isClass ? capacity : null,
        placeId: null,
      };
      this.services.set(key, service);
      this.unstored.add(service);
    }
    return service;
  }
}
