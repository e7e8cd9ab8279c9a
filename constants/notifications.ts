export const BOOKINGS_CHANNEL_ID = 'bookings';
