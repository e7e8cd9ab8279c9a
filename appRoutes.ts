/** Every route except the public ones, which only the site serves. */
export const appRoutes = require.context('./app', true, /^\.\/(?!\(public\)\/).*\.tsx$/);
