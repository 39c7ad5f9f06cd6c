import { placeFields, type Place } from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectActiveServices } from '../../redux/services/selectors';
import type { ScreenProps } from '../../types/navigation';
import { FormScreen } from '../editing/FormScreen';
import { InstantToggle } from '../editing/InstantToggle';
import { RemoveButton } from '../editing/RemoveButton';
import { useRecordForm } from '../editing/useRecordForm';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { MissingScreen } from '../frame/screens';
import { Card, Section } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Toggle } from '../ui/Toggle';

/** Which services are held at a place. Each switch saves as it is touched. */
function ServicesHere({ place }: { place: Place }): ReactNode {
  const api = useApi();
  const services = useAppSelector(selectActiveServices);
  const places = useAppSelector((state) => state.records.places);
  if (services.length === 0) return null;
  return (
    <Section title="Services held here">
      <Card>
        {services.map(({ id, name, placeId }) => (
          <InstantToggle
            key={id}
            label={name}
            hint={placeId && placeId !== place.id ? `Now at ${places[placeId]?.name}` : undefined}
            value={placeId === place.id}
            save={(on) => api('updateService', { id, placeId: on ? place.id : null })}
          />
        ))}
      </Card>
    </Section>
  );
}

function PlaceEditor({ place }: { place?: Place }): ReactNode {
  const api = useApi();
  const { leave } = useLeaveGuard();
  const homeless = useAppSelector(selectActiveServices).filter(({ placeId }) => !placeId);
  const form = useRecordForm({
    resource: 'places',
    subject: 'This place',
    record: place,
    valuesOf: (stored) => ({
      name: stored?.name ?? '',
      address: stored?.address ?? '',
      videoUrl: stored?.videoUrl ?? '',
      directions: stored?.directions ?? '',
      private: stored?.private ?? false,
      forHomeless: !stored,
    }),
    schema: placeFields,
    create: (fields) => api('createPlace', fields),
    update: ({ id, version }, changes) => api('updatePlace', { id, version, ...changes }),
    async onSaved({ id: placeId }) {
      for (const { id } of !place && form.values.forHomeless ? homeless : [])
        await api('updateService', { id, placeId });
      leave();
    },
  });
  return (
    <FormScreen title={place ? 'Edit place' : 'New place'} form={form} submitLabel="Save">
      <Column gap="lg">
        <TextField
          label="Name"
          required
          hint="Anyone can see the name, such as “Garden studio” or “Video call”."
          {...form.text('name')}
        />
        <TextField label="Address" multiline {...form.text('address')} />
        <Toggle
          label="Private address"
          hint="For your home: the address and directions go only by email, to a confirmed booking."
          value={form.values.private}
          onChange={(on) => form.set({ private: on })}
        />
        <TextField
          label="Directions"
          multiline
          hint="Parking, the right door, or how to join."
          {...form.text('directions')}
        />
        <TextField
          label="Video link"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          hint="It goes only by email, to a confirmed booking."
          {...form.text('videoUrl')}
        />
        {!place && homeless.length > 0 && (
          <Toggle
            label="Hold my services here"
            hint={`${homeless.map(({ name }) => name).join(', ')}. This is for new bookings.`}
            value={form.values.forHomeless}
            onChange={(forHomeless) => form.set({ forHomeless })}
          />
        )}
        {place && (
          <Text variant="small" color="muted">
            A change here is not emailed. Clients who are booked see it on their booking’s page and in their
            reminder.
          </Text>
        )}
      </Column>
      {place && <ServicesHere place={place} />}
      {place && (
        <RemoveButton
          label="Delete place"
          question={{
            title: `Delete ${place.name}?`,
            message: 'Its services and past visits are left without a place.',
          }}
          remove={() => api('deletePlace', { id: place.id })}
        />
      )}
    </FormScreen>
  );
}

export function NewPlaceScreen(): ReactNode {
  return <PlaceEditor />;
}

export function EditPlaceScreen({ route }: ScreenProps<'EditPlace'>): ReactNode {
  const place = useAppSelector((state) => state.records.places[route.params.id]);
  return place ? <PlaceEditor place={place} /> : <MissingScreen noun="place" />;
}
