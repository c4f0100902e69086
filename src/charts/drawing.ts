// A chart as plain shapes. The screen and the PDF each give the inks their own colours.
export type Ink =
  | 'bar'
  | 'over'
  | 'line'
  | 'shade'
  | 'guide'
  | 'label'
  | 'lighter'
  | 'hard'
  | 'veryHard'
  | 'crash'
  | 'onCrash';

export type Shape =
  | { kind: 'fill'; ink: Ink; d: string }
  | { kind: 'stroke'; ink: Ink; d: string; width: number; dash?: string }
  | {
      kind: 'text';
      ink: Ink;
      x: number;
      y: number;
      text: string;
      anchor: 'start' | 'middle' | 'end';
    };

export interface Canvas {
  width: number;
  fontSize: number;
}

export interface Drawing extends Canvas {
  height: number;
  shapes: Shape[];
}

export const round = (value: number): number => Math.round(value * 10) / 10;

export const box = (x: number, y: number, width: number, height: number): string =>
  `M${round(x)} ${round(y)}h${round(width)}v${round(height)}h${round(-width)}z`;

export const dot = (x: number, y: number, r: number): string =>
  `M${round(x - r)} ${round(y)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

export const label = (
  x: number,
  y: number,
  text: string,
  anchor: 'start' | 'middle' | 'end' = 'start',
): Shape => ({
  kind: 'text',
  ink: 'label',
  x: round(x),
  y: round(y),
  text,
  anchor,
});

/** A generous guess, since neither renderer can measure text in advance. */
export const textWidth = (text: string, fontSize: number): number => text.length * fontSize * 0.58;
