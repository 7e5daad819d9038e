export { PlanEditorScreen as default } from '@/components/screens/PlanEditorScreen';
