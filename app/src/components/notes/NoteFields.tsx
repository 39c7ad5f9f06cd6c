import { MAX_MEASURES, measureKey, timeOfNote } from '@wellness/core';
import findLast from 'lodash/findLast';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../redux/hooks';
import { selectMeasureSeries } from '../../redux/notes/selectors';
import type { AnyNote, TypedMeasure, TypedNote } from '../../types/notes';
import { joinTyped } from '../../utils/notes/typedNote';
import { holds } from '../../utils/recordSaver';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { TextField } from '../ui/TextField';
import { MeasureChoices } from './MeasureChoices';
import { MeasureField } from './MeasureField';
import { StartChoices } from './StartChoices';
import { useOlderNotes } from './useOlderNotes';

interface Props {
  label: string;
  hint?: string;
  clientId: string;
  /** The note that is being corrected. */
  corrects?: AnyNote;
  typed: TypedNote;
  onChange: (changes: Partial<TypedNote>) => void;
  errorOf: (field: string) => string | undefined;
  /** A button that shares the row of Template and Measure. */
  action?: ReactNode;
}

/** A note's text and measures. Until it is touched it is one field, unless this client has been measured before. */
export function NoteFields({
  label,
  hint,
  clientId,
  corrects,
  typed,
  onChange,
  errorOf,
  action,
}: Props): ReactNode {
  const { body, measures } = typed;
  const series = useAppSelector((state) => selectMeasureSeries(state, clientId));
  const [touched, setTouched] = useState(false);
  const [open, setOpen] = useState<'templates' | 'measures'>();
  const [added, setAdded] = useState<TypedMeasure>();
  const [started, setStarted] = useState<Record<'before' | 'after', TypedNote>>();
  useOlderNotes(clientId, !!open || measures.length > 0);

  const lastOf = (measure: TypedMeasure) =>
    findLast(
      series.find(({ key }) => key === measureKey(measure))?.points,
      ({ noteId, at }) => !corrects || (noteId !== corrects.id && at <= timeOfNote(corrects)),
    );
  const add = (changes: Partial<TypedNote>): void => {
    setOpen(undefined);
    onChange(changes);
  };
  const startFrom = (start: TypedNote): void => {
    // A start that has not been typed in is replaced by the next.
    const before = started && holds(typed, started.after) ? started.before : typed;
    const after = joinTyped(before, start);
    setStarted({ before, after });
    add(after);
  };
  const addMeasure = (measure: TypedMeasure): void => {
    setAdded(measure);
    add({ measures: [...measures, measure] });
  };
  const opener = (panel: typeof open, icon: 'file-text' | 'activity') => ({
    icon,
    variant: 'plain' as const,
    onPress: () => setOpen(open === panel ? undefined : panel),
  });
  const showsTools = touched || !!corrects || body !== '' || measures.length + series.length > 0;
  return (
    <Column gap="sm">
      <TextField
        label={label}
        hint={hint}
        multiline
        value={body}
        error={errorOf('body')}
        onFocus={() => setTouched(true)}
        onChangeText={(text) => onChange({ body: text })}
      />
      {measures.map((measure, row) => (
        <MeasureField
          key={row}
          measure={measure}
          last={lastOf(measure)}
          autoFocus={measure === added}
          errorOf={(field) => errorOf(`measures.${row}.${field}`)}
          onChange={(changed) =>
            onChange({ measures: measures.map((old, at) => (at === row ? changed : old)) })
          }
          onRemove={() => onChange({ measures: measures.filter((_, at) => at !== row) })}
        />
      ))}
      <FieldError error={errorOf('measures')} />
      {showsTools && (
        <Row wrap gap="xs" style={styles.tools}>
          {!corrects && <Button label="Template" {...opener('templates', 'file-text')} />}
          {measures.length < MAX_MEASURES && (
            <Button label="Measure" fullLabel="Add a measure" {...opener('measures', 'activity')} />
          )}
          {action}
        </Row>
      )}
      {open === 'templates' && <StartChoices clientId={clientId} onChoose={startFrom} />}
      {open === 'measures' && <MeasureChoices clientId={clientId} taken={measures} onChoose={addMeasure} />}
    </Column>
  );
}

const styles = StyleSheet.create({ tools: { alignItems: 'baseline' } });
