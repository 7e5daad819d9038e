export { PictureProjectScreen as default } from '@/components/screens/PictureProjectScreen';
