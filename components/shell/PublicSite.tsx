import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { use, type ComponentProps, type ReactElement } from 'react';

import { initializeI18n } from '@/translation/initializeI18n';
import { getDeviceLanguage } from '@/translation/languages';
import { loadSiteTexts } from '@/translation/loadSiteTexts';

const queryClient = new QueryClient();
const language = getDeviceLanguage();
const i18nReady = loadSiteTexts(language).then((translation) =>
  initializeI18n(language, { [language]: { translation } }),
);

interface PublicSiteProps {
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

export function PublicSite({ routes }: PublicSiteProps): ReactElement {
  use(i18nReady);
  return (
    <QueryClientProvider client={queryClient}>
      <ExpoRoot context={routes} />
    </QueryClientProvider>
  );
}
