import { type CustomAppearance, parseCustomMaterialId } from '@atrio/catalog';
import { createId, type CustomMaterialInput, findEntity, getCustomMaterials } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon, type PictureOption } from '@/components/ui';
import { useProject, useServices } from '@/lib/hooks';
import { encodePhoto } from '@/lib/photos/photoImages';
import { resizePhoto } from '@/lib/photos/photoSize';
import type { Services } from '@/lib/services/services';
import { StorageFullError } from '@/lib/services/storageFullError';
import { showToast } from '@/lib/stores/toastStore';
import { useTheme } from '@/lib/theme';

import { ColorSheet } from './ColorSheet';
import { PhotoSheet } from './PhotoSheet';

interface CustomMaterialEditor {
  /** Returns the tile that adds a color, starting from `color`. */
  createColorTile: (color: string) => Required<PictureOption<string>>;
  /** The tile that adds a photo from the device's library. */
  photoTile: PictureOption<string>;
  editMaterial: (materialId: string) => void;
  /** The open sheet, if any. */
  sheet: ReactNode;
}

/** In meters. */
const NEW_PHOTO_WIDTH = 0.6;

/** Stores the photo that the user picks. Returns null if the user cancels. */
async function pickPhoto({ imagePicker, projectRepository }: Services): Promise<CustomAppearance | null> {
  const image = await imagePicker.pickImage();
  if (!image) return null;
  const { base64, color, width, height } = await encodePhoto(image);
  const imageId = createId();
  await projectRepository.saveProjects([], [{ id: imageId, base64 }]);
  return { color, photo: resizePhoto({ imageId, width, height }, 'width', NEW_PHOTO_WIDTH, true) };
}

/** Adds and edits the project's colors and photos. `onCreate` receives the id of a new one. */
export function useCustomMaterialEditor(onCreate: (materialId: string) => void): CustomMaterialEditor {
  const { t } = useTranslation(['finishes', 'common']);
  const { colors } = useTheme();
  const project = useProject();
  const services = useServices();
  const [draft, setDraft] = useState<{ materialId?: string; initialInput: CustomMaterialInput } | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  async function addPhoto(): Promise<void> {
    if (isPicking) return;
    setIsPicking(true);
    try {
      const appearance = await pickPhoto(services);
      const number = getCustomMaterials(project).filter(({ texture }) => texture).length + 1;
      if (appearance) setDraft({ initialInput: { ...appearance, name: t('photo.defaultName', { number }) } });
    } catch (error) {
      const message = t(error instanceof StorageFullError ? 'common:storageFull.title' : 'photo.pickFailed');
      showToast({ message, tone: 'danger' });
    } finally {
      setIsPicking(false);
    }
  }

  function editMaterial(materialId: string): void {
    const appearance = parseCustomMaterialId(materialId);
    const name = findEntity(project, 'customMaterials', materialId)?.name;
    if (!appearance || !name) return;
    // A color that is named by its hex code stays unnamed, so that the name follows a change.
    setDraft({
      materialId,
      initialInput: { ...appearance, name: name === appearance.color && !appearance.photo ? '' : name },
    });
  }

  function renderSheet(): ReactNode {
    if (!draft) return null;
    const { photo } = draft.initialInput;
    const props = { ...draft, onCreate, onClose: (): void => setDraft(null) };
    return photo ? <PhotoSheet {...props} initialPhoto={photo} /> : <ColorSheet {...props} />;
  }

  return {
    createColorTile: (color) => ({
      value: 'addColor',
      label: t('color.add'),
      picture: <Icon name="color-palette-outline" color="accent" />,
      onPress: () => setDraft({ initialInput: { name: '', color } }),
    }),
    photoTile: {
      value: 'addPhoto',
      label: t('photo.add'),
      picture: isPicking ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        <Icon name="image-outline" color="accent" />
      ),
      onPress: () => void addPhoto(),
    },
    editMaterial,
    sheet: renderSheet(),
  };
}
