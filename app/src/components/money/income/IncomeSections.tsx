import { periodUnitOf, type DayRange, type Income, type PaymentFilter } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../utils/format/amounts';
import { formatShortDay } from '../../../utils/format/dates';
import { METHOD_NAMES } from '../../../utils/format/payments';
import { formatDayRange } from '../../../utils/format/ranges';
import { useLinkTo, type Link } from '../../frame/useLinkTo';
import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { GrowingList } from '../../ui/GrowingList';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { FigureRow } from '../payments/FigureRow';
import { IncomeChart } from './IncomeChart';

/** In characters, on the narrowest phone. */
const LONGEST_LARGE_TOTAL = 12;

interface Figure {
  title: string;
  detail?: string;
  minor: number;
  filter: Partial<DayRange> & PaymentFilter;
}

function figuresApart({ tipsMinor, taxMinor, refundedMinor }: Income): Figure[] {
  const figures: Figure[] = [
    { title: 'Tips', detail: 'On top of the total', minor: tipsMinor, filter: { part: 'tips' } },
    { title: 'Tax', detail: 'Included in the total', minor: taxMinor, filter: { part: 'tax' } },
    { title: 'Refunds', detail: 'Already taken off', minor: refundedMinor, filter: { part: 'refunds' } },
  ];
  return figures.filter(({ minor }) => minor !== 0);
}

const figureOfPeriod = ({ from, to, receivedMinor }: Income['byPeriod'][number]): Figure => ({
  title: from === to ? formatShortDay(from) : formatDayRange({ from, to }),
  minor: receivedMinor,
  filter: { from, to },
});

/** What came in, in one currency. */
export function IncomeSections({ income, range }: { income: Income; range: DayRange }): ReactNode {
  const linkTo = useLinkTo();
  const [isListed, setListed] = useState(false);
  const { currency } = income;
  const linkToRows = (filter: Figure['filter']): Link =>
    linkTo('MoneyPayments', { ...range, currency, part: 'received', ...filter });
  const rowOf = ({ minor, filter, ...words }: Figure): ReactNode => (
    <FigureRow
      key={JSON.stringify(filter)}
      {...words}
      figure={formatMoney(minor, currency)}
      {...linkToRows(filter)}
    />
  );
  const breakdowns: Record<string, Figure[]> = {
    'By service': income.byService.map(({ name, receivedMinor }) => ({
      title: name,
      minor: receivedMinor,
      filter: { service: name },
    })),
    Packs: income.byPack.map(({ name, receivedMinor }) => ({
      title: name,
      minor: receivedMinor,
      filter: { pack: name },
    })),
    'By method': income.byMethod.map(({ method, receivedMinor }) => ({
      title: METHOD_NAMES[method],
      minor: receivedMinor,
      filter: { method },
    })),
  };
  const periods = income.byPeriod.filter(({ receivedMinor }) => receivedMinor !== 0).map(figureOfPeriod);
  const apart = figuresApart(income);
  const total = formatMoney(income.receivedMinor, currency);
  return (
    <>
      <Column>
        <RowGroup>
          <Touchable {...linkToRows({})} style={styles.total}>
            <Row>
              <Column grow gap="xxs">
                <Text variant="label" color="muted">
                  Received
                </Text>
                <Text
                  variant={total.length > LONGEST_LARGE_TOTAL ? 'title' : 'display'}
                  maxFontSizeMultiplier={1.3}
                >
                  {total}
                </Text>
              </Column>
              <Icon name="chevron-right" />
            </Row>
          </Touchable>
          {income.byPeriod.length > 1 && periods.length > 0 && (
            <Column gap="xxs" style={styles.chart}>
              <IncomeChart income={income} range={range}>
                {(chosen) => (isListed ? periods.map(rowOf) : rowOf(figureOfPeriod(chosen)))}
              </IncomeChart>
              {periods.length > 1 && (
                <Button
                  label={isListed ? 'Hide the list' : `List every ${periodUnitOf(range)}`}
                  variant="plain"
                  onPress={() => setListed(!isListed)}
                />
              )}
            </Column>
          )}
        </RowGroup>
        {apart.length > 0 && <RowGroup>{apart.map(rowOf)}</RowGroup>}
      </Column>
      {Object.entries(breakdowns).map(
        ([title, figures]) =>
          figures.length > 0 && (
            <Section key={title} title={title}>
              <GrowingList items={figures} first={8} renderItem={rowOf} />
            </Section>
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({ total: { padding: space.lg }, chart: { paddingBottom: space.xs } });
