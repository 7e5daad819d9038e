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

/** Opens the plan editor of `projectId` in place of the current screen. */
export function replaceWithProject(projectId: string): void {
  router.replace(`/project/${projectId}`);
}

/** Opens the 3D view of `projectId` in place of the current screen, with its plan editor beneath. */
export function replaceWithViewer(projectId: string): void {
  router.replace(`/project/${projectId}/viewer`, { withAnchor: true });
}

export function navigateToFloorScreen(
  projectId: string,
  floorId: string,
  screenName: 'picture' | 'scale',
): void {
  router.navigate(`/project/${projectId}/${screenName}?floorId=${encodeURIComponent(floorId)}`);
}

export function navigateToPicture(): void {
  router.navigate('/picture');
}

export function navigateToWalkMode(projectId: string): void {
  router.navigate(`/project/${projectId}/viewer?mode=walk`);
}

export function navigateToRoomView(projectId: string, roomId: string): void {
  router.navigate({ pathname: '/project/[id]/viewer', params: { id: projectId, room: roomId } });
}

export function navigateToTemplate(templateId: string): void {
  router.navigate(`/template/${templateId}`);
}

export function navigateToSettings(): void {
  router.navigate('/settings');
}

export function navigateToRecentlyDeleted(): void {
  router.navigate('/recently-deleted');
}
