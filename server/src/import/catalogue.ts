import { foldText } from '@wellness/core';
import type { Scope } from '../base/database/tables';
import { places } from '../practice/places';
import { services, type ServiceRow } from '../practice/services';
import type { Additions } from './additions';
import type { ServiceSketch, VisitEntry } from './entries';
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

export type Service = Pick<
  ServiceRow,
  'id' | 'name' | 'durationMin' | 'priceMinor' | 'bufferMin' | 'capacity' | 'placeId'
>;

/** The practice's services and places by name, and those that a file adds. */
export class Catalogue {
  private readonly services = new Map<string, Service>();
  private readonly places = new Map<string, string>();
  /** Those that are planned, but stored only once a visit needs them. */
  private readonly unstored = new Set<Service>();
  private sketches?: Map<string, ServiceSketch>;
  private readonly keys = new Map<string, string>();
  private made = 0;

  constructor(private readonly run: ImportRun) {}

  async load(scope: Scope): Promise<void> {
    for (const map of [this.services, this.places, this.unstored]) map.clear();
    const stored = await services.select(scope).orderBy('id').execute();
    // Of two with one name, the one in use wins.
    for (const service of stored.sort((a, b) => b.archived - a.archived))
      this.services.set(this.keyOf(service.name), service);
    for (const { id, name } of await places.select(scope).execute()) this.places.set(this.keyOf(name), id);
    this.sketches ??= new Map(
      this.run.reading.services
        .map((sketch) => [this.keyOf(sketch.name), sketch] as const)
        .filter(([key]) => !this.services.has(key))
        .slice(0, Math.max(0, services.limit.rows - SPARE_SERVICES - stored.length)),
    );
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
      const name = `${[...serviceName].slice(0, 36).join('')} (group)`;
      const group = this.services.get(this.keyOf(name));
      if (group) return group;
      if (sketch && !sketch.isClass) return this.planned({ ...sketch, name, isClass: true });
    }
    return this.services.get(key) ?? this.planned(sketch ?? OTHER_SERVICES);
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
