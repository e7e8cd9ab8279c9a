import type { ReactElement } from 'react';

import { browserAdapters } from './browser/browserAdapters';
import { SystemDialogHost } from './browser/SystemDialogHost';
import { DevelopmentApp } from './DevelopmentApp';

export function PreviewRoot(): ReactElement {
  return (
    <>
      <DevelopmentApp adapters={browserAdapters} />
      <SystemDialogHost />
    </>
  );
}
