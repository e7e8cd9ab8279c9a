import booking from './booking.json';
import common from './common.json';
import errors from './errors.json';

export const siteTexts = { booking, common, errors };
