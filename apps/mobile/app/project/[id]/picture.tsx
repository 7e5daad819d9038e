export { PictureFloorScreen as default } from '@/components/screens/PictureFloorScreen';
