import {
  CONSTRUCTION_LABOR,
  type ConstructionItemId,
  COVERING_LABOR,
  findCatalogItem,
  findMaterial,
  type LaborRule,
  type RenovationItemId,
  type ServiceSymbol,
  type TradeId,
} from '@atrio/catalog';

import type { BomGroupId } from './bomGroups';
import { getLaborItem } from './budgetItems';
import { createTerms, evaluateMeasurement, getPaintedArea, type Measurement } from './measurement';

type Work = Pick<Measurement, 'groupId' | 'item'>;

const OPENING_LABOR: LaborRule = ['carpenter', 3];
const WATER_POINT_LABOR: LaborRule = ['plumber', 1.5];
const ELECTRIC_POINT_LABOR: LaborRule = ['electrician', 0.5];
const WATER_SYMBOLS: (ServiceSymbol | undefined)[] = ['coldWater', 'hotAndColdWater', 'drain'];

/** A builder does all other demolition and making good. */
const DEMOLITION_TRADE_IDS: Partial<Record<RenovationItemId, TradeId>> = {
  'opening-relocation': 'carpenter',
  'kitchen-refitting': 'carpenter',
  'fixture-relocation': 'plumber',
  'service-point-removal': 'electrician',
  'service-point-relocation': 'electrician',
  'roof-demolition': 'roofer',
  'roofing-removal': 'roofer',
};

/** The groups in which a material is built, and not laid as a covering. */
const GROUP_MATERIAL_LABOR: Partial<Record<BomGroupId, LaborRule>> = {
  walls: ['builder', 1.2],
  roof: ['roofer', 0.6],
};

/** Fitting an object takes one hour for each `pricePerHour` USD of its estimate, rounded down to half hours. */
const FITTINGS: Partial<Record<BomGroupId, { tradeId: TradeId; pricePerHour: number }>> = {
  bathroom: { tradeId: 'plumber', pricePerHour: 200 },
  kitchen: { tradeId: 'carpenter', pricePerHour: 500 },
  architecture: { tradeId: 'builder', pricePerHour: 300 },
};

function findObjectLabor({ groupId, item }: Work): LaborRule | undefined {
  if (groupId === 'services') {
    const isWaterPoint = WATER_SYMBOLS.includes(findCatalogItem(item.itemId)?.traits.serviceSymbol);
    return isWaterPoint ? WATER_POINT_LABOR : ELECTRIC_POINT_LABOR;
  }
  const fitting = FITTINGS[groupId];
  return fitting && [fitting.tradeId, Math.floor((2 * (item.basePrice ?? 0)) / fitting.pricePerHour) / 2];
}

function getMaterialLabor({ groupId, item }: Work): LaborRule {
  const [tradeId, hoursPerArea] =
    GROUP_MATERIAL_LABOR[groupId] ?? COVERING_LABOR[findMaterial(item.itemId)?.category ?? 'tile'];
  return [tradeId, hoursPerArea * (item.unit === 'l' ? getPaintedArea(1) : 1)];
}

/** Returns undefined for things that no trade installs, such as furniture. */
export function findLaborRule(work: Work): LaborRule | undefined {
  const { groupId, item } = work;
  if (item.itemKind === 'customFinish')
    return groupId === 'openings' || groupId === 'kitchen' ? ['carpenter', 0] : undefined;
  if (groupId === 'demolition')
    return [DEMOLITION_TRADE_IDS[item.itemId as RenovationItemId] ?? 'builder', 0];
  if (groupId === 'openings' || item.itemKind === 'opening') return OPENING_LABOR;
  if (item.itemKind === 'construction')
    return (
      CONSTRUCTION_LABOR[item.itemId as ConstructionItemId] ?? [
        groupId === 'kitchen' ? 'carpenter' : 'builder',
        0,
      ]
    );
  return item.unit === 'unit' ? findObjectLabor(work) : getMaterialLabor(work);
}

/** Returns the hours that `work` takes. There are none if its price includes them. */
export function measureLabor(work: Measurement): Measurement | [] {
  const [tradeId, hoursPerUnit] = findLaborRule(work) ?? [];
  if (!tradeId || !hoursPerUnit) return [];
  const { element, floorId, roomId } = work;
  const terms = createTerms(evaluateMeasurement(work) * hoursPerUnit);
  return { groupId: 'labor', item: getLaborItem(tradeId), element, floorId, roomId, terms, work };
}
