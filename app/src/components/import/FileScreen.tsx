import { useNavigation } from '@react-navigation/native';
import type { ColumnMeaning } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { changesAnything } from '../../redux/import/selectors';
import { mayHaveHappened } from '../../utils/http/failures';
import { OnlineButton } from '../editing/OnlineButton';
import { StackScreen } from '../frame/screens';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ImportOutcome } from './ImportOutcome';
import { SendingProgress } from './ImportProgress';
import { describeDetails, describeLeftOut, describeUndoing, labelOf } from './importWords';
import { PreviewRows } from './PreviewRows';
import { Question } from './Question';
import { EncodingField, ReadingChoices } from './ReadingChoices';
import { RowAccount } from './RowAccount';
import { SharedServices } from './SharedServices';
import { StatusWords } from './StatusWords';
import { useFileImport, type ChosenFile, type FileImport } from './useFileImport';

function describeFailure({ failure, wasImport, record }: FileImport): string | null | undefined {
  if (!failure || !wasImport || !mayHaveHappened(failure)) return failure?.message;
  if (record) return describeUndoing(record);
  return 'There was no answer, so the import may or may not have begun. Trying again adds nothing twice.';
}

/** A chosen file, from its preview to the result. An import that has begun goes on if the screen is left. */
export function FileScreen({ file, onClose }: { file: ChosenFile; onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const flow = useFileImport(file);
  const { preview, record, report, sent, importing, failure, wasImport, choices, choose } = flow;
  const [draft, setDraft] = useState<{ sheet: string | null; meanings: ColumnMeaning[] }>();
  const frame = { title: `Import ${file.kind}`, subtitle: file.name, onBack: onClose };

  if (record && record.state !== 'failed')
    return (
      <StackScreen
        {...frame}
        footer={
          record.state !== 'running' && (
            <>
              <Button label="Done" onPress={navigation.goBack} />
              <Button label="Import another file" variant="plain" onPress={onClose} />
            </>
          )
        }
      >
        <ImportOutcome record={record} remarks={report} awaitsReply={importing} />
      </StackScreen>
    );
  if (importing || (!preview && !failure))
    return (
      <StackScreen {...frame}>
        <SendingProgress sent={sent ?? 0} />
      </StackScreen>
    );

  const isLoading = sent !== undefined;
  const isRead = preview && !preview.question && !isLoading && (!failure || wasImport);
  const found = preview?.columns.map(({ meaning }) => meaning) ?? [];
  const meanings =
    draft?.sheet === preview?.sheet && draft?.meanings.length === found.length ? draft.meanings : found;
  const awaitsColumns = meanings.join() !== found.join() || preview?.question?.field === 'columns';
  const canAdd = isRead && changesAnything(preview);
  return (
    <StackScreen
      {...frame}
      footer={
        awaitsColumns ? (
          <OnlineButton
            label="Use these columns"
            busy={isLoading}
            onPress={() => choose({ columns: meanings.join() })}
          />
        ) : canAdd ? (
          <OnlineButton label={labelOf(file.kind, preview)} onPress={flow.start} />
        ) : (
          <Button label="Choose another file" variant="soft" onPress={onClose} />
        )
      }
    >
      <Notice urgent message={describeFailure(flow)}>
        {failure && !wasImport && !failure.fields && failure.code !== 'too_large' && (
          <Button label="Try again" variant="soft" onPress={() => choose({})} />
        )}
      </Notice>
      {isLoading && <SendingProgress sent={sent} />}
      {preview?.question && !isLoading && <Question preview={preview} onChoose={choose} />}
      {isRead && (
        <RowAccount kind={file.kind} counts={preview} remarks={preview} isPreview>
          <SharedServices services={preview.sharedServices} choices={choices} onChoose={choose} />
          <Notice tone="neutral" icon="columns" message={describeLeftOut(preview)} />
          <Notice tone="neutral" icon="users" message={describeDetails(preview)} />
          <PreviewRows rows={preview.rows.filter(({ changes }) => changes.length > 0)} />
          <StatusWords words={preview.statuses} onChoose={choose} />
          <PreviewRows rows={preview.rows.filter(({ changes }) => changes.length === 0)} />
        </RowAccount>
      )}
      {preview ? (
        <ReadingChoices
          kind={file.kind}
          preview={preview}
          choices={choices}
          busy={isLoading}
          meanings={meanings}
          onMeanings={(changed) => setDraft({ sheet: preview.sheet, meanings: changed })}
          onChoose={choose}
        />
      ) : (
        /encoding/.test(failure?.message ?? '') && (
          <EncodingField value={choices.encoding ?? ''} onChoose={choose} />
        )
      )}
    </StackScreen>
  );
}
