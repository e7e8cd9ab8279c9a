import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { use, type ComponentProps, type ReactElement } from 'react';

import { createPublicQueryClient } from '@/hooks/booking/publicQueries';
import { initializeI18n } from '@/translation/initializeI18n';
import { getDeviceLanguage } from '@/translation/languages';
import { loadSiteTexts } from '@/translation/loadSiteTexts';

const initialDataJson = document.getElementById('initial-data')?.textContent;
const queryClient = createPublicQueryClient(initialDataJson ? JSON.parse(initialDataJson) : null);

const language = getDeviceLanguage();
const i18nReady = loadSiteTexts(language).then((translation) => {
  initializeI18n(language, { [language]: { translation } });
  document.documentElement.lang = language;
});

interface PublicSiteProps {
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

export function PublicSite({ routes }: PublicSiteProps): ReactElement {
  // The server's placeholder stays on screen while this suspends.
  use(i18nReady);
  return (
    <QueryClientProvider client={queryClient}>
      <ExpoRoot context={routes} />
    </QueryClientProvider>
  );
}
