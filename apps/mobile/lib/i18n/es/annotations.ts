import type english from '../en/annotations';

export default {
  mode: 'Qué añadir',
  modes: { measure: 'Solo medir', dimension: 'Cota', note: 'Nota' },
  note: {
    title: 'Nota',
    initialText: 'Nota nueva',
    text: 'Texto (hasta {{maxLength}} caracteres)',
    emptyText: 'Escribe algo o elimina la nota',
    arrow: 'Flecha',
  },
  dimension: {
    title: 'Cota',
    attached: 'Sigue a lo que mide. Arrastra la línea para apartarla, o un extremo para medir otra cosa.',
    detached_one:
      'Un extremo está suelto y no sigue a nada. Llévalo a un muro, una puerta, una ventana o un mueble.',
    detached_other:
      'Los dos extremos están sueltos y no siguen a nada. Llévalos a muros, puertas, ventanas o muebles.',
  },
} satisfies typeof english;
