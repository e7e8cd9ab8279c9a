import booking from '../es/booking.json';
import common from '../es/common.json';
import errors from '../es/errors.json';

export const siteTexts = { booking, common, errors };
