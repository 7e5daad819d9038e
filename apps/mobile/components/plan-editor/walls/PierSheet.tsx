import {
  addPier,
  type CommandError,
  type ElementRef,
  formatLength,
  getClearStretch,
  getIntervalLength,
  getSpanAt,
  METERS_PER_FOOT,
  type PierOptions,
  type Point,
  type UnitSystem,
  type WallGeometry,
  type WallSide,
} from '@atrio/engine';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  FieldRow,
  LengthField,
  NoticeBanner,
  RadioRow,
  SectionHeading,
  Sheet,
  type SubmitDraft,
  SwitchRow,
} from '@/components/ui';
import {
  useApplyCommand,
  useCommandErrorMessage,
  useDisplayFormat,
  useProject,
  useUndoToast,
} from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

import { useWallSideNames } from '../useElementNames';

interface PierSheetProps {
  element: ElementRef;
  geometry: WallGeometry;
  onClose: () => void;
}

const DEFAULT_SIZES: Record<UnitSystem, Pick<PierOptions, 'width' | 'depth'>> = {
  metric: { width: 0.6, depth: 0.3 },
  imperial: { width: 2 * METERS_PER_FOOT, depth: METERS_PER_FOOT },
};

/** Returns where the start of a wall with `direction` is on the screen. */
function getStartCornerName([x, y]: Point): 'left' | 'right' | 'top' | 'bottom' {
  if (Math.abs(x) >= Math.abs(y)) return x > 0 ? 'left' : 'right';
  return y > 0 ? 'bottom' : 'top';
}

/** Asks for the size and position of a pier. */
export function PierSheet({ element, geometry, onClose }: PierSheetProps): ReactNode {
  const { t } = useTranslation(['wallShapes', 'editor']);
  const project = useProject();
  const displayFormat = useDisplayFormat();
  const applyCommand = useApplyCommand();
  const getErrorMessage = useCommandErrorMessage();
  const getSideNames = useWallSideNames();
  const showUndoToast = useUndoToast();
  const [choices, setChoices] = useState<Partial<PierOptions>>({});
  // The button commits the fields and reads their values before the next render.
  const choicesRef = useRef(choices);
  const submitWidthRef = useRef<SubmitDraft>(null);
  const submitDepthRef = useRef<SubmitDraft>(null);
  const submitDistanceRef = useRef<SubmitDraft>(null);
  const [error, setError] = useState<CommandError | null>(null);

  const stretch = getClearStretch(project, geometry.wall, element.stretchIndex);
  const clearLength = getIntervalLength(stretch);
  const [left, right] = [geometry.left, geometry.right].map((spans) => [
    getSpanAt(spans, stretch.start + clearLength / 2),
  ]);
  const sideNames = getSideNames({ ...geometry, left, right });
  const sides: WallSide[] = geometry.exteriorSide === 'left' ? ['right', 'left'] : ['left', 'right'];

  function getOptions(chosenOptions: Partial<PierOptions>): PierOptions {
    const pier = { side: sides[0], ...DEFAULT_SIZES[project.unit], ...chosenOptions };
    return { ...pier, cornerDistance: pier.cornerDistance ?? Math.max((clearLength - pier.width) / 2, 0) };
  }

  function changeOptions(changes: Partial<PierOptions>): void {
    choicesRef.current = { ...choicesRef.current, ...changes };
    setChoices(choicesRef.current);
    setError(null);
  }

  function submitPier(): void {
    if ([submitWidthRef, submitDepthRef, submitDistanceRef].some((ref) => ref.current?.() === false)) return;
    const result = applyCommand((current) => addPier(current, element, getOptions(choicesRef.current)));
    if (!result.ok) return setError(result.error);
    onClose();
    showUndoToast(t('pier.added'));
  }

  const options = getOptions(choices);
  const isCentered = choices.cornerDistance === undefined;
  return (
    <Sheet
      title={t('pier.title')}
      subtitle={t('pier.space', { length: formatLength(clearLength, displayFormat) })}
      onClose={onClose}
      footer={
        <>
          {error && <NoticeBanner tone="danger" message={getErrorMessage(error)} />}
          <Button label={t('pier.add')} onPress={submitPier} />
        </>
      }
    >
      <FieldRow>
        <LengthField
          label={t('editor:fields.width')}
          submitRef={submitWidthRef}
          value={options.width}
          range={LENGTH_RANGES.wallLength}
          onCommit={(width) => changeOptions({ width })}
        />
        <LengthField
          label={t('pier.depth')}
          imperialUnit="inches"
          submitRef={submitDepthRef}
          value={options.depth}
          range={LENGTH_RANGES.wallThickness}
          onCommit={(depth) => changeOptions({ depth })}
        />
      </FieldRow>
      <SwitchRow
        title={t('pier.centered')}
        hasDivider={false}
        value={isCentered}
        onChange={(value) => changeOptions({ cornerDistance: value ? undefined : options.cornerDistance })}
      />
      {!isCentered && (
        <FieldRow>
          <LengthField
            label={t(`pier.cornerDistance.${getStartCornerName(geometry.direction)}`)}
            submitRef={submitDistanceRef}
            value={options.cornerDistance}
            range={LENGTH_RANGES.distance}
            onCommit={(cornerDistance) => changeOptions({ cornerDistance })}
          />
        </FieldRow>
      )}
      <SectionHeading title={t('pier.side')} />
      <View role="radiogroup" aria-label={t('pier.side')}>
        {sides.map((side) => (
          <RadioRow
            key={side}
            title={sideNames[side]}
            isSelected={side === options.side}
            onPress={() => changeOptions({ side })}
          />
        ))}
      </View>
    </Sheet>
  );
}
