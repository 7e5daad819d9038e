export { ArScreen as default } from '@/components/screens/ArScreen';
