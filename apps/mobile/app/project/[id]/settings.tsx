export { ProjectSettingsScreen as default } from '@/components/screens/ProjectSettingsScreen';
