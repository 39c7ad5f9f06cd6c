import { isoOf, sameFaceValue, type Series } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { selectClientName } from '../../redux/appointments/selectors';
import { useApi, useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectCurrency } from '../../redux/practice/selectors';
import { selectMembers } from '../../redux/series/members';
import { latestRecord } from '../../redux/sync/catchUp';
import { useHistory } from '../../redux/sync/history';
import type { ApiFailure } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { formatDate } from '../../utils/format/dates';
import { describeRuleAndTime } from '../../utils/format/repeats';
import { FIRST_DATES, planDates, type DatesValues } from '../../utils/repeatPlan';
import { timesFrom } from '../../utils/schedule/waitingMoves';
import { FormScreen } from '../editing/FormScreen';
import { useForm } from '../editing/useForm';
import { useOverride } from '../editing/useOverride';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { WhoIsTold } from '../messages/WhoIsTold';
import { DateList, PlanSummary } from '../series/DateList';
import { EndFields } from '../series/EndFields';
import { NotLoaded } from '../series/NotLoaded';
import { SavedDates } from '../series/SavedDates';
import { useRefusedStarts } from '../series/usePlanner';
import { describeService } from '../services/describeService';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Section } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { NO_LENGTH, useBookableTimes, useFreeTimes } from './useFreeTimes';

function SeriesExtender({ series }: { series: Series }): ReactNode {
  const { id, version, clientId, serviceId, lastDate } = series;
  const api = useApi();
  const dispatch = useAppDispatch();
  const { leave } = useLeaveGuard();
  const { timeZone } = usePracticeClock();
  const ofClasses = series.of === 'classes';
  const askingToOverride = useOverride(ofClasses ? 'Schedule' : 'Book');
  const service = useAppSelector((state) => state.records.services[serviceId]);
  const currency = useAppSelector(selectCurrency);
  const clientName = useAppSelector((state) => !ofClasses && selectClientName(state, clientId));
  const members = useAppSelector((state) => selectMembers(state, id));
  const usual = service ?? NO_LENGTH;
  const length = { durationMin: series.durationMin ?? usual.durationMin, bufferMin: usual.bufferMin };
  const priceMinor =
    series.priceMinor === null
      ? (service?.priceMinor ?? 0)
      : sameFaceValue(series.priceMinor, series.currency ?? currency, currency);
  const placeId = series.placeId ?? service?.placeId ?? null;
  const placeName = useAppSelector((state) => state.records.places[placeId ?? '']?.name);
  const classTimes = useFreeTimes(length, [], serviceId);
  const visitTimes = useBookableTimes(length, [], serviceId);
  const freeTimes = ofClasses ? classTimes : visitTimes;
  const [lengthBefore] = useState(series.length);
  const [answered, setAnswered] = useState(false);
  const [notifyClient, setNotifyClient] = useState(true);
  const [refused, markingRefused] = useRefusedStarts();

  const planOf = (values: DatesValues) => planDates(series, values, timeZone, { after: lastDate });
  const form = useForm({
    initial: FIRST_DATES,
    schema: z.custom<DatesValues>(),
    check: (values) => planOf(values).errors,
    async submit(values) {
      const plan = planOf(values);
      // The version shuts out a second try once the first has been stored.
      const request = { id, version, ...plan.end, ...plan.exceptions, notifyClient };
      await askingToOverride(
        (overrideAvailability) =>
          markingRefused(plan, api('extendSeries', { ...request, overrideAvailability })),
        !!freeTimes.classAt,
      ).catch(async (failure: ApiFailure) => {
        if (failure.code !== 'version_conflict') throw failure;
        await dispatch(latestRecord('series', id));
        throw new Error('This series changed elsewhere. Check the dates, and save again.');
      });
      setAnswered(true);
      leave();
    },
  });

  if (series.length > lengthBefore && !form.submitting && !answered)
    return (
      <SavedDates
        saved={members.filter(({ seriesPosition }) => (seriesPosition ?? 0) > lengthBefore)}
        message={
          form.unanswered ? undefined : 'This series has just been extended elsewhere, by these dates.'
        }
        onDone={async () => leave()}
      />
    );

  const plan = planOf(form.values);
  const list = { plan, noun: ofClasses ? ('class' as const) : ('visit' as const), freeTimes, refused };
  const last = plan.dates.findLast(({ skipped }) => !skipped);
  const news = last &&
    service && {
      ...timesFrom(isoOf(last.start), length),
      status: 'confirmed' as const,
      source: 'practitioner' as const,
      movedFrom: null,
      cancelledBy: null,
      clientId,
      placeId,
      serviceName: service.name,
      priceMinor,
      currency,
    };
  const summary = (
    <>
      <PlanSummary {...list} />
      <WhoIsTold visits={news ? [news] : []} notify={notifyClient} onChange={setNotifyClient} />
    </>
  );
  return (
    <FormScreen title="Extend series" form={form} submitLabel="Add these dates" summary={summary}>
      <Section title={[clientName, service?.name].filter(Boolean).join(' · ')}>
        <Text variant="strong">
          {[describeService({ ...length, priceMinor }, currency), placeName].filter(Boolean).join(' · ')}
        </Text>
        <Text color="muted">
          {describeRuleAndTime(series)}. It goes on after {formatDate(lastDate)}.
        </Text>
      </Section>
      <Column>
        <EndFields noun={list.noun} values={form.values} errors={plan.errors} onChange={form.set} />
        <DateList {...list} values={form.values} onChange={form.set} />
      </Column>
    </FormScreen>
  );
}

export function ExtendSeriesScreen({ route }: ScreenProps<'ExtendSeries'>): ReactNode {
  const { id } = route.params;
  const series = useAppSelector((state) => state.records.series[id]);
  const status = useHistory('getSeries', !series && { id });
  return series ? (
    <SeriesExtender series={series} />
  ) : (
    <NotLoaded title="Extend series" noun="series" status={status} />
  );
}
