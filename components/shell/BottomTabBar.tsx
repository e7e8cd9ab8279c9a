import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TAB_BAR_OVERLAP } from '@/constants/navigation';
import { shadows } from '@/constants/tokens';
import { useAgendaStore } from '@/stores/agenda';

type TabName = 'agenda' | 'clients' | 'payments' | 'practice';

const MIN_BOTTOM_PADDING = 10;
/** A tab cannot widen. On iOS, a long press shows its label at the full text size. */
const MAX_LABEL_FONT_SCALE = 1.2;

export function BottomTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();

  function openAppointmentForm(): void {
    const isOnAgenda = state.routes[state.index]?.name === 'agenda';
    const date = isOnAgenda ? useAgendaStore.getState().selectedDate : null;
    router.push({ pathname: '/new-appointment', params: date ? { date } : {} });
  }

  function renderTab(name: TabName, icon: IconName): ReactElement {
    const isSelected = state.routes[state.index]?.name === name;
    const label = t(`common.tabs.${name}`);
    return (
      <Pressable
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        onPress={() => navigation.navigate(name)}
        className={`min-h-[54px] flex-1 items-center gap-0.5 px-px pt-3 active:opacity-50 ${isSelected ? '' : 'opacity-75'}`}
      >
        <Icon name={icon} size={22} />
        <Text
          variant="caption"
          weight={isSelected ? 'bold' : 'medium'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {label}
        </Text>
      </Pressable>
    );
  }

  return (
    <View
      className="flex-row rounded-t-sheet bg-primary px-1"
      style={{
        marginTop: -TAB_BAR_OVERLAP,
        paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING),
        boxShadow: shadows.bar,
      }}
    >
      {renderTab('agenda', 'calendar')}
      {renderTab('clients', 'users')}
      <Pressable
        role="button"
        aria-label={t('common.tabs.newAppointment')}
        onPress={openAppointmentForm}
        className="mx-1 -mt-4 h-[60px] w-[60px] items-center justify-center rounded-full border-4 border-primary bg-foreground active:bg-inverse-raised"
      >
        <Icon name="plus" size={26} color="primary" />
      </Pressable>
      {renderTab('payments', 'credit-card')}
      {renderTab('practice', 'briefcase')}
    </View>
  );
}
