import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { CardActions } from '@/components/practice/CardActions';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCopyText } from '@/hooks/practice/useCopyText';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { toSubscriptionUrl } from '@/utils/links';

/** Android's calendar handles no `webcal:` address: it subscribes only through its website. */
const CAN_SUBSCRIBE = Platform.OS !== 'android';

export function CalendarFeedCard({ feedUrl }: { feedUrl: string }): ReactElement {
  const { t } = useTranslation();
  const { share } = useAdapters();
  const copyUrl = useCopyText(feedUrl, t('practice.feed.copied'));
  const { run: sendToCalendar } = useAction(() =>
    CAN_SUBSCRIBE ? openURL(toSubscriptionUrl(feedUrl)) : share.shareText(feedUrl),
  );
  return (
    <Card>
      <View className="gap-2 p-4">
        <Text role="heading" aria-level={2} variant="heading">
          {t('practice.feed.address')}
        </Text>
        <Text variant="secondary" color="muted">
          {t(CAN_SUBSCRIBE ? 'practice.feed.subscribeHint' : 'practice.feed.pasteHint')}
        </Text>
        <View className="mt-1 rounded-control bg-background p-3">
          <Text selectable variant="secondary">
            {feedUrl}
          </Text>
        </View>
      </View>
      <CardActions>
        <Button variant="outline" icon="copy" label={t('bookingPage.copy')} onPress={copyUrl} />
        <Button
          icon={CAN_SUBSCRIBE ? 'calendar' : 'share'}
          label={t(CAN_SUBSCRIBE ? 'practice.feed.subscribe' : 'bookingPage.share')}
          onPress={() => sendToCalendar()}
        />
      </CardActions>
    </Card>
  );
}
