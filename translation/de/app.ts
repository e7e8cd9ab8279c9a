import { siteTexts } from '../site/de';
import agenda from './agenda.json';
import appointments from './appointments.json';
import auth from './auth.json';
import availability from './availability.json';
import bookingPage from './bookingPage.json';
import clientImport from './clientImport.json';
import clients from './clients.json';
import dataExport from './dataExport.json';
import lock from './lock.json';
import onboarding from './onboarding.json';
import payments from './payments.json';
import practice from './practice.json';
import series from './series.json';
import services from './services.json';
import settings from './settings.json';
import sync from './sync.json';

export const appTexts = {
  ...siteTexts,
  agenda,
  appointments,
  auth,
  availability,
  bookingPage,
  clientImport,
  clients,
  dataExport,
  lock,
  onboarding,
  payments,
  practice,
  series,
  services,
  settings,
  sync,
};
