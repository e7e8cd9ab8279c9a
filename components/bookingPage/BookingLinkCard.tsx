import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

import { CardActions } from '@/components/practice/CardActions';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/tokens';
import { useShareBookingLink } from '@/hooks/agenda/useShareBookingLink';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useCopyText } from '@/hooks/practice/useCopyText';
import { removeScheme } from '@/utils/links';

const QR_CODE_SIZE = 220;
/** Scanners need four modules of margin, and the shared image has no card around it. */
const QUIET_ZONE_SIZE = 28;

interface BookingLinkCardProps {
  qrCodeRef?: (svg: Svg | null) => void;
  shareVariant?: 'primary' | 'outline';
}

export function BookingLinkCard({ qrCodeRef, shareVariant }: BookingLinkCardProps): ReactElement {
  const { t } = useTranslation();
  const { display_name, booking_url } = usePractitioner();
  const copyLink = useCopyText(booking_url, t('bookingPage.copied'));
  const shareLink = useShareBookingLink();
  return (
    <Card>
      <View className="items-center px-4 pb-4 pt-1">
        <View accessible role="img" aria-label={t('bookingPage.qrCode')}>
          <QRCode
            value={booking_url}
            size={QR_CODE_SIZE}
            quietZone={QUIET_ZONE_SIZE}
            color={colors.foreground}
            getRef={qrCodeRef}
          />
        </View>
        <Text variant="heading" className="max-w-full text-center">
          {display_name}
        </Text>
        <Text selectable variant="secondary" color="muted" className="max-w-full text-center">
          {removeScheme(booking_url)}
        </Text>
      </View>
      <CardActions>
        <Button variant="outline" icon="copy" label={t('bookingPage.copy')} onPress={copyLink} />
        <Button
          variant={shareVariant}
          icon="share"
          label={t('bookingPage.share')}
          onPress={() => shareLink()}
        />
      </CardActions>
    </Card>
  );
}
