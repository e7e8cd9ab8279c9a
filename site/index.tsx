import '../global.css';

import { registerRootComponent } from 'expo';

import { SiteRoot } from './SiteRoot';

registerRootComponent(SiteRoot);
