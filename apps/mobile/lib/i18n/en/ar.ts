export default {
  title: 'Augmented reality',
  exit: 'Exit AR',
  introduction: {
    title: 'See it on your plot',
    message:
      'Place your project on real ground at real size, then walk around it and step inside. Indoors, put a 1:50 model on a table.',
    privacy: 'The camera only finds the ground. Atrio does not record or send anything.',
    action: 'Continue',
  },
  preview: {
    title: 'Find some open, level ground',
    message: 'Daylight works best. Mind your step and the traffic while you look at the screen.',
    googleNotice:
      'AR runs on Google Play Services for AR, which sends its own diagnostics to Google under the Google Privacy Policy.',
    action: 'Start',
  },
  preparing: 'Preparing the model',
  scale: { label: 'Scale', fullSize: 'Real size', tabletop: 'Tabletop', badge: 'Scale {{ratio}}' },
  scanning: {
    fullSize: 'Looking for the ground',
    tabletop: 'Looking for a table',
    message: 'Point the phone down and move it slowly from side to side.',
  },
  hints: {
    fullSize: 'Aim where the entrance should be, then tap',
    tabletop: 'Aim at the middle of the table, then tap',
    noTarget: 'Aim lower, at a closer spot',
    moving: 'Aim at the new spot, then tap',
    placed: 'Drag to move. Twist two fingers to turn.',
    omitsFurniture: 'This project is very large, so its furniture is left out',
  },
  tools: {
    place: 'Place here',
    rotateLeft: 'Rotate left',
    rotateRight: 'Rotate right',
    move: 'Move',
    reset: 'Reset',
  },
  shortToolLabels: { rotateLeft: 'Rotate left', rotateRight: 'Rotate right', move: 'Move', reset: 'Reset' },
  tracking: {
    lost: { title: 'Tracking lost', message: 'Point at ground with some texture and move slowly.' },
    excessiveMotion: { title: 'Slow down', message: 'The phone is moving too fast to follow the ground.' },
    insufficientLight: { title: 'Too dark', message: 'Turn on a light or move somewhere brighter.' },
  },
  empty: {
    title: 'Nothing to place yet',
    message: 'AR shows what stands above ground. Draw some walls or add a room first.',
    action: 'Back to the plan',
  },
  unsupported: {
    title: 'AR not supported on this device',
    message: 'You can still walk through your project in the 3D view.',
  },
  permissionDenied: {
    title: 'Camera access is off',
    message:
      'AR needs the camera to find the ground. Allow it for Atrio in the system settings, then come back.',
  },
  interrupted: {
    title: 'AR was interrupted',
    message: 'The camera is off. Resume to find the ground and place your project again.',
    action: 'Resume',
  },
  sessionFailed: {
    title: 'AR stopped working',
    message: 'Your project is safe. Close other apps that use the camera and try again.',
  },
  modelTooLarge: {
    title: 'This project is too large for AR',
    message: 'Duplicate it and keep only the part that you want to see on site.',
  },
};
