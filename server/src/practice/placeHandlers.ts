import type { Handlers } from '../base/http/handler';
import { writePractice } from '../base/runtime/writePractice';
import { reviseCalendars } from './calendarSequence';
import { places } from './places';

export const placeHandlers = {
  listPlaces: async (call) => ({
    items: (await places.select(call).orderBy('stamp').execute()).map(places.recordOf),
  }),

  createPlace: (call) =>
    writePractice(call, (write) =>
      places.createOnce(write, call.body.id, () => places.insert(write, call.body, call.body.id)),
    ),

  updatePlace: (call) =>
    writePractice(call, async (write) => {
      const place = await places.get(write, call.params.id, call.body.version);
      await reviseCalendars(write, places.recordOf(place), call.body, [
        'name',
        'address',
        'directions',
        'videoUrl',
        'private',
      ]);
      return places.recordOf(await places.revise(write, place, call.body));
    }),
} satisfies Partial<Handlers>;
