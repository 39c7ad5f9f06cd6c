import { stateMeasures, timeOfNote, writtenText, type NoteContent, type RecordOf } from '@wellness/core';
import type { VNode } from 'preact';
import { momentAt } from './recordDates';

function Content({ version }: { version: NoteContent }): VNode {
  const [text, measures] = [writtenText(version), stateMeasures(version.measures ?? [])];
  return (
    <>
      {text && <p>{text}</p>}
      {measures && (
        <p>
          <strong>{measures}</strong>
        </p>
      )}
    </>
  );
}

interface Props {
  note: RecordOf<'progressNotes'>;
  /** Newest first. */
  revisions: RecordOf<'noteRevisions'>[];
  timeZone: string;
}

export function PrintedNote({ note, revisions, timeZone }: Props): VNode {
  const moment = (at: string): string => momentAt(Date.parse(at), timeZone);
  const isOfVisit = timeOfNote(note) !== note.createdAt;
  const remarks = [
    isOfVisit && `Written ${moment(note.createdAt)}`,
    note.editedAt && `Edited ${moment(note.editedAt)}`,
  ];
  return (
    <article>
      <h3>
        {isOfVisit && 'Visit of '}
        {moment(timeOfNote(note))}
        <small className="muted">{remarks.map((remark) => remark && ` · ${remark}`)}</small>
      </h3>
      <Content version={note} />
      {revisions.map((revision) => (
        <blockquote key={revision.id} className="muted">
          <p>
            <em>Earlier text, replaced {moment(revision.replacedAt)}:</em>
          </p>
          <Content version={revision} />
        </blockquote>
      ))}
    </article>
  );
}
