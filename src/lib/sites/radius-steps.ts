/** The stops of the radius slider. They are closer together where most zones lie. */
export const RADIUS_STEPS_M = [
  25, 30, 40, 50, 60, 75, 100, 125, 150, 175, 200, 250, 300, 350, 400, 500, 600, 750, 1000, 1200,
  1500, 2000,
] as const;

/** An imported site can have a radius between two stops. */
export function findNearestStepIndex(radiusM: number): number {
  const differences = RADIUS_STEPS_M.map((stepM) => Math.abs(stepM - radiusM));
  return differences.indexOf(Math.min(...differences));
}
