import { router } from 'expo-router';

export type ProjectScreenName = 'viewer' | 'ar' | 'review' | 'budget' | 'price-list' | 'export' | 'settings';

/** Returns to the previous screen, or to the home screen after a deep link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function navigateHome(): void {
  router.dismissTo('/');
}

/** Opens the plan editor of `projectId`, or its screen `screenName`. */
export function navigateToProject(projectId: string, screenName?: ProjectScreenName): void {
  router.navigate(screenName ? `/project/${projectId}/${screenName}` : `/project/${projectId}`);
}

export function navigateToSettings(): void {
  router.navigate('/settings');
}
