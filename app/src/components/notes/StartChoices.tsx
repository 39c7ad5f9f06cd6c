import { writtenText } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectTemplates } from '../../redux/notes/choices';
import { selectLastNote } from '../../redux/notes/selectors';
import type { TypedMeasure, TypedNote } from '../../types/notes';
import { blankMeasure } from '../../utils/notes/typedNote';
import { Text } from '../ui/Text';
import { Choices } from './Choices';

/** What a note can start from: the client's last one, or a template. */
export function StartChoices({
  clientId,
  onChoose,
}: {
  clientId: string;
  onChoose: (start: TypedNote) => void;
}): ReactNode {
  const last = useAppSelector((state) => selectLastNote(state, clientId));
  const templates = useAppSelector(selectTemplates).filter(({ hidden }) => !hidden);
  const startWith = (from: 'template' | 'lastNote', body: string, measures: TypedMeasure[] = []): void =>
    onChoose({ body, measures, start: { body, from } });
  // Stored text is trimmed, which takes away the space after a heading.
  const choices = templates.map(({ name, body }) => ({
    label: name,
    choose: () => startWith('template', body.replace(/:$/gm, ': ')),
  }));
  // The last note's measured values are left out, so that an old value cannot pass for today's.
  if (last)
    choices.unshift({
      label: 'Start from the last note',
      choose: () => startWith('lastNote', writtenText(last), last.measures.map(blankMeasure)),
    });
  return (
    <>
      <Choices label="Templates" choices={choices} />
      <Text variant="small" color="muted">
        Add or change templates in Settings.
      </Text>
    </>
  );
}
