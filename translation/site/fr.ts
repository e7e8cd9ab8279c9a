import booking from '../fr/booking.json';
import common from '../fr/common.json';
import errors from '../fr/errors.json';

export const siteTexts = { booking, common, errors };
