import { slotsReply } from '../schemas/appointment';
import {
  bookingInput,
  manageParams,
  moveInput,
  moveSlotsQuery,
  newBookingReply,
  publicBooking,
  publicPractice,
  publicSlotsQuery,
  slugParams,
} from '../schemas/portal';
import type { RouteTable } from './routeSpec';

const bySlug = { public: true, params: slugParams } as const;
const byLink = { public: true, params: manageParams } as const;

export const portalRoutes = {
  getPublicPractice: {
    ...bySlug,
    method: 'GET',
    path: '/platform/:slug',
    summary: 'Fetch a practice and its bookable services',
    status: 200,
    reply: publicPractice,
  },
  listPublicSlots: {
    ...bySlug,
    method: 'GET',
    path: '/platform/:slug/slots',
    summary: 'List the times that a client can book',
    query: publicSlotsQuery,
    status: 200,
    reply: slotsReply,
  },
  createBooking: {
    ...bySlug,
    method: 'POST',
    path: '/platform/:slug/bookings',
    summary: 'Book as a client',
    body: bookingInput,
    status: 201,
    reply: newBookingReply,
    errors: ['overlap', 'outside_availability', 'invalid_transition'],
  },
  getBooking: {
    ...byLink,
    method: 'GET',
    path: '/platform/bookings/:manageToken',
    summary: 'Fetch a booking as its client',
    status: 200,
    reply: publicBooking,
  },
  listMoveSlots: {
    ...byLink,
    method: 'GET',
    path: '/platform/bookings/:manageToken/slots',
    summary: 'List the times that a booking can move to',
    query: moveSlotsQuery,
    status: 200,
    reply: slotsReply,
  },
  moveBooking: {
    ...byLink,
    method: 'PATCH',
    path: '/platform/bookings/:manageToken',
    summary: 'Move a booking as its client',
    body: moveInput,
    status: 200,
    reply: publicBooking,
    errors: ['overlap', 'outside_availability', 'invalid_transition'],
  },
  cancelBooking: {
    ...byLink,
    method: 'DELETE',
    path: '/platform/bookings/:manageToken',
    summary: 'Cancel a booking as its client',
    status: 204,
    errors: ['invalid_transition'],
  },
} as const satisfies RouteTable;
