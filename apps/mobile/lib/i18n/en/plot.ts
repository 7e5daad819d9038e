export default {
  slope: {
    gradient: 'Gradient',
    length: 'Length',
    width: 'Width',
    height: 'Total fall',
    bearing: 'Bearing',
    heightAtBuilding: 'At the house',
    fall: 'Falls {{height}}',
    grading: '{{volume}} to level',
    level: 'Level with the house',
    aboveFloor: 'The land is {{height}} above the ground floor',
    belowFloor: 'The land is {{height}} below the ground floor',
  },
  paving: {
    level: 'level',
    gradient: 'slopes up to {{percent}}',
  },
};
