import booking from '../pt/booking.json';
import common from '../pt/common.json';
import errors from '../pt/errors.json';

export const siteTexts = { booking, common, errors };
