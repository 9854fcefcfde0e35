export type CoverColors = readonly [light: string, dark: string];

const COVER_PALETTE: CoverColors[] = [
  ['#1F5F6B', '#0E2E36'],
  ['#A4511F', '#4E230C'],
  ['#3E5F33', '#1B2C16'],
  ['#8A2B45', '#3F111E'],
  ['#33478F', '#161F45'],
  ['#5D3A94', '#281845'],
  ['#7A611A', '#382B09'],
];

/** The gradient for a non-negative integer `hash`. Both colours carry white text. */
export function getCoverColors(hash: number): CoverColors {
  return COVER_PALETTE[hash % COVER_PALETTE.length] as CoverColors;
}
