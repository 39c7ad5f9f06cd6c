import type { FormContent, Question, QuestionKind } from '../schemas/form';
import type { PracticeType } from '../schemas/practitioner';

function ask(kind: QuestionKind, id: string, label: string, rest?: Partial<Question>): Question {
  return { id, kind, label, required: false, flagged: false, ...rest };
}

const REQUIRED = { required: true };
const FLAGGED = { flagged: true };
const VITAL = { required: true, flagged: true };

const NONE = 'None of these';

const orNone = (...choices: string[]): Partial<Question> => ({
  choices: [...choices, NONE],
  noneChoice: NONE,
});

const conditions = (...choices: string[]): Question =>
  ask('anyOf', 'conditions', 'Do any of these apply to you?', { ...VITAL, ...orNone(...choices) });

const pain = (label: string): Question =>
  ask('scale', 'pain', label, { low: 'No pain', high: 'Worst pain imaginable' });

const consent = (label: string): Question => ask('consent', 'consent', label, REQUIRED);

const BIRTH_DATE = ask('date', 'born', 'Date of birth');
const EMERGENCY = ask('text', 'emergency', 'Whom should we call in an emergency? Give a name and a number.');
const PREGNANT = ask('yesNo', 'pregnant', 'Are you pregnant, or could you be?', VITAL);
const MEDICATION = ask('text', 'medication', 'Which medicines or supplements do you take?', FLAGGED);
const ALLERGIES = ask('text', 'allergies', 'Do you have any allergies?', FLAGGED);
const INJURIES = ask('text', 'injuries', 'Have you had any injuries or operations? When?', FLAGGED);
const RECORDS = ask(
  'consent',
  'records',
  'My answers are true as far as I know, and I will say if they change. I agree to the practice keeping them, with notes of my visits, in order to look after me.',
  REQUIRED,
);

const INTRO = 'This takes about five minutes, and helps to make your visit safe and useful.';

const form = (name: string, ...questions: Question[]): FormContent => ({
  name,
  intro: INTRO,
  questions: [BIRTH_DATE, EMERGENCY, ...questions, RECORDS],
});

/** A first form for each type of practice, to edit. */
export const STARTER_FORMS: Record<PracticeType, FormContent> = {
  massage: form(
    'Massage intake',
    ask('text', 'reason', 'What would you like help with?', REQUIRED),
    pain('How much does it hurt today?'),
    conditions(
      'High or low blood pressure',
      'A heart condition',
      'Blood clots or varicose veins',
      'Diabetes',
      'Epilepsy',
      'Cancer, now or in the past',
      'Osteoporosis',
      'A skin condition or open wound',
    ),
    PREGNANT,
    INJURIES,
    MEDICATION,
    ask('text', 'allergies', 'Do you have any allergies, such as to nuts, oils or scents?', FLAGGED),
    ask('oneOf', 'pressure', 'What pressure do you like?', {
      choices: ['Light', 'Medium', 'Firm', 'Not sure'],
    }),
    ask('text', 'avoid', 'Are there areas that you would rather not have massaged?', FLAGGED),
    consent(
      'I agree to massage. I understand that it does not replace medical care, that I may feel sore afterwards, and that I can ask to change or stop it at any time.',
    ),
  ),
  yoga: form(
    'Yoga health form',
    ask('oneOf', 'experience', 'How much yoga have you done?', {
      ...REQUIRED,
      choices: ['None yet', 'A few classes', 'I practise regularly'],
    }),
    ask('text', 'reason', 'What do you hope to get from it?'),
    conditions(
      'High or low blood pressure',
      'A heart condition',
      'Dizziness or fainting',
      'Asthma',
      'Epilepsy',
      'Glaucoma',
      'Back, neck or joint trouble',
    ),
    ask('yesNo', 'pregnant', 'Are you pregnant, or have you given birth in the last six months?', VITAL),
    INJURIES,
    ask('yesNo', 'advised', 'Has a doctor advised you to limit exercise?', VITAL),
    ask('oneOf', 'touch', 'May the teacher adjust your posture by hand?', {
      ...VITAL,
      choices: ['Yes', 'Ask me each time', 'No'],
      watchFor: ['Ask me each time', 'No'],
    }),
    consent(
      'I understand that yoga is exercise and carries some risk of injury. I will work within my limits, and will stop and tell the teacher if anything hurts.',
    ),
  ),
  nutrition: form(
    'Nutrition intake',
    ask('text', 'reason', 'What would you like to change or understand?', REQUIRED),
    conditions(
      'Diabetes',
      'High blood pressure or cholesterol',
      'Kidney or liver disease',
      'A thyroid condition',
      'Coeliac or another bowel disease',
      'An eating disorder, now or in the past',
    ),
    ask('yesNo', 'pregnant', 'Are you pregnant or breastfeeding?', VITAL),
    ask('yesNo', 'weight', 'Have you lost weight lately without meaning to?', VITAL),
    MEDICATION,
    ask('text', 'allergies', 'Do you have any food allergies or intolerances?', FLAGGED),
    ask('anyOf', 'diet', 'Do you follow any of these diets?', {
      choices: ['Vegetarian', 'Vegan', 'Halal', 'Kosher', 'Gluten-free', 'Dairy-free'],
    }),
    ask('text', 'day', 'What do you eat and drink on a usual day?'),
    ask('scale', 'energy', 'How is your energy on most days?', { low: 'Exhausted', high: 'Full of energy' }),
    consent(
      'I understand that advice on nutrition does not replace medical care, and I will not change any medicine without asking my doctor.',
    ),
  ),
  physiotherapy: form(
    'Physiotherapy intake',
    ask('text', 'reason', 'What is the problem, and where?', REQUIRED),
    ask('text', 'onset', 'When and how did it start?'),
    pain('How bad has the pain been at its worst this week?'),
    ask('text', 'limits', 'What does it keep you from doing?'),
    ask('anyOf', 'warnings', 'Have you had any of these lately? If so, also tell a doctor without delay.', {
      ...VITAL,
      ...orNone(
        'New trouble controlling your bladder or bowels',
        'Numbness between your legs',
        'Growing weakness in an arm or leg',
        'Constant pain at night',
        'Fever, or weight loss without a reason',
      ),
    }),
    conditions(
      'A heart condition or pacemaker',
      'High blood pressure',
      'Diabetes',
      'Epilepsy',
      'Osteoporosis',
      'Cancer, now or in the past',
    ),
    PREGNANT,
    INJURIES,
    MEDICATION,
    ask('text', 'doctor', 'Who is your doctor?'),
    consent(
      'I agree to be assessed and treated, which may include touch and exercise. I understand that each treatment will be explained first, and that I can refuse or stop it at any time.',
    ),
    ask('consent', 'share', 'The practice may write to my doctor about my treatment.'),
  ),
  alternative: form(
    'Health history',
    ask('text', 'reason', 'What would you like help with, and how long has it troubled you?', REQUIRED),
    ask('text', 'care', 'What other treatment are you having for it?'),
    ask('scale', 'wellbeing', 'How well do you feel overall?', { low: 'Very unwell', high: 'Very well' }),
    conditions(
      'A heart condition or pacemaker',
      'A bleeding disorder, or blood thinners',
      'Diabetes',
      'Epilepsy',
      'Fainting',
      'Cancer, now or in the past',
    ),
    PREGNANT,
    MEDICATION,
    ALLERGIES,
    consent(
      'I agree to treatment, and can stop it at any time. I understand that it does not replace medical care, and I will not stop any prescribed treatment without asking my doctor.',
    ),
  ),
  other: form(
    'New client form',
    ask('text', 'reason', 'What would you like help with?', REQUIRED),
    ask('text', 'conditions', 'Do you have any health conditions that we should know of?', FLAGGED),
    MEDICATION,
    ALLERGIES,
    ask('text', 'access', 'Is there anything that would make your visits easier?'),
    consent(
      'I agree to take part in sessions, and can stop at any time. I understand that they do not replace medical care.',
    ),
  ),
};
