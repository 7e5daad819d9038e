export default {
  attic: {
    title: 'Attic',
    description: 'Rooms in the roof, above “{{name}}”',
    needsRooms: 'First draw a room on “{{name}}”',
    becomesStorey: '“{{name}}” becomes a full floor under it',
    switchDescription: 'Low outside walls, with the roof as the ceiling',
    kneeWallHeight: 'Knee-wall height',
    kneeWallHint: 'The roof starts at this height above the floor',
    add: 'Add attic',
  },
  headroomArea: '{{area}} · {{headroomArea}} higher than {{headroom}}',
  openToBelow: 'Open to below',
  openToBelowDescription: 'No floor, so the room below is double height',
  level: 'Floor level',
  levelHint: 'Above 0 raises the floor and below 0 sinks it. Doors and dividers get steps.',
};
