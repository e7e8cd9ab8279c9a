import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Choice } from '@/components/ui/Choice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { colors, shadows } from '@/constants/tokens';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { Service } from '@/types/models';
import { tintColor } from '@/utils/color';
import { joinDetails } from '@/utils/text';

/** Leaves part of the previous service in view, as a hint that the list scrolls. */
const SCROLL_MARGIN = 64;

interface ServiceFieldProps {
  services: Service[];
  selectedId: string;
  onSelect: (service: Service) => void;
}

export function ServiceField({ services, selectedId, onSelect }: ServiceFieldProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = usePractitioner();
  const { formatPrice } = usePracticeFormatter();
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsById, setOffsetsById] = useState<Record<string, number>>({});
  const selectedOffset = offsetsById[selectedId] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <Section title={t('appointments.form.service')}>
      {/* The margins reach the screen's edges, and leave room for the shadows. */}
      <ScrollView
        ref={scrollRef}
        horizontal
        role="radiogroup"
        aria-label={t('appointments.form.service')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-5 -mb-4 -mt-2"
        contentContainerClassName="gap-2 px-5 pb-4 pt-2"
      >
        {services.map((service) => {
          const isSelected = service.id === selectedId;
          return (
            <Choice
              key={service.id}
              role="radio"
              isChecked={isSelected}
              onPress={() => onSelect(service)}
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsetsById((offsets) => ({ ...offsets, [service.id]: layout.x }))
              }
              className="max-w-64 justify-center rounded-control border-2 px-3 py-2 active:opacity-70"
              style={{
                borderColor: isSelected ? service.colour : colors.surface,
                backgroundColor: isSelected ? tintColor(service.colour) : colors.surface,
                boxShadow: shadows.card,
              }}
            >
              <View className="flex-row items-center gap-2">
                <View
                  className="h-2.5 w-2.5 rounded-full"
                  style={{ backgroundColor: service.colour }}
                />
                <Text weight="semibold" className="shrink">
                  {service.name}
                </Text>
              </View>
              <Text variant="secondary" color="muted">
                {joinDetails(
                  t('common.minutes', { minutes: service.duration_min }),
                  formatPrice(service.price_cents, currency),
                )}
              </Text>
            </Choice>
          );
        })}
      </ScrollView>
    </Section>
  );
}
