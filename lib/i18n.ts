export { t, type TranslationKey } from '@/locales/translate';
