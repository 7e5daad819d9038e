export { TemplateScreen as default } from '@/components/screens/TemplateScreen';
