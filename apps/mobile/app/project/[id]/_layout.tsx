export { ProjectLayout as default } from '@/components/layouts/ProjectLayout';
export { ProjectCrashScreen as ErrorBoundary } from '@/components/screens/CrashScreen';
