import { useState, type ReactElement } from 'react';

import { ImportColumnsStep } from '@/components/clientImport/ImportColumnsStep';
import { ImportFileStep } from '@/components/clientImport/ImportFileStep';
import { ImportPreviewStep } from '@/components/clientImport/ImportPreviewStep';
import { ImportResultStep } from '@/components/clientImport/ImportResultStep';
import { useClientImport } from '@/hooks/clientImport/useClientImport';

export function ClientImportScreen(): ReactElement {
  const clientImport = useClientImport();
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const { preview, result } = clientImport;

  if (result) return <ImportResultStep result={result} />;
  if (!preview) return <ImportFileStep clientImport={clientImport} />;
  if (isEditingColumns) {
    return (
      <ImportColumnsStep
        clientImport={clientImport}
        columns={preview.result.columns}
        onClose={() => setIsEditingColumns(false)}
      />
    );
  }
  return (
    <ImportPreviewStep
      clientImport={clientImport}
      preview={preview}
      onEditColumns={() => setIsEditingColumns(true)}
    />
  );
}
