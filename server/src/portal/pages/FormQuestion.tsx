import { possibleValuesOf, SCALE_TOP, type PublicForm, type QuestionKind } from '@wellness/core';
import type { Words } from '@wellness/core/words';
import type { VNode } from 'preact';

interface Props {
  say: Words;
  question: PublicForm['questions'][number];
  /** The name of the question's control, which is also the key of its error. */
  name: string;
  typed: string[];
  error?: string;
}

function Wording({ say, question: { label, required } }: Props): VNode {
  return (
    <>
      <span className="text">{label}</span>
      {required && <small> {say('form.required')}</small>}
    </>
  );
}

function Remarks({ name, error, hint }: Props & { hint?: string }): VNode {
  return (
    <div id={`${name}-remarks`}>
      {hint && <p className="hint">{hint}</p>}
      {error && <p className="error">{error}</p>}
    </div>
  );
}

const controlOf = ({ name, error, question }: Props) =>
  ({
    name,
    id: `${name}-input`,
    required: question.required,
    'aria-invalid': error ? true : undefined,
    'aria-describedby': `${name}-remarks`,
  }) as const;

function Typed(props: Props): VNode {
  const control = { ...controlOf(props), value: props.typed[0] };
  const isDate = props.question.kind === 'date';
  return (
    <>
      <label htmlFor={control.id}>
        <Wording {...props} />
      </label>
      <Remarks {...props} hint={isDate ? props.say('form.dateHint') : undefined} />
      {isDate ? <input {...control} /> : <textarea {...control} rows={2} />}
    </>
  );
}

interface Options {
  type: 'radio' | 'checkbox';
  layout: string;
  /** Each is a value and its words. */
  options: [string, string][];
  hint?: string;
}

function Choice(props: Props & Options): VNode {
  const { question, name, typed, type, layout, options, hint } = props;
  return (
    <fieldset aria-describedby={`${name}-remarks`}>
      <legend>
        <Wording {...props} />
      </legend>
      <Remarks {...props} hint={hint} />
      <div className={layout}>
        {options.map(([value, words]) => (
          <label key={value} className="option">
            <input type={type} name={name} value={value} checked={typed.includes(value)} />
            <span>{words}</span>
          </label>
        ))}
      </div>
      {/* Without script, nothing else takes back a slip of the thumb. */}
      {type === 'radio' && !question.required && (
        <label className="option blank">
          <input type="radio" name={name} value="" />
          <span>{props.say('form.leaveBlank')}</span>
        </label>
      )}
    </fieldset>
  );
}

function Consent(props: Props): VNode {
  return (
    <fieldset className="consent">
      <legend>
        <Wording {...props} />
      </legend>
      <Remarks {...props} />
      <label className="option">
        <input {...controlOf(props)} type="checkbox" value="yes" checked={props.typed.includes('yes')} />
        <span>{props.say('form.agree')}</span>
      </label>
    </fieldset>
  );
}

const asOptions = (words: string[] = []): Options['options'] => words.map((each) => [each, each]);
const SCALE = asOptions(possibleValuesOf({ kind: 'scale' }));
const yesOrNo = (say: Words): Options['options'] => [
  ['yes', say('form.yes')],
  ['no', say('form.no')],
];

const CONTROLS: Record<QuestionKind, (props: Props) => VNode> = {
  text: Typed,
  date: Typed,
  consent: Consent,
  yesNo: (props) => <Choice {...props} type="radio" layout="options paired" options={yesOrNo(props.say)} />,
  oneOf: (props) => (
    <Choice {...props} type="radio" layout="options" options={asOptions(props.question.choices)} />
  ),
  anyOf: (props) => (
    <Choice
      {...props}
      type="checkbox"
      layout="options"
      options={asOptions(props.question.choices)}
      hint={props.say('form.tickAll')}
    />
  ),
  scale(props) {
    const { low, high } = props.question;
    const hint = [low && `0: ${low}`, high && `${SCALE_TOP}: ${high}`].filter(Boolean).join(' · ');
    return <Choice {...props} type="radio" layout="options scale" options={SCALE} hint={hint} />;
  },
};

export function FormQuestion(props: Props): VNode {
  const Control = CONTROLS[props.question.kind];
  return (
    <div id={props.name} className={props.error ? 'question faulty' : 'question'}>
      <Control {...props} />
    </div>
  );
}
