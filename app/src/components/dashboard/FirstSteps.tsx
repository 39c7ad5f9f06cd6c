import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { selectFirstSteps, type FirstStep } from '../../redux/attention/firstSteps';
import { useAppSelector } from '../../redux/hooks';
import { selectActiveServices } from '../../redux/services/selectors';
import { useLinkTo } from '../frame/useLinkTo';
import { FirstServicePrompt } from '../services/FirstServicePrompt';
import { IconDisc } from '../ui/Badges';
import { RowGroup, Section } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { useNow } from '../ui/useNow';

const STEPS = {
  book: {
    icon: 'calendar',
    title: 'Book your first visit',
    detail: 'You can add its client as you go.',
    to: 'NewAppointment',
  },
  bringClients: {
    icon: 'upload',
    title: 'Bring your clients',
    detail: 'From a spreadsheet, your contacts or another app.',
    to: 'Import',
  },
  goOnline: {
    icon: 'link',
    title: 'Let clients book themselves',
    detail: 'You have a booking page, with a link and a QR code.',
    to: 'OnlineBooking',
  },
} as const satisfies Record<FirstStep, unknown>;

/** What a new practice has yet to do. Any practice without a service is asked for one. */
export function FirstSteps(): ReactNode {
  const linkTo = useLinkTo();
  const now = useNow();
  const steps = useAppSelector((state) => selectFirstSteps(state, now), shallowEqual);
  const prompt = useAppSelector((state) => selectActiveServices(state).length === 0) && (
    <FirstServicePrompt />
  );
  if (steps.length === 0) return prompt;
  return (
    <Section title="First steps">
      {prompt}
      <RowGroup>
        {steps.map((step) => {
          const { icon, to, ...words } = STEPS[step];
          return <ListRow key={step} {...words} leading={<IconDisc icon={icon} />} {...linkTo(to)} />;
        })}
      </RowGroup>
    </Section>
  );
}
