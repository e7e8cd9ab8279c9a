import booking from '../en/booking.json';
import common from '../en/common.json';
import errors from '../en/errors.json';

export const siteTexts = { booking, common, errors };
