import { MAX_QUESTIONS, QUESTION_KINDS, type Question, type QuestionKind } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { newId } from '../../utils/device/newId';
import type { Form } from '../editing/useForm';
import { IconDisc } from '../ui/Badges';
import { Button } from '../ui/Button';
import { RowGroup, Section } from '../ui/Card';
import { useConfirm } from '../ui/Confirm';
import { FieldError } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { QuestionCard } from './QuestionCard';
import { KIND_LOOK } from './questionKinds';

const FIELDS = ['label', 'choices', 'low', 'high'];

interface Props {
  form: Pick<Form<{ questions: Question[] }>, 'values' | 'set' | 'errorOf'>;
}

export function QuestionList({ form }: Props): ReactNode {
  const confirm = useConfirm();
  const { questions } = form.values;
  const [openId, setOpenId] = useState<string>();
  const [adding, setAdding] = useState(false);
  const setAll = (changed: Question[]): void => form.set({ questions: changed });
  const without = ({ id }: Question): Question[] => questions.filter((other) => other.id !== id);

  const add = (kind: QuestionKind): void => {
    const id = newId();
    setAll([...questions, { id, kind, label: '', required: kind === 'consent', flagged: false }]);
    setOpenId(id);
    setAdding(false);
  };
  const move = (question: Question, to: number): void => {
    const others = without(question);
    setAll([...others.slice(0, to), question, ...others.slice(to)]);
  };
  const remove = async (question: Question): Promise<void> => {
    const asked = { title: 'Remove this question?', message: 'Answers that clients have given to it stay.' };
    if (!question.label || (await confirm({ ...asked, yes: 'Remove', destructive: true })))
      setAll(without(question));
  };

  return (
    <Section title="Questions">
      <FieldError error={form.errorOf('questions')} />
      {questions.map((question, index) => {
        const { id, choices = [] } = question;
        const errorAt = (path: string): string | undefined => form.errorOf(`questions.${index}.${path}`);
        // The choices share one field, so a complaint about any of them belongs to it.
        const errorOf = (field: string): string | undefined =>
          [field, ...choices.map((_, line) => `${field}.${line}`)].map(errorAt).find(Boolean);
        const open = id === openId || FIELDS.some(errorOf);
        return (
          <QuestionCard
            key={id}
            question={question}
            position={index + 1}
            count={questions.length}
            open={open}
            errorOf={errorOf}
            onToggle={() => setOpenId(open ? undefined : id)}
            onChange={(changes) => {
              // One that an error opened must not close under the keyboard once that is put right.
              setOpenId(id);
              setAll(questions.map((each) => (each.id === id ? { ...each, ...changes } : each)));
            }}
            onMove={(step) => move(question, index + step)}
            onRemove={() => void remove(question)}
          />
        );
      })}
      {questions.length < MAX_QUESTIONS ? (
        <Button label="Add a question" icon="plus" variant="soft" onPress={() => setAdding(true)} />
      ) : (
        <Text variant="small" color="muted">
          A form holds at most {MAX_QUESTIONS} questions.
        </Text>
      )}
      <Sheet title="Add a question" open={adding} onClose={() => setAdding(false)}>
        <RowGroup>
          {QUESTION_KINDS.map((kind) => {
            const { label, icon, detail } = KIND_LOOK[kind];
            const leading = <IconDisc icon={icon} size={32} />;
            return (
              <ListRow key={kind} leading={leading} title={label} detail={detail} onPress={() => add(kind)} />
            );
          })}
        </RowGroup>
      </Sheet>
    </Section>
  );
}
