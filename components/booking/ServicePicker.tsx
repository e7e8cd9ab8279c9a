import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Choice } from '@/components/ui/Choice';
import { Section } from '@/components/ui/Section';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Text } from '@/components/ui/Text';
import { shadows } from '@/constants/tokens';
import { useFormatter } from '@/hooks/useFormatter';
import type { PublicProfile } from '@/types/booking';
import { joinDetails } from '@/utils/text';

interface ServicePickerProps {
  profile: PublicProfile;
  selectedId: string;
  onSelect: (serviceId: string) => void;
}

export function ServicePicker({ profile, selectedId, onSelect }: ServicePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter(profile.timezone);
  return (
    <Section title={t('booking.service')}>
      <View role="radiogroup" aria-label={t('booking.service')} className="gap-2">
        {profile.services.map((service) => {
          const isSelected = service.id === selectedId;
          return (
            <Choice
              key={service.id}
              role="radio"
              isChecked={isSelected}
              tabIndex={isSelected ? 0 : -1}
              onPress={() => onSelect(service.id)}
              className={`min-h-16 flex-row items-center gap-3 rounded-card border-2 px-3.5 py-2.5 active:opacity-70 ${isSelected ? 'border-primary bg-surface-tinted' : 'border-surface bg-surface'}`}
              style={{ boxShadow: isSelected ? undefined : shadows.card }}
            >
              <View className="h-9 w-1 rounded-full" style={{ backgroundColor: service.colour }} />
              <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
                <View className="shrink grow basis-[120px]">
                  <Text weight="semibold">{service.name}</Text>
                  <Text variant="secondary" color="muted">
                    {joinDetails(
                      t('common.minutes', { minutes: service.duration_min }),
                      service.is_video_call ? t('booking.videoCall') : service.location,
                    )}
                  </Text>
                </View>
                <Text weight="semibold">{formatPrice(service.price_cents, profile.currency)}</Text>
              </View>
              <SelectionMark shape="radio" isSelected={isSelected} />
            </Choice>
          );
        })}
      </View>
    </Section>
  );
}
