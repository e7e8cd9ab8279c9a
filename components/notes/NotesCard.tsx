import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDraft } from '@/hooks/data/useDraft';

const MAX_LINE_COUNT = 8;

interface NotesCardProps {
  notes: string;
  placeholder: string;
  /** The key that the `NotesEditorScreen` of these notes uses. */
  draftKey: string;
  onPress: () => void;
}

/** Private notes. The whole card opens their editor. */
export function NotesCard({ notes, placeholder, draftKey, onPress }: NotesCardProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <Card>
      <Pressable
        role="button"
        onPress={onPress}
        className="min-h-[60px] flex-row items-start gap-3 px-4 py-[19px] active:bg-background"
      >
        <View className="flex-1 items-start gap-2">
          <Text color={notes ? 'foreground' : 'muted'} numberOfLines={MAX_LINE_COUNT}>
            {notes || placeholder}
          </Text>
          {/* `useDraft` reads on mount, so this mounts again when the editor closes. */}
          {isFocused && <DraftBadge draftKey={draftKey} notes={notes} />}
        </View>
        <Icon name="edit-2" color="primary-strong" />
      </Pressable>
    </Card>
  );
}

function DraftBadge({
  draftKey,
  notes,
}: Pick<NotesCardProps, 'draftKey' | 'notes'>): ReactElement | null {
  const { t } = useTranslation();
  if (useDraft(draftKey, { notes }).initialDraft === undefined) return null;
  return <Badge tone="warning" icon="edit-3" label={t('clients.notes.unsavedDraft')} />;
}
