import { toByteArray } from 'base64-js';
import { useState } from 'react';
import type Svg from 'react-native-svg';

import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';

interface QrCodeSharing {
  setQrCode: (svg: Svg | null) => void;
  shareQrCode: () => Promise<void>;
}

/** Shares the rendered QR code as a PNG file. */
export function useShareQrCode(): QrCodeSharing {
  const { share } = useAdapters();
  const { slug } = usePractitioner();
  const [qrCode, setQrCode] = useState<Svg | null>(null);
  const { run: shareQrCode } = useAction(async () => {
    if (!qrCode) throw new Error('shareQrCode requires a mounted QR code.');
    const base64 = await new Promise<string>((resolve) => qrCode.toDataURL(resolve));
    await share.shareFile({
      name: `${slug}-qr.png`,
      mimeType: 'image/png',
      bytes: new Uint8Array(toByteArray(base64)),
    });
  });
  return { setQrCode, shareQrCode };
}
