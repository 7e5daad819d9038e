export interface FloorProps {
  floorId: string;
}

export interface ToolOptionsProps<Options> extends FloorProps {
  options: Options;
  onOptionsChange(options: Options): void;
}

export interface ElementPropertiesProps extends FloorProps {
  elementId: string;
}
