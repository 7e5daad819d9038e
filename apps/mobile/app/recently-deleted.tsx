export { RecentlyDeletedScreen as default } from '@/components/screens/RecentlyDeletedScreen';
