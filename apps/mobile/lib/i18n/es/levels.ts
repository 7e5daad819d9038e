import type english from '../en/levels';

export default {
  attic: {
    title: 'Bajocubierta',
    description: 'Planta abuhardillada encima de «{{name}}»',
    needsRooms: 'Dibuja antes una estancia en «{{name}}»',
    becomesStorey: '«{{name}}» queda debajo como planta completa',
    switchDescription: 'Muros exteriores bajos y la cubierta como techo',
    kneeWallHeight: 'Altura de arranque',
    kneeWallHint: 'La cubierta arranca a esta altura del suelo',
    add: 'Añadir bajocubierta',
  },
  headroomArea: '{{area}} · {{headroomArea}} con más de {{headroom}} de altura',
  openToBelow: 'Doble altura',
  openToBelowDescription: 'Sin suelo, abierta a la planta de abajo',
  level: 'Nivel del suelo',
  levelHint:
    'Un valor positivo eleva el suelo y uno negativo lo rebaja. Las puertas y los separadores llevan peldaños.',
} satisfies typeof english;
