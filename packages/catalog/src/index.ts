// Metro evaluates the module of a named export on first use. `export *` would load the items at launch.
export { CONSTRUCTION_ITEMS, type ConstructionItemId } from './construction-items/constructionItems';
export {
  CONSTRUCTION_PACKS,
  MATERIAL_PACKS,
  type Pack,
  PAINT_PACK,
  PIECE_PACK,
} from './construction-items/packs';
export {
  CONSTRUCTION_LABOR,
  COVERING_LABOR,
  type LaborRule,
  type TradeId,
  TRADES,
} from './construction-items/trades';
export {
  CATALOG_CATEGORIES,
  type CatalogCategory,
  type CatalogItem,
  type CatalogSection,
  type ItemOutline,
  type ItemPosition,
  MODEL_MATERIAL_NAMES,
  type ModelMaterialName,
  type Mounting,
} from './items/catalogItem';
export { catalogItems, catalogSections, findCatalogItem } from './items/catalogItems';
export { CATALOG_CATEGORY_NAMES } from './items/categoryNames';
export type { GroundFit, ItemTraits, ServiceSymbol } from './items/itemTraits';
export { encodePlanSymbol, getPlanSymbol, type PlanSymbol } from './items/planSymbols';
export { searchCatalogItems } from './items/searchCatalogItems';
export { type Language, LANGUAGES, type LocalizedText } from './localizedText';
export { FIXTURE_APPEARANCES } from './materials/fixtureAppearances';
export {
  type Material,
  MATERIAL_CATEGORY_NAMES,
  type MaterialCategory,
  type MaterialPhoto,
  type MaterialTexture,
  type MaterialUsage,
  type QuantityUnit,
} from './materials/material';
export {
  createCustomMaterialId,
  CUSTOM_AREA_PRICE,
  CUSTOM_MATERIAL_USAGES,
  type CustomAppearance,
  OWN_PHOTO_ITEM_ID,
  parseCustomMaterialId,
} from './materials/customMaterials';
export { findMaterial, getAppearance, getMaterialsByUsage, materials } from './materials/materials';
export type {
  DoorLeafDesign,
  DoorOperation,
  DoorStyle,
  OpeningKind,
  OpeningShape,
  OpeningStyle,
  WindowStyle,
} from './opening-styles/openingStyle';
export {
  findOpeningStyle,
  getDefaultOpeningStyle,
  openingStyles,
  resolveOpeningStyle,
} from './opening-styles/openingStyles';
export {
  type DormerStyle,
  resolveRoofOpeningStyle,
  type RoofOpeningStyle,
  roofOpeningStyles,
  type RoofWindowStyle,
} from './opening-styles/roofOpeningStyles';
export { normalizeSearchText } from './searchWords';
export { searchTemplates } from './templates/searchTemplates';
export {
  TEMPLATE_CATEGORIES,
  TEMPLATE_CATEGORY_NAMES,
  type TemplateCategory,
  type TemplateSummary,
} from './templates/templateSummary';
export {
  isRenovationItemId,
  RENOVATION_ITEMS,
  type RenovationItemId,
} from './construction-items/renovationItems';
