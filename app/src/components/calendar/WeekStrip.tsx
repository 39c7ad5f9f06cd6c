import { daysFrom, startOfWeek, type LocalDate } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectTimeOffOn, selectWeekStart } from '../../redux/practice/selectors';
import { nameTimeOff } from '../../utils/schedule/timeOffDays';
import { Row } from '../ui/Layout';
import { useColors } from '../ui/theme';
import { DayButton, DayMark } from './DayButton';

interface Props {
  date: LocalDate;
  today: LocalDate;
  /** A day that has something to say gets a mark. */
  describe: (date: LocalDate) => string | undefined;
  onChange: (date: LocalDate) => void;
}

export function WeekStrip({ date, today, describe, onChange }: Props): ReactNode {
  const colors = useColors();
  const weekStart = useAppSelector(selectWeekStart);
  const timeOffOn = useAppSelector(selectTimeOffOn);
  return (
    <Row gap="xxs" role="radiogroup" aria-label="Day">
      {daysFrom(startOfWeek(date, weekStart), 7).map((day, column) => {
        const description = describe(day);
        return (
          <DayButton
            key={column}
            date={day}
            today={today}
            withWeekday
            selected={day === date}
            dimmed={!description}
            description={description}
            timeOff={nameTimeOff(timeOffOn(day))}
            onPress={onChange}
          >
            {!!description && <DayMark color={colors.accent} />}
          </DayButton>
        );
      })}
    </Row>
  );
}
