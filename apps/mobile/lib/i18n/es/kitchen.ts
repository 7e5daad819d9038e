import type english from '../en/kitchen';

export default {
  title: 'Cocina a medida',
  draw: 'Montar una cocina a medida',
  drawDescription: 'Muebles y encimera ajustados a tus muros',
  hints: {
    drag: 'Arrastra junto a los muros',
    noRoom: 'Dibuja antes una estancia',
  },
  tapNotice: 'Toca un módulo para convertirlo en fregadero, placa, horno, lavavajillas o cajonera.',
  cornerNotice: 'El rincón siempre es un armario. Toca otro módulo para cambiarlo.',
  unit: 'Módulo',
  unitKinds: {
    cupboard: 'Armario',
    drawers: 'Cajonera',
    sink: 'Fregadero',
    hob: 'Placa',
    oven: 'Horno',
    hobAndOven: 'Placa y horno',
    dishwasher: 'Lavavajillas',
  },
  unitWidth: 'Ancho de este módulo',
  fronts: 'Frentes',
  worktop: 'Encimera',
  wallUnits: 'Muebles altos',
  frontStyle: 'Estilo de puerta',
  frontStyles: { shaker: 'Con marco', flat: 'Lisa' },
  splashback: 'Salpicadero',
  noSplashback: 'Ninguno',
} satisfies typeof english;
