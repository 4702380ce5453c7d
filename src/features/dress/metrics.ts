import type { DesignParams } from './designParams';
import { getGritProfile } from './gritProfiles';

const MIN_BALANCED_SHARE = 0.25;
const MAX_BALANCED_SHARE = 0.4;
const OPTIMAL_SHARE = 0.33;
const REFERENCE_DEPTH_IN = 0.25;

type BalanceLabel = 'crush-heavy' | 'balanced' | 'shear-heavy';

export interface Metrics {
  furrowCount: number;
  crossingsPerTurn: number;
  /** One approximate length for every furrow. buildHarpGeometry returns the exact lengths. */
  furrowLengthIn: number;
  cuttingEdgeIn: number;
  faceAreaSqIn: number;
  /** The furrowed area divided by faceAreaSqIn. */
  furrowedShare: number;
  balanceLabel: BalanceLabel;
  depthFactor: number;
  balanceFactor: number;
  /** Rounded to the nearest 10. */
  sharpLifeHours: number;
}

export function classifyBalance(furrowedShare: number): BalanceLabel {
  if (furrowedShare < MIN_BALANCED_SHARE) return 'crush-heavy';
  return furrowedShare <= MAX_BALANCED_SHARE ? 'balanced' : 'shear-heavy';
}

export function calculateMetrics(params: DesignParams): Metrics {
  const radiusIn = params.diameterIn / 2;
  const eyeRadiusIn = params.eyeIn / 2;
  const furrowCount = params.harps * params.furrowsPerHarp;
  const furrowLengthIn = Math.hypot(radiusIn - eyeRadiusIn, params.draftIn);
  const faceAreaSqIn = Math.PI * (radiusIn ** 2 - eyeRadiusIn ** 2);
  const furrowedShare = (furrowCount * furrowLengthIn * params.furrowWidthIn) / faceAreaSqIn;
  const depthFactor = Math.sqrt(params.skirtDepthIn / REFERENCE_DEPTH_IN);
  const balanceFactor = 1 - 0.5 * Math.abs(furrowedShare - OPTIMAL_SHARE);
  const { baseSharpHours } = getGritProfile(params.stoneType);

  return {
    furrowCount,
    crossingsPerTurn: furrowCount ** 2,
    furrowLengthIn,
    cuttingEdgeIn: 2 * furrowCount * furrowLengthIn,
    faceAreaSqIn,
    furrowedShare,
    balanceLabel: classifyBalance(furrowedShare),
    depthFactor,
    balanceFactor,
    sharpLifeHours: Math.round((baseSharpHours * depthFactor * balanceFactor) / 10) * 10,
  };
}
