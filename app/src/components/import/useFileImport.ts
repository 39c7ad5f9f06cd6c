import type { ImportChoices, ImportKind, ImportPreview, ImportReport } from '@wellness/core';
import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { previewImport, startImport } from '../../redux/import/calls';
import { selectImport } from '../../redux/import/selectors';
import type { ApiFailure } from '../../types/api';
import { newId } from '../../utils/device/newId';

export interface ChosenFile {
  kind: ImportKind;
  name: string;
  bytes: Uint8Array;
}

export type Choices = Omit<ImportChoices, 'kind'>;

/** One set of choices. Importing it twice, as after a lost reply, is one import. */
interface Attempt {
  id: string;
  choices: Choices;
}

interface Status {
  /** How much of the file has been sent, while a call is under way. */
  sent?: number;
  importing?: boolean;
  failure?: ApiFailure;
  /** The failure is the import's, so the preview still holds. */
  wasImport?: boolean;
  report?: ImportReport;
}

export interface FileImport extends Status {
  choices: Choices;
  preview?: ImportPreview;
  /** The import's record, once the server has begun, whether or not its reply has come. */
  record: ReturnType<typeof selectImport>;
  choose: (changes: Choices) => void;
  start: () => Promise<void>;
}

export function useFileImport({ kind, bytes: file }: ChosenFile): FileImport {
  const dispatch = useAppDispatch();
  const [attempt, setAttempt] = useState((): Attempt => ({ id: newId(), choices: {} }));
  const [preview, setPreview] = useState<ImportPreview>();
  const [status, setStatus] = useState<Status>({ sent: 0 });
  const record = useAppSelector((state) => selectImport(state, attempt.id));
  const { id, choices } = attempt;

  useEffect(() => {
    const leaving = new AbortController();
    const { signal } = leaving;
    const onSent = (sent: number): void => setStatus((now) => (now.sent === undefined ? now : { sent }));
    void dispatch(previewImport({ ...attempt.choices, kind, file }, { signal, onSent })).then(
      ({ data, error }) => {
        if (signal.aborted) return;
        if (data) setPreview(data);
        setStatus({ failure: error });
      },
    );
    return () => leaving.abort();
  }, [dispatch, attempt, kind, file]);

  return {
    ...status,
    choices,
    preview,
    record,
    choose(changes) {
      setStatus({ sent: 0 });
      setAttempt({ id: newId(), choices: { ...choices, ...changes } });
    },
    async start() {
      const onSent = (sent: number): void =>
        setStatus((now) => (now.importing ? { sent, importing: true } : now));
      setStatus({ sent: 0, importing: true });
      // Naming the encoding that was shown spares the server from finding it again.
      const upload = { ...choices, encoding: preview?.encoding ?? undefined, kind, file, id };
      const { data, error } = await dispatch(startImport(upload, { onSent }));
      setStatus({ report: data, failure: error, wasImport: true });
    },
  };
}
