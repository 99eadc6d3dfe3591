import type { Bounds, Position } from "@stomp/rules/geo";

export type MapShape = {
  key: string;
  ring: Position[];
  holes: Position[][];
  fill: string;
  stroke: string;
  strokeWidth?: number;
  isDashed?: boolean;
};
export type MapLine = { key: string; points: Position[]; colour: string; width: number };
export type MapPin = { key: string; position: Position; colour: string; label?: string };

export type MapContent = { shapes?: MapShape[]; lines?: MapLine[]; pins?: MapPin[] };

export type MapProps = MapContent & {
  /** The map moves here whenever this is a new object. */
  focus: Bounds;
  isInteractive?: boolean;
  onBoundsChange?(bounds: Bounds): void;
  onPress?(position: Position): void;
};

export type StreetMapProps = MapProps & { isDark: boolean; onTilesFailed(): void };
