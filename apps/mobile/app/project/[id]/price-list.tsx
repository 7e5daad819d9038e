export { PriceListScreen as default } from '@/components/screens/PriceListScreen';
