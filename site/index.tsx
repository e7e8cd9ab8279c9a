import 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import '../global.css';

import Feather from '@expo/vector-icons/Feather';
import { registerRootComponent } from 'expo';
import { loadAsync as loadFont } from 'expo-font';

import { SiteRoot } from './SiteRoot';

// Registered before the first icon renders, the subset replaces the library's whole font file.
void loadFont(Feather.getFontFamily(), '/fonts/Feather.woff2');

registerRootComponent(SiteRoot);
