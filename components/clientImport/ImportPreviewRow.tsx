import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { ImportResult, ImportRow } from '@/utils/clientImport';
import { formatPhoneNumber } from '@/utils/phone';
import { getFullName, joinDetails } from '@/utils/text';

const BADGE_TONES = { duplicate: 'neutral', skipped: 'danger' } as const;

interface ImportPreviewRowProps {
  row: ImportRow;
  format: ImportResult['format'];
}

export function ImportPreviewRow({ row, format }: ImportPreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const { country } = usePractitioner();
  const { formatDate } = usePracticeFormatter();
  const { status, problems } = row;
  const name = getFullName(row);
  const position = t(`clientImport.preview.position.${format}`, { number: row.row_number });
  const details = joinDetails(
    name !== '' && problems.length > 0 && position,
    row.phone && formatPhoneNumber(row.phone, country),
    row.email,
    row.birth_date && formatDate(row.birth_date, 'shortWithYear'),
    row.has_notes && t('clientImport.preview.hasNotes'),
  );

  function describeProblem({ code, value }: ImportRow['problems'][number]): string {
    const problem = t(`clientImport.problem.${code}`);
    return value ? t('clientImport.problem.withValue', { problem, value }) : problem;
  }

  return (
    <View accessible className="min-h-[52px] justify-center gap-0.5 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <Text weight="medium" className="flex-1">
          {name || position}
        </Text>
        {status !== 'new' && (
          <Badge tone={BADGE_TONES[status]} label={t(`clientImport.preview.status.${status}`)} />
        )}
      </View>
      {details ? (
        <Text variant="secondary" color="muted">
          {details}
        </Text>
      ) : null}
      {problems.map((problem, index) => (
        <View key={index} className="flex-row items-center gap-1.5">
          <Icon name="alert-triangle" size={13} color="primary-strong" />
          <Text variant="secondary" color="primary-strong" className="flex-1">
            {describeProblem(problem)}
          </Text>
        </View>
      ))}
    </View>
  );
}
