import { daysFrom, startOfWeek, type LocalDate } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectTimeOffOn, selectWeekStart } from '../../redux/practice/selectors';
import { nameTimeOff } from '../../utils/schedule/timeOffDays';
import { Row } from '../ui/Layout';
import { DayButton, type DayMark } from './DayButton';
import { Swipeable } from './Swipeable';

const ONE_DOT: DayMark[] = [{ color: 'accent', count: 1 }];

interface Props {
  date: LocalDate;
  today: LocalDate;
  /** A day that has something to say gets a mark. */
  describe: (date: LocalDate) => string | undefined;
  onChange: (date: LocalDate) => void;
  /** A swipe asks for the week before or after. */
  onStep: (weeks: 1 | -1) => void;
}

export function WeekStrip({ date, today, describe, onChange, onStep }: Props): ReactNode {
  const weekStart = useAppSelector(selectWeekStart);
  const timeOffOn = useAppSelector(selectTimeOffOn);
  return (
    <Swipeable onStep={onStep}>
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
              marks={description ? ONE_DOT : undefined}
              description={description}
              timeOff={nameTimeOff(timeOffOn(day))}
              onPress={onChange}
            />
          );
        })}
      </Row>
    </Swipeable>
  );
}
