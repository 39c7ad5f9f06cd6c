import { changeSinceFirst, scaleTopOf, withUnit, type MeasureKind, type MeasureSeries } from '@wellness/core';
import memoize from 'lodash/memoize';
import { deviceLocale } from '../device/locale';

// Without grouping, which could be read as a decimal.
const numberFormat = memoize(
  () => new Intl.NumberFormat(deviceLocale.languageTag, { maximumFractionDigits: 10, useGrouping: false }),
);

export const formatValue = (value: number, unit?: MeasureKind['unit']): string =>
  withUnit(numberFormat().format(value), unit);

/** "Pain (0–10)" or "Weight (kg)". */
export function formatMeasureKind({ name, unit }: MeasureKind): string {
  const top = scaleTopOf(unit);
  return unit ? `${name} (${top ? `0–${top}` : unit})` : name;
}

/** Whether up is better depends on the measure, so this only says which way it went. */
export function formatChange(series: MeasureSeries): string {
  const change = changeSinceFirst(series);
  if (change === 0) return 'No change';
  const unit = scaleTopOf(series.unit) ? null : series.unit;
  return `${change > 0 ? 'Up' : 'Down'} ${formatValue(Math.abs(change), unit)}`;
}
