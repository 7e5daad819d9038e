export { FloorScaleScreen as default } from '@/components/screens/FloorScaleScreen';
