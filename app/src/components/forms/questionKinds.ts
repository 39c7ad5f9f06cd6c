import type { QuestionKind } from '@wellness/core';
import { withFallback } from '../../utils/withFallback';
import type { IconName } from '../ui/Icon';

interface KindLook {
  label: string;
  icon: IconName;
  detail: string;
}

export const KIND_LOOK = withFallback<QuestionKind, KindLook>(
  {
    text: { label: 'Text', icon: 'align-left', detail: 'They answer in their own words' },
    yesNo: { label: 'Yes or no', icon: 'toggle-right', detail: 'One tap' },
    oneOf: { label: 'One choice', icon: 'disc', detail: 'They pick one from your list' },
    anyOf: { label: 'Several choices', icon: 'check-square', detail: 'They tick all that apply' },
    scale: { label: 'Scale', icon: 'sliders', detail: 'From 0 to 10' },
    date: { label: 'Date', icon: 'calendar', detail: 'A day, month and year' },
    consent: { label: 'Consent', icon: 'pen-tool', detail: 'They agree, and sign with name and date' },
  },
  () => ({ label: 'Question', icon: 'help-circle', detail: '' }),
);
