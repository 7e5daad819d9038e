import { canMoveToFloor, type ElementRef } from '@atrio/engine';
import { createContext, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, MoreSection, Sheet } from '@/components/ui';
import { useProject } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import { ElementFloorChoice } from './ElementFloorChoice';
import { useElementActions } from './useElementActions';

interface ElementSheetProps {
  element: ElementRef;
  title: string;
  subtitle?: string;
  /** Replaces the message of the element's kind after Delete. */
  deletedMessage?: string;
  /** A button before Duplicate. */
  headerAction?: ReactNode;
  /** The fields under More. */
  moreFields: ReactNode;
  /** The three or four fields that most people change. */
  children: ReactNode;
}

const MAX_HEIGHT_RATIO = 0.44;

/** Provided by the 3D view, where closing a sheet keeps the selection and only one element can be selected. */
export const SceneHostContext = createContext<{ closeSheet: () => void } | null>(null);

/** The frame of every properties sheet, with Duplicate and Delete. The canvas keeps `element` clear of it. */
export function ElementSheet({
  element,
  title,
  subtitle,
  deletedMessage,
  headerAction,
  moreFields,
  children,
}: ElementSheetProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const sceneHost = useContext(SceneHostContext);
  const { duplicateSelection, deleteSelection } = useElementActions(element, deletedMessage);
  const setSelection = useEditorStore((state) => state.setSelection);
  const selectElements = useEditorStore((state) => state.selectElements);
  const hasFloorChoice = useProject().floors.length > 1 && canMoveToFloor(element);

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      isModal={false}
      maxHeightRatio={MAX_HEIGHT_RATIO}
      onClose={sceneHost?.closeSheet ?? (() => setSelection(null))}
      headerActions={
        <>
          {headerAction}
          <IconButton
            icon="copy-outline"
            label={t('common:actions.duplicate')}
            onPress={duplicateSelection}
          />
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('common:actions.delete')}
            onPress={deleteSelection}
          />
        </>
      }
    >
      {children}
      {!sceneHost && (
        <ListRow
          icon={{ material: 'select-multiple' }}
          title={t('selection.selectMore')}
          trailing={null}
          hasDivider={false}
          onPress={() => selectElements([{ kind: element.kind, id: element.id }])}
        />
      )}
      {(moreFields !== null || hasFloorChoice) && (
        <MoreSection>
          {moreFields}
          {hasFloorChoice && <ElementFloorChoice element={element} />}
        </MoreSection>
      )}
    </Sheet>
  );
}
