import { dateAt, type WordedResponse } from '@wellness/core';
import { useAppSelector } from '../../redux/hooks';
import { selectTimeZone } from '../../redux/practice/selectors';
import { formatDate } from '../../utils/format/dates';

export function useSentOn(): (response: Pick<WordedResponse, 'createdAt'>) => string {
  const timeZone = useAppSelector(selectTimeZone);
  return ({ createdAt }) => formatDate(dateAt(Date.parse(createdAt), timeZone));
}
