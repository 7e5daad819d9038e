export { RootLayout as default } from '@/components/layouts/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/components/screens/CrashScreen';
