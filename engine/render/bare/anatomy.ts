import type { Ridge } from '../relief';

const ridge = (through: Ridge['through'], width: number, rise: number): Ridge => ({ through, width, rise });

// Across a limb, spots run from -1 on the inside to 1 on the outside.

// prettier-ignore
export const ARM: Ridge[] = [
  ridge([[-0.1, -0.04], [0.25, 0.015], [0.45, 0.075]], 0.016, 0.22), // the shoulder's muscle
  ridge([[-1.1, 0.03], [-0.2, 0.062], [0.9, 0.085]], 0.009, -0.045), // and its lower edge
  ridge([[-0.2, 0.055], [-0.15, 0.11], [-0.15, 0.17]], 0.012, 0.14), // biceps
  ridge([[0.6, 0.06], [0.52, 0.115], [0.15, 0.165]], 0.006, -0.07), // the groove before the triceps
  ridge([[-0.9, 0.147], [-0.3, 0.166], [0.3, 0.164]], 0.006, -0.08), // the crook of the elbow
  ridge([[-0.1, 0.15], [-0.25, 0.178], [-0.2, 0.215]], 0.0055, -0.08),
  ridge([[0.75, 0.135], [0.35, 0.19], [-0.1, 0.27]], 0.01, 0.18), // the forearm's muscle
  ridge([[0.85, 0.19], [0.5, 0.245], [0.3, 0.3]], 0.0045, -0.06), // between its bones
  ridge([[0.6, 0.285], [0.6, 0.299], [0.6, 0.313]], 0.004, 0.14), // the wrist bone
  ridge([[-1, 0.03], [-1, 0.075], [-1.05, 0.14]], 0.008, -0.25), // the armpit
];

// prettier-ignore
export const LEG: Ridge[] = [
  ridge([[0.2, 0.35], [0.15, 0.45], [0.05, 0.545]], 0.02, 0.12), // the front of the thigh
  ridge([[-0.1, 0.37], [-0.6, 0.45], [-0.9, 0.53]], 0.009, -0.1), // the groove across it
  ridge([[-0.4, 0.475], [-0.48, 0.515], [-0.4, 0.55]], 0.011, 0.16), // the muscle inside the knee
  ridge([[0.7, 0.49], [0.52, 0.535], [0.55, 0.58]], 0.006, -0.17), // the hollow outside it
  ridge([[-0.4, 0.54], [0.05, 0.535], [0.5, 0.541]], 0.005, -0.09), // above the kneecap
  ridge([[0, 0.535], [0, 0.554], [0, 0.573]], 0.01, 0.16), // the kneecap
  ridge([[-0.6, 0.545], [-0.45, 0.57], [-0.05, 0.594]], 0.0065, -0.18), // the hollows that meet below it
  ridge([[0.6, 0.555], [0.4, 0.576], [0, 0.592]], 0.0055, -0.11),
  ridge([[-0.4, 0.568], [0, 0.574], [0.4, 0.568]], 0.004, -0.07),
  ridge([[0.1, 0.575], [0.08, 0.67], [-0.15, 0.79]], 0.008, 0.11), // the shin
  ridge([[-0.6, 0.585], [-0.38, 0.66], [-0.7, 0.73]], 0.007, -0.09), // between it and the calf
  ridge([[0.6, 0.62], [0.5, 0.7], [0.45, 0.78]], 0.005, -0.1),
  ridge([[-0.7, 0.76], [-0.7, 0.775], [-0.7, 0.79]], 0.005, 0.3), // the ankle bone
];

/** One half. Spots are in shares of stature, out from the breastbone and down from the notch above it. */
// prettier-ignore
export const CHEST: Ridge[] = [
  ridge([[-0.002, 0.005], [0.04, 0], [0.105, -0.007]], 0.0052, 0.17), // the collarbone
  ridge([[0.003, 0.005], [0.013, 0.003], [0.026, 0]], 0.0045, 0.07), // and its knob
  ridge([[0.012, -0.006], [0.036, -0.011], [0.072, -0.014]], 0.006, -0.14), // the hollow above it
  ridge([[0.03, 0.012], [0.058, 0.011], [0.08, 0.012]], 0.008, -0.06), // and below it
  ridge([[0, -0.018], [0, -0.004], [0, 0.007]], 0.0055, -0.13), // the notch
  ridge([[0.005, 0.006], [0.014, -0.022], [0.03, -0.062]], 0.006, 0.16), // the neck's tendon
  ridge([[0.022, -0.004], [0.028, -0.022], [0.034, -0.045]], 0.005, -0.1), // and the hollow behind it
  ridge([[0.058, 0.005], [0.074, 0.04], [0.088, 0.09]], 0.0065, -0.14), // between chest and shoulder
  ridge([[0, 0.04], [0, 0.105], [0, 0.15]], 0.009, -0.06), // the breastbone
];

// Trousers that a top hid. Spots run across the trunk from -1 to 1, and down by Level.

// prettier-ignore
export const FLY = ridge([[0, 0.17], [0, 0.33], [0, 0.49]], 0.0016, -0.3);

// prettier-ignore
export const LAP: Ridge[] = [
  ridge([[0.95, 0.3], [0.4, 0.37], [-0.15, 0.42]], 0.011, -0.14), // the fold of the hip
  { ...ridge([[0.85, 0.325], [0.4, 0.352], [-0.05, 0.372]], 0.004, 0.16), creased: true }, // pulls from the crotch
  { ...ridge([[0.9, 0.365], [0.4, 0.383], [-0.1, 0.392]], 0.0045, 0.18), creased: true },
];
