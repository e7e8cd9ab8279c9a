import booking from '../de/booking.json';
import common from '../de/common.json';
import errors from '../de/errors.json';

export const siteTexts = { booking, common, errors };
