import {
  ALL_STAFF,
  COLUMN_MEANINGS,
  type ColumnMeaning,
  type ImportKind,
  type ImportPreview,
} from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { Toggle } from '../ui/Toggle';
import { ENCODINGS, MEANING_NAMES } from './importWords';
import { DATE_ORDERS } from './Question';
import { Select } from './Select';
import type { Choices } from './useFileImport';

type Choose = (choices: Choices) => void;

export function EncodingField({ value, onChoose }: { value: string; onChoose: Choose }): ReactNode {
  // Plain text, and these two names, mean the same as an entry of the list.
  const listed = { ASCII: 'UTF-8', 'ISO-8859-1': 'windows-1252' }[value] ?? value;
  return (
    <Select
      label="Encoding"
      hint="Change it if names look garbled."
      options={ENCODINGS}
      value={listed}
      onChange={(encoding) => onChoose({ encoding })}
    />
  );
}

interface Props {
  kind: ImportKind;
  preview: ImportPreview;
  choices: Choices;
  busy: boolean;
  onChoose: Choose;
  /** As changed so far. They are applied together, since each new preview sends the file again. */
  meanings: ColumnMeaning[];
  onMeanings: (meanings: ColumnMeaning[]) => void;
}

function ColumnFields({ kind, preview, busy, onChoose, meanings, onMeanings }: Props): ReactNode {
  const { columns, headerRow, firstRow } = preview;
  const options = COLUMN_MEANINGS[kind].map((value) => ({ value, label: MEANING_NAMES[value] }));
  return (
    <>
      {firstRow > 0 && (
        <Toggle
          label={`Row ${firstRow} holds headings`}
          value={headerRow > 0}
          disabled={busy}
          onChange={(holds) => onChoose({ headerRow: holds ? firstRow : 0, columns: meanings.join() })}
        />
      )}
      {columns.map(
        ({ heading, example, meaning }, index) =>
          (!!example || meaning !== 'ignore') && (
            <Select
              key={index}
              label={heading || `Column ${index + 1}`}
              hint={example ? `Such as “${example}”` : undefined}
              options={options}
              value={meanings[index] ?? meaning}
              onChange={(value) => onMeanings(meanings.map((each, at) => (at === index ? value : each)))}
            />
          ),
      )}
    </>
  );
}

const SHEETS_OWN = { columns: undefined, headerRow: undefined, staff: undefined, dateOrder: undefined };

export function ReadingChoices(props: Props): ReactNode {
  const { preview, choices, onChoose } = props;
  const { question, encoding, sheet, sheets, staff } = preview;
  const [opened, setOpened] = useState(false);
  if (!opened && question?.field !== 'columns')
    return (
      <Button
        label="Change columns or encoding"
        variant="plain"
        icon="sliders"
        onPress={() => setOpened(true)}
      />
    );
  return (
    <Section title="How the file is read">
      <Card>
        {sheets.length > 1 && (
          <Select
            label="Sheet"
            options={sheets.map((name) => ({ value: name, label: name }))}
            value={sheet ?? ''}
            onChange={(name) => onChoose({ ...SHEETS_OWN, sheet: name })}
          />
        )}
        {!!encoding && <EncodingField value={encoding} onChoose={onChoose} />}
        {!!choices.dateOrder && (
          <Select
            label="Dates"
            options={DATE_ORDERS}
            value={choices.dateOrder}
            onChange={(dateOrder) => onChoose({ dateOrder })}
          />
        )}
        {!!choices.staff && (
          <Select
            label="Whose appointments"
            options={[
              ...staff.map(({ name }) => ({ value: name, label: name })),
              { value: ALL_STAFF, label: 'All of them' },
            ]}
            value={choices.staff}
            onChange={(name) => onChoose({ staff: name })}
          />
        )}
        <ColumnFields {...props} />
      </Card>
    </Section>
  );
}
