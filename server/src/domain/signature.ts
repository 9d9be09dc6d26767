/** The coordinate space of every signature. A pad of any size scales its points into it. */
export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 200;
export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`;
export const SIGNATURE_STROKE_WIDTH = 3;
export const MAX_SIGNATURE_PATH_LENGTH = 40_000;

/** SVG path data with integer coordinates: each stroke is one `M` and any number of `L` commands. */
export const SIGNATURE_PATH_PATTERN = /^M\d{1,3} \d{1,3}([ML]\d{1,3} \d{1,3})+$/;

export interface Signature {
  signerName: string;
  path: string;
}

function clampCoordinate(value: number, maximum: number): number {
  return Math.min(Math.max(Math.round(value), 0), maximum);
}

/** Appends a point of a pad that is `padWidth` wide. `M` starts a stroke and `L` continues it. */
export function appendSignaturePoint(
  path: string,
  command: 'M' | 'L',
  point: {x: number; y: number},
  padWidth: number,
): string {
  const scale = SIGNATURE_WIDTH / padWidth;
  const x = clampCoordinate(point.x * scale, SIGNATURE_WIDTH);
  const y = clampCoordinate(point.y * scale, SIGNATURE_HEIGHT);
  const extendedPath = `${path}${command}${x} ${y}`;
  return extendedPath.length > MAX_SIGNATURE_PATH_LENGTH ? path : extendedPath;
}

/** A tap alone draws no line, so it is not a signature. */
export function hasSignatureStroke(path: string): boolean {
  return path.includes('L');
}
