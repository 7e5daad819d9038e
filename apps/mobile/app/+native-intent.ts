export { redirectSystemPath } from '@/lib/receivedFiles';
