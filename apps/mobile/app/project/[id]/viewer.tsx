export {
  ViewerErrorScreen as ErrorBoundary,
  ViewerScreen as default,
} from '@/components/screens/ViewerScreen';
