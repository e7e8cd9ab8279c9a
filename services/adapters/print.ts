import { printAsync } from 'expo-print';

import type { PrintAdapter } from './types';

function isDismissal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const devicePrint: PrintAdapter = {
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      if (!isDismissal(error)) {
        throw error;
      }
    }
  },
};
