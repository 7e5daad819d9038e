import type english from '../en/picturePlan';

export default {
  start: 'Empezar con una imagen',
  startShort: 'Con una imagen',
  startDescription: 'Detecta los muros, puertas y ventanas de un plano',
  projectName: 'Mi casa',
  step: 'Paso {{number}} de {{stepCount}}',
  canvas: 'Imagen del plano',
  crop: {
    title: 'Recorta una planta',
    instruction:
      'Ajusta el marco a una sola planta. Si la foto está inclinada, alinea sus lados con los muros.',
    recognize: 'Detectar muros',
    trace: 'Calcar a mano',
    replace: 'Elegir otra imagen',
    noPlan: 'No se ha encontrado ningún plano en esta imagen',
    noPlanAdvice: 'Ajusta más el marco al plano, elige otra imagen o dibuja los muros sobre esta.',
  },
  progress: {
    recognizing: 'Detectando muros, puertas y ventanas',
    onDevice: 'La imagen no sale de este dispositivo.',
    cropping: 'Enderezando la imagen',
    finishing: 'Construyendo tu casa',
  },
  check: {
    title: 'Revisa los muros',
    severalPlans: 'Parece que hay más de una planta. Vuelve atrás y recorta una.',
    nowDoor: 'Ahora es una puerta',
    nowWindow: 'Ahora es una ventana',
    instruction:
      'Toca un muro que sobre para quitarlo, o un hueco para alternar entre puerta y ventana. Luego podrás dibujar lo que falte.',
  },
  scale: {
    title: 'Fija la escala',
    method: 'Dato conocido',
    methods: { room: 'Estancia', length: 'Distancia', area: 'Superficie' },
    instructions: {
      room: 'Toca una estancia cuya medida conozcas y escribe su largo. Otro toque cambia al ancho.',
      length: 'Toca los dos extremos de una medida conocida. Arrastra una marca para corregirla.',
      area: 'Escribe la superficie de esta planta, sin contar balcones ni terrazas.',
    },
    roomLength: 'Largo de la estancia',
    roomWidth: 'Ancho de la estancia',
    floorArea: 'Superficie de la planta',
    includesPartitions: 'Incluye los tabiques',
    skip: 'Seguir con la estimación',
    confirm: 'Estas medidas son correctas',
    estimatedArea: 'Estimación: {{area}}',
    measuredArea: 'A escala: {{area}}',
    notice: 'Medidas estimadas',
  },
  rooms: {
    title: 'Asigna las estancias',
    instruction: 'Estos tipos son una sugerencia. Toca cada estancia y elige el correcto.',
    empty: 'Los muros aún no cierran ninguna estancia. Dibuja en el plano los que faltan.',
    furnish: 'Amueblar todas',
    openPlan: 'Abrir plano',
    openViewer: 'Ver en 3D',
  },
  discard: {
    title: '¿Descartar este plano?',
    message: 'Se perderán tus correcciones, la escala y los tipos de estancia.',
    confirm: 'Descartar',
  },
} satisfies typeof english;
