import type { appTexts } from '@/translation/en/app';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof appTexts };
  }
}
