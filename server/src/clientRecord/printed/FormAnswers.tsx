import { wordAnswer, wordSignature, wordUnticked, type WordedResponse } from '@wellness/core';
import type { VNode } from 'preact';
import { momentAt, wordDay } from './recordDates';

export function FormAnswers({ response, timeZone }: { response: WordedResponse; timeZone: string }): VNode {
  const { formName, intro, answers, signature, createdAt } = response;
  return (
    <article>
      <h3>
        {formName}
        <small className="muted"> · Sent {momentAt(Date.parse(createdAt), timeZone)}</small>
      </h3>
      {intro && <p className="muted">{intro}</p>}
      {answers.map((answer) => (
        <p key={answer.id} className="together">
          <span className="muted">{answer.label}</span>
          <br />
          {wordAnswer(answer, wordDay)}
          {wordUnticked(answer) && <small className="muted">{`\n${wordUnticked(answer)}`}</small>}
        </p>
      ))}
      {signature && (
        <p>
          <strong>{wordSignature(signature, wordDay)}</strong>
        </p>
      )}
    </article>
  );
}
