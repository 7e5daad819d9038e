export default {
  title: 'Settings',
  notSaved: 'This setting could not be saved. It lasts until you close Atrio.',
  partOfBuilding: {
    title: 'Part of a building',
    description: 'An apartment: no ground, roof or facades of its own',
  },
  language: { title: 'Language', device: 'Device language' },
  theme: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  units: {
    title: 'Units',
    metric: 'Metres, m² and litres',
    imperial: 'Feet and inches, ft² and gallons',
  },
  palette: { title: 'Plan palette', standard: 'Standard', cad: 'CAD' },
  scope: {
    newProjects: 'Units and palette apply to new projects.',
    openProject: 'Units and palette apply to this project and to new ones.',
  },
  location: {
    title: 'Location',
    permission: 'Location permission',
    purpose: 'Used only to work out where the sun is',
    granted: 'Allowed',
    denied: 'Denied',
    undetermined: 'Not asked',
  },
  privacy: 'Atrio works offline. Your projects stay on this device, and nothing is collected or shared.',
};
