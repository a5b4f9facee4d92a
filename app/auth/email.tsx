export { EmailForm as default } from '@/components/auth/EmailForm';
