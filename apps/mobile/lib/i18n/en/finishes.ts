export default {
  face: {
    title: 'Finish: {{faceName}}',
    finish: 'Paint or finish',
    exposed: 'None',
    withWainscot: '{{name}} up to {{height}}',
    applyToRoom: 'Apply to the whole room',
    appliedToRoom: 'Applied to the whole room',
    applyToFloorFacades: 'Apply to every outside wall of this floor',
    applyToFacades: 'Apply to all outside walls',
    appliedToFacades: 'Applied to the outside walls',
  },
  tabs: { face: 'This wall', room: 'Whole room', material: 'Material', floor: 'Floor', walls: 'Walls' },
  voidNotice: 'Unused space takes no finishes. Change that in the plan, under More.',
  rotation: 'Turn the pattern 90°',
  floorAngle: 'Direction of boards or tiles',
  wainscot: {
    title: 'Different lower part',
    description: 'Tiles, panels or another color up to a height',
    height: 'Height of the lower part',
    material: 'Lower part',
  },
  skirting: {
    title: 'Skirting',
    description: 'Along every wall of the room',
    height: 'Skirting height',
    material: 'Skirting finish',
  },
};
