export default {
  stretch: {
    title: 'Stretch of wall',
    subtitle: '{{length}} of a {{wallLength}} wall',
    wholeWall: 'Whole wall',
    deleted: 'Stretch of wall deleted',
    separate: 'Make it a separate wall',
    separateDescription: 'For its own thickness, height or finish',
    separated: 'This stretch is now a separate wall',
  },
  openUp: 'Open up',
  openedUp: 'Wall replaced with a divider',
  pier: {
    open: 'Add pier',
    title: 'Pier or chimney breast',
    side: 'Side of the wall',
    depth: 'Depth',
    centered: 'Centred between the corners',
    cornerDistance: {
      left: 'From the left corner',
      right: 'From the right corner',
      top: 'From the top corner',
      bottom: 'From the bottom corner',
    },
    space: '{{length}} of wall between the corners',
    add: 'Add to the wall',
    added: 'Pier added',
  },
};
