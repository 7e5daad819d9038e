import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { getDistance } from '../../foundation/math/vector';
import type { RoofLine } from './roofLines';

/** Consecutive eaves that share one gutter. */
export interface GutterRun {
  eaves: RoofLine[];
  isClosed: boolean;
}

const MAX_JOINT_GAP = 0.02;

function isFollowedBy(eave: RoofLine, next: RoofLine): boolean {
  return getDistance(eave.segment[1], next.segment[0]) < MAX_JOINT_GAP;
}

export const getGutterRuns = memoizeByReference((eaves: RoofLine[]): GutterRun[] => {
  let chains: RoofLine[][] = [];
  for (const eave of eaves) {
    const head = chains.find((chain) => isFollowedBy(chain[chain.length - 1], eave));
    const tail = chains.find((chain) => chain !== head && isFollowedBy(eave, chain[0]));
    chains = chains.filter((chain) => chain !== head && chain !== tail);
    chains.push([...(head ?? []), eave, ...(tail ?? [])]);
  }
  return chains.map((chain) => ({ eaves: chain, isClosed: isFollowedBy(chain[chain.length - 1], chain[0]) }));
});
