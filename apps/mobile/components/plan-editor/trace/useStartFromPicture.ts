import { useProjectStore } from '@/lib/hooks';
import { type ImageChoice, useImageChoice } from '@/lib/hooks/useImageChoice';
import { navigateToFloorScreen } from '@/lib/navigation';
import { useEditorStore } from '@/lib/stores/editorStore';
import { setPickedImage } from '@/lib/stores/pickedImageStore';

/** Picks a picture, and opens the steps that turn it into the walls of an empty floor. */
export function useStartFromPicture(floorId: string): ImageChoice {
  const projectId = useProjectStore((state) => state.project.id);
  const activateTool = useEditorStore((state) => state.activateTool);
  return useImageChoice((image) => {
    activateTool('select');
    setPickedImage(image);
    navigateToFloorScreen(projectId, floorId, 'picture');
  });
}
