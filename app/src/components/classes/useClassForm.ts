import { classFields, type GroupClass } from '@wellness/core';
import { useApi, useAppSelector } from '../../redux/hooks';
import type { Member } from '../../redux/series/members';
import { formatMoment } from '../../utils/format/dates';
import { typedNumber } from '../../utils/format/typedNumber';
import type { Plan, RepeatValues } from '../../utils/repeatPlan';
import { useOverride } from '../editing/useOverride';
import { useRecordForm, type RecordForm } from '../editing/useRecordForm';
import { usePlanner } from '../series/usePlanner';
import type { Scope } from '../series/useScope';
import { useSeriesStart } from '../series/useSeriesStart';
import { usePracticeClock } from '../timePickers/usePracticeClock';

export interface ClassValues extends Record<'serviceId' | 'startsAt' | 'capacity' | 'placeId', string> {
  repeat: RepeatValues | null;
}

interface ClassForm extends RecordForm<ClassValues> {
  plan: Plan | undefined;
  refused: number[];
  /** The series that a save without an answer turns out to have made. */
  found: Member[];
}

interface Options {
  groupClass?: GroupClass;
  preset?: Partial<ClassValues>;
  scope: Scope;
  notifyClient: boolean;
  onSaved?: (first: { id: string }) => void;
}

const BLANK = { serviceId: '', startsAt: '', capacity: '', placeId: '', repeat: null };

function valuesOf({ serviceId, startsAt, capacity, placeId }: GroupClass): ClassValues {
  return { serviceId, startsAt, capacity: String(capacity), placeId: placeId ?? '', repeat: null };
}

export function useClassForm({ groupClass, preset, scope, notifyClient, onSaved }: Options): ClassForm {
  const api = useApi();
  const { today, timeZone } = usePracticeClock();
  const askingToOverride = useOverride('Schedule');
  const planOf = usePlanner();
  const seriesStart = useSeriesStart(onSaved);
  const found = useAppSelector(seriesStart.selectFound);
  const form: RecordForm<ClassValues> = useRecordForm({
    resource: 'classes',
    subject: scope.value === 'following' ? 'This series' : 'This class',
    record: groupClass,
    valuesOf: (stored): ClassValues => (stored ? valuesOf(stored) : { ...BLANK, ...preset }),
    schema: classFields,
    toRequest: (values) => ({
      ...values,
      capacity: typedNumber(values.capacity, /places?|people/i),
      placeId: values.placeId || null,
    }),
    check: (values) => planOf(values)?.errors ?? {},
    describe: ({ startsAt, capacity }) =>
      `${formatMoment(Date.parse(startsAt), timeZone, today)} · ${capacity} places`,
    saveInstead(fields) {
      const plan = planOf(form.values);
      return (
        plan &&
        askingToOverride((overrideAvailability) =>
          seriesStart.save(fields.id, plan, (repeat) =>
            api('createClass', { ...fields, ...repeat, overrideAvailability }),
          ),
        )
      );
    },
    create: (fields) =>
      askingToOverride((overrideAvailability) => api('createClass', { ...fields, overrideAvailability })),
    async update({ id, version }, { serviceId, ...changes }) {
      if (serviceId)
        throw new Error('An earlier save went through with another service, which a class cannot change.');
      return askingToOverride((overrideAvailability) =>
        scope
          .following(form.values.startsAt)
          .save((following) =>
            api('updateClass', { ...changes, ...following, id, version, overrideAvailability, notifyClient }),
          ),
      );
    },
    onSaved,
  });
  return { ...form, plan: planOf(form.values), refused: seriesStart.refused, found };
}
