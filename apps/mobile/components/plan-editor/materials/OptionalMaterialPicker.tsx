import type { ComponentProps, ReactNode } from 'react';

import type { PictureOption } from '@/components/ui';

import { MaterialPicker } from './MaterialPicker';

interface OptionalMaterialPickerProps extends Pick<
  ComponentProps<typeof MaterialPicker>,
  'label' | 'usage' | 'featuredMaterials'
> {
  /** What the surface shows without a material. */
  defaultOption: Omit<PictureOption<string>, 'value'>;
  materialId: string | null | undefined;
  onSelect: (materialId: string | undefined) => void;
}

/** No material has an empty id. */
const DEFAULT_VALUE = '';

export function OptionalMaterialPicker({
  defaultOption,
  materialId,
  onSelect,
  ...pickerProps
}: OptionalMaterialPickerProps): ReactNode {
  return (
    <MaterialPicker
      {...pickerProps}
      materialId={materialId ?? DEFAULT_VALUE}
      leadingOptions={[{ ...defaultOption, value: DEFAULT_VALUE }]}
      onSelect={(value) => onSelect(value === DEFAULT_VALUE ? undefined : value)}
    />
  );
}
