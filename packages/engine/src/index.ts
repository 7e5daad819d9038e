export { isDeepEqual } from './foundation/caches/equality';
export { internArray, memoizeByReference } from './foundation/caches/referenceCache';
export {
  doBoundsIntersect,
  expandBounds,
  getBounds,
  getBoundsArea,
  getBoundsCenter,
  getBoundsCorners,
  isPointInBounds,
  mergeBounds,
} from './foundation/math/bounds';
export {
  intersectShapes,
  offsetShapes,
  subtractShapes,
  toRegion,
  unionShapes,
  type Shape,
} from './foundation/math/clipping';
export { findMinimum, groupItems, splitIntoBatches } from './foundation/math/collections';
export {
  divideInterval,
  doIntervalsOverlap,
  getIntervalLength,
  getValueRange,
  intersectIntervals,
  isInInterval,
  splitInterval,
  subtractIntervals,
  type Interval,
} from './foundation/math/interval';
export type { Bounds, Point, Point3, Region } from './foundation/math/point';
export {
  createRectangle,
  findLargestRegion,
  getLabelPosition,
  getOutlineDistance,
  getPolygonArea,
  getPolygonDistance,
  getPolygonEdges,
  getRegionArea,
  getRegionRings,
  getSignedArea,
  isPointInAnyRegion,
  isPointInPolygon,
  isPointInRegion,
  isSelfIntersecting,
  orientCounterClockwise,
  removeCollinearPoints,
} from './foundation/math/polygon';
export { offsetRingEdges } from './foundation/math/ringOffset';
export { createRandom, pickRandom, type Random } from './foundation/math/random';
export {
  createOutwardStrip,
  getOutwardNormal,
  getRegionEdges,
  getScanlineCrossings,
  getTotalLength,
  removeSlivers,
} from './foundation/math/regionEdges';
export {
  clampValue,
  interpolateValue,
  normalizeDegrees,
  roundCoordinate,
  roundToStep,
  sumBy,
  toDegrees,
  TOLERANCE,
  toRadians,
} from './foundation/math/scalar';
export {
  getClosestSegmentPoint,
  getProjectionRatio,
  getSegmentDistance,
  intersectSegments,
  type Segment,
} from './foundation/math/segment';
export { createRotation, createTranslation, type PlanTransform } from './foundation/math/transform';
export { triangulateRegion } from './foundation/math/triangulation';
export {
  addVectors,
  areParallel,
  areTransverse,
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  getLeftNormal,
  getUnitVector,
  getVectorAngle,
  getVectorLength,
  interpolatePoint,
  offsetPoint,
  rotatePoint,
  roundPoint,
  scaleVector,
  subtractVectors,
} from './foundation/math/vector';
export {
  getCrossProduct3,
  getDistance3,
  getDotProduct3,
  normalizeVector3,
  offsetPoint3,
  subtractVectors3,
  toPlanPoint,
  toPoint3,
} from './foundation/math/vector3';
export {
  createArc,
  getArcLength,
  getArcMidpoint,
  getArcPoint,
  getSweepThrough,
  offsetArc,
  type Arc,
} from './foundation/math/arc';
export { flatMapInSteps, runSubtask, runTask, type Task } from './foundation/tasks/task';
export {
  CancellationError,
  completeTask,
  createSubtask,
  createTaskScheduler,
  runInSlices,
  type CompleteStep,
  type TaskOptions,
} from './foundation/tasks/taskScheduler';
export {
  getDisplayUnit,
  INCHES_PER_FOOT,
  METERS_PER_FOOT,
  METERS_PER_INCH,
} from './foundation/units/conversions';
export { formatStepLength } from './foundation/units/formatStepLength';
export {
  formatElevation,
  formatLength,
  formatLengthInput,
  type ImperialUnit,
} from './foundation/units/lengthFormat';
export {
  isBareNumber,
  roundLengthLimit,
  suggestLengths,
  type LengthRange,
} from './foundation/units/lengthRange';
export {
  formatAngle,
  formatArea,
  formatNumber,
  formatPercent,
  formatQuantity,
  formatRegionalNumber,
  SEPARATORS,
  type DisplayFormat,
  type RegionalFormat,
} from './foundation/units/numberFormat';
export { parseLength, parseLengthInput } from './foundation/units/parseLength';
export { parseDecimal } from './foundation/units/parseNumber';
export { UNIT_SYSTEMS, type UnitSystem } from './foundation/units/unitSystem';

export { assignProjectId } from './model/files/assignProjectId';
export { createFileName } from './model/files/fileName';
export { assignNewImageIds, serializeProjectBundle, type ProjectBundle } from './model/files/projectBundle';
export { ProjectFileError } from './model/files/projectFileError';
export { restoreDocument } from './model/files/restoreDocument';
export {
  ELEMENT_COLLECTIONS,
  ELEMENT_KINDS,
  findElement,
  getBuiltCollections,
  isBuiltElement,
  toElementRefs,
  type ElementKind,
  type ElementRef,
} from './model/queries/elementRef';
export { findEntity, getFloorEntities, type EntityChanges } from './model/queries/entities';
export {
  isAttic,
  findFloorAbove,
  findFloorBelow,
  getFloor,
  getGroundFloor,
  getSortedFloors,
  hasGround,
  showsSite,
} from './model/queries/floorQueries';
export { omitFinishes } from './model/queries/omitFinishes';
export { numberRooms } from './model/queries/roomNumbers';
export {
  getRoomLevel,
  getRailingStyle,
  isOutdoorType,
  getRoomUsages,
  isUsableIndoorRoom,
} from './model/queries/roomUsage';
export {
  findTraceImage,
  findVisibleTraceImage,
  getImageIds,
  getTraceImageOutline,
} from './model/queries/traceImageQueries';
export type { Dimension, Note } from './model/schemas/annotationSchemas';
export { createProject, type NewProjectInput } from './model/schemas/createProject';
export type { Divider } from './model/schemas/dividerSchema';
export { elevatorSchema, type Elevator } from './model/schemas/elevatorSchema';
export { exchangeRateSchema } from './model/schemas/exchangeRateSchema';
export { coordinateSchema, heightSchema } from './model/schemas/fieldSchemas';
export {
  DEFAULT_SKIRTING,
  DEFAULT_WAINSCOT,
  type FaceFinishChanges,
  type WallBand,
} from './model/schemas/finishSchemas';
export {
  DEFAULT_KNEE_WALL_HEIGHT,
  MAX_KNEE_WALL_HEIGHT,
  MIN_FLOOR_HEIGHT,
  MIN_KNEE_WALL_HEIGHT,
  SLAB_THICKNESS,
  type Floor,
} from './model/schemas/floorSchema';
export { MAX_CUSTOM_MATERIAL_COUNT } from './model/schemas/customMaterialSchema';
export { getPieceMaterialId, getUsedMaterialIds } from './model/materials/materialReferences';
export { findProjectMaterial, getCustomMaterials } from './model/queries/materialQueries';
export { createId } from './model/schemas/ids';
export {
  MAX_COORDINATE,
  MAX_DIMENSION_COUNT,
  MAX_DIVIDER_COUNT,
  MAX_FILE_BYTES,
  MAX_FLOOR_COUNT,
  MAX_HEIGHT,
  MAX_NAME_LENGTH,
  MAX_NOTE_COUNT,
  MAX_NOTE_LENGTH,
  MAX_OBJECT_COUNT,
  MAX_WALL_COUNT,
} from './model/schemas/limits';
export { openingSchema, type Opening } from './model/schemas/openingSchema';
export {
  MAX_OBJECT_SCALE,
  MIN_OBJECT_SCALE,
  placedObjectSchema,
  type PlacedObject,
} from './model/schemas/placedObjectSchema';
export {
  KITCHEN_FRONT_STYLES,
  KITCHEN_UNIT_KINDS,
  kitchenRunSchema,
  type KitchenRun,
  type KitchenUnitKind,
} from './model/schemas/kitchenRunSchema';
export { type DrawingSettings, MAX_CONTACT_LENGTHS } from './model/schemas/drawingSettingsSchema';
export { PALETTE_NAMES, projectSchema, type PaletteName, type Project } from './model/schemas/projectSchema';
export { RAILING_STYLES, type RailingStyle } from './model/schemas/railingStyle';
export { DEFAULT_RAMP_SIZE, MAX_RAMP_SLOPE, rampSchema, type Ramp } from './model/schemas/rampSchema';
export { ROOF_TYPES, roofSchema, type Roof, type RoofShape, type RoofType } from './model/schemas/roofSchema';
export {
  MAX_ROOM_LEVEL,
  DEFAULT_WALL_PAINT_ID,
  ROOM_TYPES,
  type Room,
  type RoomType,
} from './model/schemas/roomSchema';
export {
  MAX_ROOF_OPENING_SIZE,
  MIN_ROOF_OPENING_SIZE,
  type RoofOpening,
  type RoofOpeningShape,
} from './model/schemas/roofOpeningSchema';
export {
  DEFAULT_STAIR_SIZE,
  STAIR_SHAPES,
  stairSchema,
  type Stair,
  type StairShape,
} from './model/schemas/stairSchema';
export { MAX_SETBACK, type Plot } from './model/schemas/plotSchema';
export { TERRAIN_KINDS, type TerrainFeature, type TerrainKind } from './model/schemas/terrainFeatureSchema';
export {
  MAX_IMAGE_BASE64_LENGTH,
  MAX_IMAGE_SIDE,
  MIN_TRACE_OPACITY,
  storedImageSchema,
  type StoredImage,
  type TraceImage,
} from './model/schemas/traceImageSchema';
export {
  BUILDING_SYSTEMS,
  DEFAULT_WALL_THICKNESS,
  EXPOSED_FINISH_ID,
  MAX_WALL_THICKNESS,
  MIN_WALL_LENGTH,
  MIN_WALL_THICKNESS,
  wallSchema,
  type BuildingSystem,
  type Wall,
} from './model/schemas/wallSchema';

export { BUILDING_SYSTEM_DEFAULTS } from './geometry/building-systems/buildingSystemDefaults';
export { getFloorSolids } from './geometry/building/floorSolids';
export { prepareFloorSolids, preparePlanGeometry } from './geometry/building/prepareGeometry';
export { getProjectBounds, getStructureBounds } from './geometry/building/projectBounds';
export { findExceededLimit } from './geometry/building/projectLimits';
export { getElementRailings, getRailings } from './geometry/circulation-solids/floorRailings';
export { getLevelAt } from './geometry/rooms/roomLevels';
export { getPorchFrames } from './geometry/porches/porchFrame';
export { getRoomRailings } from './geometry/circulation-solids/roomRailings';
export { getStairSolids } from './geometry/circulation-solids/stairSolids';
export {
  getElementFloorId,
  getElementOutline,
  getFloorElements,
  isElementOnFloor,
} from './geometry/elements/elementQueries';
export { findElementAt, findElementsAt, isAreaElement } from './geometry/elements/hitTesting';
export { getFloorExtent } from './geometry/floors/floorExtent';
export { findEnclosure, getFloorEnclosures } from './geometry/walls/enclosures';
export { getCeilingFinishSolids, hasCeiling } from './geometry/ceilings/ceilingFinishes';
export {
  getFaceSpans,
  getRoomFaceSpans,
  getFaceIntervals,
  type FaceSpan,
  getRoomWallMaterialIds,
  getWallFaces,
  isWallPaintVisible,
  type WallFaceRef,
} from './geometry/walls/faceSpans';
export { getDividerRooms, getOpenEdges } from './geometry/rooms/openEdges';
export {
  getElevatorGeometry,
  getElevatorOutline,
  getStopElevation,
} from './geometry/elevators/elevatorGeometry';
export { getCenterLineFootprint } from './geometry/floors/centerLineFootprint';
export { getFloorGeometry, type FloorGeometry, type RoomGeometry } from './geometry/floors/floorGeometry';
export { findStackedScaling, findStackingFactor, type PlanScaling } from './geometry/floors/floorStacking';
export { getPlaneHeight, getRoofHeightAt, getRoofUndersides } from './geometry/headroom/roofUndersides';
export {
  hasLowHeadroom,
  getHeadroomArea,
  MIN_USABLE_HEADROOM,
  getHeadroomLines,
  getRegionsClearOfRoof,
  type HeadroomLine,
} from './geometry/headroom/roomHeadroom';
export { createFaceCounter, ModelTooLargeError } from './geometry/model-detail/faceLimit';
export { getOmittedDetails } from './geometry/model-detail/modelDetail';
export {
  DIMENSION_ENDS,
  type DimensionEnd,
  findDetachedEnds,
  getDimensionLine,
} from './geometry/measuring/dimensionGeometry';
export {
  type MeasureSnapOptions,
  snapMeasurement,
  snapMeasurementEnd,
} from './geometry/measuring/snapMeasurement';
export { findCarrier, getCarriedPoses } from './geometry/object-placement/carriedObjects';
export { getCeilingHeightAt, getRoomCeilings, isAboveRooms } from './geometry/object-placement/ceilingHeight';
export {
  areRotationsEqual,
  snapObjectToWall,
  type WallSnap,
} from './geometry/object-placement/objectSnapping';
export {
  getUnitWidthRange,
  hasHob,
  WORKTOP_DEPTH,
  WORKTOP_HEIGHT,
  type KitchenUnit,
} from './geometry/kitchen-runs/baseUnits';
export {
  getKitchenLayout,
  getKitchenRunAnchor,
  WALL_UNIT_DEPTH,
  WALL_UNIT_HEIGHTS,
  type KitchenLayout,
} from './geometry/kitchen-runs/kitchenLayout';
export {
  findWallTrack,
  getPathChanges,
  getTrackDistance,
  snapTrackDistance,
  traceKitchenPath,
  type WallTrack,
} from './geometry/kitchen-runs/kitchenPath';
export {
  findKitchenUnit,
  getBaseUnitVolumes,
  getFloorKitchenLayouts,
  getKitchenRunLength,
  getRoomKitchenRuns,
  getWorktopRegions,
  selectKitchenUnit,
} from './geometry/kitchen-runs/kitchenQueries';
export { getKitchenLegs, getSpanCenter, getSpanOutline } from './geometry/kitchen-runs/kitchenSpans';
export { getUnitRectangle } from './geometry/kitchen-runs/unitFrame';
export { getCookingZones, getHobOutline, getSinkBowls } from './geometry/kitchen-runs/worktopInserts';
export { getObjectVolume, getVolumeOutline, type Volume } from './geometry/objects/volume';
export { getBaseHeight } from './geometry/object-placement/baseHeight';
export { getRestingHeight, RESTING_TOLERANCE } from './geometry/object-placement/objectSupport';
export {
  createItemTransform,
  getAxisScale,
  getFrontDirection,
  getHeightAboveFloor,
  getItemSize,
  getMountingType,
  getObjectBounds,
  getObjectHitOutline,
  getObjectName,
  getObjectOutline,
  getObjectPlatforms,
  getObjectSize,
  getPanelCount,
  isArchitecturePiece,
  isFloorCovering,
  isServicePoint,
  isWallFixture,
  SERVICE_SYMBOL_SIZE,
  PLACEHOLDER_FOOTPRINT,
  type ObjectSize,
} from './geometry/objects/objectGeometry';
export { LEAF_THICKNESS } from './geometry/opening-models/doorLeafParts';
export { DOOR_JAMB_WIDTH, layOutDoorLeaves, type DoorLeaf } from './geometry/opening-models/doorParts';
export { createDepthRange, type OpeningSize } from './geometry/opening-models/openingPart';
export { getOpeningParts } from './geometry/opening-models/openingParts';
export {
  getOpeningPlacement,
  getPlacementPoint,
  type OpeningPlacement,
} from './geometry/opening-models/openingPlacement';
export { getOpeningProfile } from './geometry/opening-models/openingProfile';
export { getOpeningSolids } from './geometry/opening-models/openingSolids';
export { getShutterWidth, getWindowBayCount, SILL_PROJECTION } from './geometry/opening-models/windowParts';
export { isGlazedDoor } from './geometry/openings/glazedDoor';
export {
  doesOpeningFit,
  findFreeOffset,
  RECTANGLE_FIELDS,
  type OpeningRectangle,
} from './geometry/openings/openingFit';
export { getBuiltWallArea, getOpeningHost } from './geometry/openings/openingHost';
export { findOpeningPlacement, getCornerDistances } from './geometry/openings/openingPlacement';
export {
  getClippedOpeningSize,
  getOpeningOutline,
  getWallOpenings,
} from './geometry/openings/openingQueries';
export { MIN_HEADROOM, RAILING_HEIGHT, type Railing, type SlabVoid } from './geometry/railings/railing';
export { getRampGeometry, getRampOutline } from './geometry/ramps/rampGeometry';
export { getRampSections } from './geometry/ramps/rampSections';
export { getDownpipes } from './geometry/roofs/downpipes';
export { fitRoofOpening } from './geometry/roof-openings/roofOpeningFit';
export { findRoofCut, getLitRooms, getRoofOpeningOutline } from './geometry/roof-openings/roofOpeningQueries';
export { getOpeningPoint, getOpeningRectangle } from './geometry/roofs/openingSites';
export type { RoofCut } from './geometry/roofs/roofCuts';
export { findRoofSlopeAt, getRoofsAbove } from './geometry/roofs/roofLookup';
export { getDownpipeCount, getPlacedRoof, getRoofGeometry, getRoofCuts } from './geometry/roofs/placedRoof';
export { computeRoofGeometry, GUTTER_LENGTH_PER_DOWNPIPE } from './geometry/roofs/roofGeometry';
export { getCreaseLines, type RoofLine } from './geometry/roofs/roofLines';
export { getPlaneRise, type RoofPlane } from './geometry/roofs/roofPlanes';
export { getRoofSolids } from './geometry/roofs/roofSolids';
export { getUncoveredFootprint } from './geometry/roofs/uncoveredFootprint';
export { getStepFlights, type StepFlight } from './geometry/room-levels/levelSteps';
export { findRoomLength, getRoomEdges, getRoomSpans, type RoomEdge } from './geometry/rooms/roomEdges';
export { getLeveledRooms } from './geometry/rooms/roomLevels';
export { isParallelogram, type LockConflict } from './geometry/rooms/edgeLocks';
export { findRoomAt } from './geometry/rooms/roomQueries';
export { getFloorSurfaces, getSlabRegions } from './geometry/slabs/slabRegions';
export { getSlabVoids } from './geometry/slabs/slabVoids';
export { snapPoint, snapToGrid, type SnapOptions } from './geometry/snapping/snapPoint';
export { createRegionFace, getFaceNormal, reverseFace, triangulateFace } from './geometry/solids/faces';
export { isUpwardFace, projectFace, type PlanSurface } from './geometry/solids/planSurface';
export { createCylinder, createPrism, type PrismOptions } from './geometry/solids/primitives';
export { LAYERS, type Face, type Layer, type LeafMotion, type Solid } from './geometry/solids/solid';
export {
  getStairCenter,
  getStairGeometry,
  getStairOutline,
  MAX_COMFORTABLE_RISER,
  type StairGeometry,
} from './geometry/stairs/stairGeometry';
export { getSampleTreads, SPIRAL_COLUMN_RADIUS } from './geometry/stairs/stairLayout';
export type { StairTread } from './geometry/stairs/stairTread';
export { getSeason, SEASONS, type Season } from './geometry/sun/season';
export {
  getDaylight,
  getSiteInstant,
  getUtcOffset,
  MINUTES_PER_DAY,
  resolveSite,
  type CalendarDate,
  type Site,
  type SiteFields,
} from './geometry/sun/siteTime';
export { computeSunPosition, getSunDirection, type SunPosition } from './geometry/sun/sunPosition';
export { getBoundaryClearances } from './geometry/plots/boundaryClearances';
export { getPlotCoverage } from './geometry/plots/plotBuildings';
export { getBuildableRegions, getPlotSides } from './geometry/plots/plotGeometry';
export { createPlotSolids } from './geometry/plots/plotSolids';
export {
  findGroundProfile,
  getProfileRise,
  type GroundProfile,
} from './geometry/object-placement/groundProfile';
export { getEarthworks } from './geometry/terrain/earthworks';
export { getFeatureCenter, getFeatureSurface } from './geometry/terrain/featureSurface';
export { getPavingSlope } from './geometry/terrain/pavingSlope';
export { findSlopeHeightAtBuilding, getSlopeSize } from './geometry/terrain/slopeGeometry';
export { getTerrainBounds } from './geometry/terrain/terrainBounds';
export { getTerrainContours, type TerrainContour } from './geometry/terrain/terrainContours';
export { getTerrainHeight } from './geometry/terrain/terrainHeight';
export { getTerrainMaterialId, LAWN_MATERIAL_ID, TERRAIN_KIND_TRAITS } from './geometry/terrain/terrainKinds';
export { getTerrainSolid } from './geometry/terrain/terrainSolid';
export { findBlockedStairEnd } from './geometry/walkable-surfaces/blockedStairEnd';
export { isWithinStep, MAX_STEP_HEIGHT } from './geometry/walkable-surfaces/stepHeight';
export {
  getRoofSurfaces,
  getWalkableSurfaces,
  isRoofWalkable,
} from './geometry/walkable-surfaces/walkableSurfaces';
export { getWallSolids } from './geometry/wall-solids/wallSolids';
export { getBuiltWallHeight } from './geometry/wall-tops/wallTop';
export { detectRooms, getWallUnion } from './geometry/walls/detectRooms';
export { findExposedIntervals } from './geometry/walls/facadeIntervals';
export {
  createWallAxis,
  getOppositeSide,
  getWallDirection,
  getWallEnd,
  getWallLength,
  getWallPoint,
  getWallSegment,
  getWallStart,
  mapWallAxis,
  toWallCoordinates,
  type WallAxis,
  type WallEnd,
  type WallSide,
  getSideSign,
} from './geometry/walls/wallAxis';
export { findWallGeometry, type WallGeometry } from './geometry/walls/wallGeometry';
export { findWallAt, searchWalls } from './geometry/walls/wallQueries';
export { getSpanAt, type WallSpan } from './geometry/walls/wallSpans';
export { findStretchIndex, getWallStretch, isWholeWall } from './geometry/walls/wallStretches';
export { createArcWalls } from './geometry/walls/arcWalls';
export { getFixedSlots } from './geometry/openings/curveOpenings';
export { getBuiltOpening, getBuiltOpenings } from './geometry/openings/doorLevels';
export { findWallCurve, getWallRun, type WallCurve } from './geometry/walls/wallCurves';

export {
  deleteElement,
  deleteElements,
  duplicateElements,
  mirrorElements,
  moveElement,
  rotateElement,
  rotateElements,
  transformElements,
} from './commands/elements/elementCommands';
export {
  countOmittedElements,
  pasteElements,
  type ElementClipboard,
} from './commands/elements/clipboardCommands';
export { resolveElementSet } from './commands/elements/elementSet';
export { canMoveToFloor, moveElementToFloor } from './commands/elements/moveElementToFloor';
export {
  addDimension,
  addNote,
  MIN_DIMENSION_LENGTH,
  updateDimension,
  updateNote,
} from './commands/annotations/annotationCommands';
export {
  addDivider,
  moveDividers,
  previewDividerCornerMove,
  previewDividerMove,
} from './commands/dividers/dividerCommands';
export { addElevator, updateElevator, type ElevatorInput } from './commands/elevators/elevatorCommands';
export { transformEntity } from './commands/entities/entityTransforms';
export { chainCommands, rejectCommand, type CommandError } from './commands/entities/editResult';
export { addAttic, canAddAttic, convertToAttic, setKneeWallHeight } from './commands/floors/atticCommands';
export {
  addCustomMaterial,
  type CustomMaterialInput,
  deleteCustomMaterial,
  updateCustomMaterial,
} from './commands/custom-materials/customMaterialCommands';
export { hangPhoto, setPicturePhoto } from './commands/finishes/pictureCommands';
export { copyFaceToFacades, copyFaceToRoom } from './commands/finishes/copyFaceFinish';
export {
  addFloor,
  deleteFloor,
  updateFloor,
  type FloorChanges,
  type FloorInput,
} from './commands/floors/floorCommands';
export { getScaleGroup, scaleFloorElements, setScaleEstimated } from './commands/floors/floorScaling';
export {
  addObject,
  mirrorObject,
  replaceObject,
  resetObjectSize,
  resizeObject,
  resolveObjectChanges,
  updateObject,
  type ObjectChanges,
  type ObjectInput,
} from './commands/objects/objectCommands';
export {
  addKitchenRun,
  fitKitchenToWall,
  setKitchenUnit,
  updateKitchenRun,
  type KitchenRunChanges,
} from './commands/kitchen-runs/kitchenCommands';
export {
  addOpening,
  setOpeningStyle,
  updateOpening,
  type OpeningChanges,
} from './commands/openings/openingCommands';
export { updateProject } from './commands/project/projectCommands';
export {
  addRamp,
  fitRampToFloor,
  isRampFolded,
  updateRamp,
  type RampInput,
} from './commands/ramps/rampCommands';
export {
  addRoof,
  coverFloor,
  coverFloors,
  hasAutomaticDownpipes,
  setFloorRoofMaterial,
  updateRoof,
  type RoofChanges,
  type RoofInput,
} from './commands/roofs/roofCommands';
export {
  addRoofOpening,
  updateRoofOpening,
  type RoofOpeningChanges,
} from './commands/roofs/roofOpeningCommands';
export {
  copyRoomFinish,
  findFinishTargets,
  updateRoom,
  type RoomFinishKey,
  type RoomProperties,
} from './commands/rooms/roomCommands';
export { releaseLengthLocks, setRoomEdgeLength } from './commands/rooms/setRoomEdgeLength';
export { addStair, reshapeStair, updateStair, type StairInput } from './commands/stairs/stairCommands';
export { acceptCommand, type Command, type CommandResult } from './commands/synchronization/defineCommand';
export { syncRooms, syncRoomsInSteps } from './commands/synchronization/syncRooms';
export { rejectInvalidArc } from './commands/synchronization/curveWriters';
export { addPlot, setPlotOutline, setPlotSetback, setPlotSideLength } from './commands/plots/plotCommands';
export { resizeSlope, setSlopeGradient, setSlopeHeightAtBuilding } from './commands/terrain/slopeCommands';
export {
  addTerrainFeature,
  COMFORTABLE_GRADIENT_PERCENT,
  setAccessRampGradient,
  updateTerrainFeature,
  type TerrainFeatureChanges,
  type TerrainFeatureInput,
} from './commands/terrain/terrainCommands';
export {
  calibrateTraceImage,
  removeTraceImage,
  setTraceImage,
  straightenTraceImage,
  updateTraceImage,
} from './commands/trace-images/traceImageCommands';
export {
  addParallelWall,
  addWall,
  addWalls,
  createWall,
  getParallelWall,
  splitWall,
  updateWall,
  updateWalls,
  type ParallelWallOptions,
  type WallInput,
  type WallProperties,
  getParallelOffset,
} from './commands/walls/wallCommands';
export {
  setBuildingSystem,
  setFaceFinish,
  setWallFinish,
  setWallMaterial,
} from './commands/walls/wallFinishCommands';
export {
  moveCorner,
  moveWall,
  previewCornerMove,
  previewWallMove,
  setWallLength,
} from './commands/walls/wallMoveCommands';
export {
  addBay,
  addPier,
  getBayInterval,
  getBayWalls,
  getClearStretch,
  openUpStretch,
  separateStretch,
  type PierOptions,
} from './commands/walls/stretchCommands';
export {
  addCurvedWall,
  bendWall,
  getBendBase,
  isStraightSweep,
  setWallRadius,
  DEFAULT_SWEEP,
} from './commands/walls/curveCommands';

export {
  BOM_TEXTS,
  formatBomLine,
  formatDisplayQuantity,
  formatLineSize,
  getUnitSymbol,
  type BudgetFormat,
  type LocationNames,
} from './features/budget/bomFormat';
export { BOM_GROUP_NAMES } from './features/budget/bomGroups';
export { splitLineBySize, type BomLine } from './features/budget/bomLine';
export { createBudgetCsv, createQuoteRequestCsv } from './features/budget/budgetCsv';
export type { BudgetItem } from './features/budget/budgetItems';
export { getBudgetOmissions, type BudgetOmission } from './features/budget/budgetOmissions';
export { computeBom } from './features/budget/computeBom';
export { computeBudget, type BomGroup, type Budget } from './features/budget/computeBudget';
export { BASE_CURRENCY, CURRENCIES, findCurrency, getExchangeRate } from './features/budget/currencies';
export { getCurrenciesNeedingRate, setCurrency } from './features/budget/currencyCommands';
export {
  clearBudgetExclusions,
  findBudgetScope,
  setBomGroupExcluded,
  setBomLineExcluded,
  setBudgetScope,
  setBudgetTargetExcluded,
} from './features/budget/exclusionCommands';
export { BUDGET_SCOPES } from './features/budget/exclusions';
export { formatMeasurement, hasRoundingDifference } from './features/budget/formatMeasurement';
export { formatLaborParts, formatSizeParts } from './features/budget/lineParts';
export { evaluateMeasurement, type Measurement } from './features/budget/measurement';
export { getUnitSize } from './features/budget/prices';
export { formatExchangeRate, formatMoney, formatUnitPrice } from './features/budget/money';
export { parseExchangeRate, parseMoney } from './features/budget/parseMoney';
export { resetAllPrices, resetPrice, setPrice } from './features/budget/priceCommands';
export { getPriceList, type PriceListEntry } from './features/budget/priceList';
export type { PricedItem } from './features/budget/prices';
export { createQuoteRequest, type QuoteSection } from './features/budget/quoteRequest';
export { splitBudgetByRoom, type FloorBudget, type RoomBudget } from './features/budget/roomBudgets';
export {
  addCustomLine,
  deleteCustomLine,
  setBudgetRate,
  setPackSize,
  setPurchased,
  updateCustomLine,
} from './features/budget/settingsCommands';
export { createShoppingList, type ShoppingEntry } from './features/budget/shoppingList';
export { MAX_CUSTOM_LINE_COUNT, type BudgetRateId } from './model/schemas/budgetSettingsSchema';
export { FURNISHING_STYLES, type FurnishingStyle } from './features/furnishing/furnishingStyles';
export { furnishRoom, type FurnishingOptions, type FurnishingType } from './features/furnishing/furnishRoom';
export { refurnishRoom } from './features/furnishing/refurnishRoom';
export {
  getReplaceableFurniture,
  getRoomFurniture,
  removeRoomFurniture,
} from './features/furnishing/roomFurniture';
export {
  createBackupEntry,
  serializeBackupFiles,
  type BackupEntry,
} from './features/project-files/backupFiles';
export {
  assertFileSize,
  parseFileContent,
  parseProjectFile,
  parseStoredProject,
  parseStoredProjectInSteps,
  serializeProject,
} from './features/project-files/projectFile';
export { findBlockingWall } from './features/review/checks/checkOpenings';
export { fixAllReviewIssues } from './features/review/fixAllReviewIssues';
export type { ReviewFixAction } from './features/review/fixes/reviewFix';
export { findReviewFix, fixReviewIssue } from './features/review/fixReviewIssue';
export { getReviewCoverage, type ReviewCoverage } from './features/review/reviewCoverage';
export {
  getReviewIssueKey,
  type ReviewCode,
  type ReviewIssue,
  type ReviewSeverity,
} from './features/review/reviewIssue';
export { reviewProject, reviewProjectInSteps } from './features/review/reviewProject';
export { addRoomTemplate } from './features/room-templates/addRoomTemplate';
export { getAttachedOutline } from './features/room-templates/attachedOutline';
export { getRoomPresetOutline } from './features/room-templates/presetOutline';
export {
  isRoomType,
  ROOM_SHAPES,
  ROOM_TEMPLATES,
  SHAPE_POLYGONS,
  type RoomPreset,
} from './features/room-templates/roomTemplates';
export { scaleFloor } from './features/room-templates/scaleFloor';
export { setRoomType } from './features/room-templates/setRoomType';
export { addTemplateFurniture, resizeRoom } from './features/room-templates/templateFurniture';

export { getDesigns } from './model/queries/designQueries';
export { MAX_DESIGN_COUNT } from './model/schemas/limits';
export type { RoomSurface } from './model/schemas/roomSchema';
export {
  addDesign,
  captureExistingState,
  correctFloor,
  deleteDesign,
  type DesignKey,
  duplicateDesign,
  getActiveDesignKey,
  getDesignProject,
  getPlannedProject,
  renameDesign,
} from './features/designs/designCommands';
export { computeRenovationChanges } from './features/renovation/computeRenovationChanges';
export {
  isElementExisting,
  setElementExisting,
  type SwitchedElement,
} from './features/renovation/existingSwitch';
export { type ChangeMark, getChangeMarks, needsStructuralCheck } from './features/renovation/changeMarks';
export { measureWork } from './features/budget/measureWork';
