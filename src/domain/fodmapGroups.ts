export const FODMAP_GROUPS = ['fructose', 'lactose', 'fructans', 'GOS', 'sorbitol', 'mannitol'] as const;

export type FodmapGroup = (typeof FODMAP_GROUPS)[number];
