import './focus.css';

import type { ReactElement } from 'react';

import { PublicSite } from '@/components/shell/PublicSite';

const siteRoutes = require.context('../app', true, /^\.\/(_layout|\(public\)\/.*)\.tsx$/);

export function SiteRoot(): ReactElement {
  return <PublicSite routes={siteRoutes} />;
}
