import { availabilityInput, profileInput, type HoursRule } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { checkPushPermission } from '../../redux/alerts/thunks';
import { useApi, useAppDispatch } from '../../redux/hooks';
import { signOut } from '../../redux/signIn/thunks';
import { devicePlace } from '../../utils/format/regions';
import { SubmitButton } from '../editing/SubmitButton';
import { useForm } from '../editing/useForm';
import { OfflineBanner } from '../frame/OfflineBanner';
import { ProfileFields, type ProfileValues } from '../settings/ProfileFields';
import { HoursFields, USUAL_HOURS } from '../timePickers/HoursFields';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

const STARTING_HOURS: HoursRule[] = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, ...USUAL_HOURS }));

export function OnboardingScreen(): ReactNode {
  const api = useApi();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'profile' | 'hours'>('profile');
  const [initial] = useState((): ProfileValues => ({
    displayName: '',
    practiceType: undefined,
    ...devicePlace(),
  }));
  const profile = useForm({ initial, schema: profileInput, submit: async () => setStep('hours') });
  const hours = useForm({
    initial: { rules: STARTING_HOURS },
    schema: availabilityInput,
    async submit(availability) {
      await api('replaceAvailability', availability);
      // Last, because a saved profile is what ends onboarding.
      await api('updatePractitioner', profile.values);
      await dispatch(checkPushPermission({ ask: true }));
    },
  });

  return step === 'profile' ? (
    <Screen
      key={step}
      subtitle="Step 1 of 2"
      title="Your practice"
      banner={<OfflineBanner />}
      footer={<SubmitButton form={profile} label="Continue" />}
    >
      <ProfileFields form={profile} />
      <Button label="Sign out" variant="plain" onPress={() => dispatch(signOut())} />
    </Screen>
  ) : (
    <Screen
      key={step}
      subtitle="Step 2 of 2"
      title="Your hours"
      banner={<OfflineBanner />}
      onBack={() => setStep('profile')}
      footer={<SubmitButton form={hours} label="Finish" />}
    >
      <Text color="muted">Free times are offered within these hours. You can change them in Settings.</Text>
      <HoursFields form={hours} />
    </Screen>
  );
}
