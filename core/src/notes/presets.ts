import type { NoteTemplate } from '../schemas/noteTemplate';
import type { PracticeType, Practitioner } from '../schemas/practitioner';
import type { MeasureKind } from './measures';

const PAIN = { name: 'Pain', unit: '/10' };
const STRESS = { name: 'Stress', unit: '/10' };
const ENERGY = { name: 'Energy', unit: '/10' };
const SLEEP = { name: 'Sleep', unit: 'h' };
const inDegrees = (name: string): MeasureKind => ({ name, unit: '°' });

export const MEASURE_PRESETS: Record<PracticeType, MeasureKind[]> = {
  massage: [PAIN, { name: 'Tension', unit: '/10' }, STRESS, SLEEP],
  physiotherapy: [
    PAIN,
    { name: 'Strength', unit: '/5' },
    ...['Left knee flexion', 'Right knee flexion', 'Shoulder abduction'].map(inDegrees),
  ],
  yoga: [PAIN, STRESS, { name: 'Forward reach', unit: 'cm' }, { name: 'Balance', unit: 's' }],
  nutrition: [
    { name: 'Weight', unit: 'kg' },
    { name: 'Weight', unit: 'lb' },
    { name: 'Waist', unit: 'cm' },
    { name: 'Body fat', unit: '%' },
    ENERGY,
  ],
  alternative: [PAIN, STRESS, ENERGY, SLEEP],
  other: [PAIN, { name: 'Wellbeing', unit: '/10' }, SLEEP],
};

interface Preset {
  /** The last eight digits of its id. A code is never changed or used again. */
  code: string;
  name: string;
  headings: string[];
  practiceTypes: PracticeType[];
}

const TEMPLATE_PRESETS: Preset[] = [
  {
    code: '00000001',
    name: 'SOAP',
    headings: ['Subjective', 'Objective', 'Assessment', 'Plan'],
    practiceTypes: ['physiotherapy', 'massage'],
  },
  {
    code: '00000002',
    name: 'First assessment',
    headings: ['Reason for coming', 'History', 'Medication', 'Findings', 'Goals', 'Plan'],
    practiceTypes: ['physiotherapy', 'massage', 'alternative', 'other'],
  },
  {
    code: '00000003',
    name: 'Session',
    headings: ['Since last time', 'What we did', 'Response', 'Next time'],
    practiceTypes: ['alternative', 'other'],
  },
  {
    code: '00000004',
    name: 'Practice',
    headings: ['Arrived feeling', 'Practised', 'Adaptations', 'Home practice'],
    practiceTypes: ['yoga'],
  },
  {
    code: '00000005',
    name: 'ADIME',
    headings: ['Assessment', 'Diagnosis', 'Intervention', 'Monitoring', 'Evaluation'],
    practiceTypes: ['nutrition'],
  },
  {
    code: '00000006',
    name: 'Follow-up',
    headings: ['Since last time', 'Eating and drinking', 'Obstacles', 'Goals'],
    practiceTypes: ['nutrition'],
  },
];

// Made from the practitioner's id, so that two devices which edit one preset edit the same record.
const presetId = (practitionerId: string, { code }: Preset): string => practitionerId.slice(0, -8) + code;

export function isPresetTemplate(practitionerId: string, id: string): boolean {
  return TEMPLATE_PRESETS.some((preset) => presetId(practitionerId, preset) === id);
}

/** A practice's stored templates, and the presets of its type that it has not edited, by name. */
export function withPresetTemplates(
  { id: practitionerId, practiceType }: Pick<Practitioner, 'id' | 'practiceType'>,
  stored: NoteTemplate[],
): NoteTemplate[] {
  const unedited = TEMPLATE_PRESETS.filter(({ practiceTypes }) => practiceTypes.includes(practiceType))
    .map((preset) => ({
      id: presetId(practitionerId, preset),
      stamp: 0,
      name: preset.name,
      body: preset.headings.map((heading) => `${heading}:`).join('\n'),
      hidden: false,
      version: 1,
    }))
    .filter(({ id }) => !stored.some((template) => template.id === id));
  return [...unedited, ...stored].sort((a, b) => a.name.localeCompare(b.name));
}
