export { PhoneForm as default } from '@/components/auth/PhoneForm';
