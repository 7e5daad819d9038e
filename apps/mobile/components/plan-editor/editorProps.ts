import type { LengthInput } from '@/lib/editor-tools/editorTool';

export interface FloorProps {
  floorId: string;
}

export interface ToolOptionsProps<Options> extends FloorProps {
  options: Options;
  onOptionsChange(options: Options): void;
}

export interface OptionsBarProps<Options> extends ToolOptionsProps<Options> {
  onLengthInput: (input: LengthInput) => void;
}

export interface ElementPropertiesProps extends FloorProps {
  elementId: string;
}
