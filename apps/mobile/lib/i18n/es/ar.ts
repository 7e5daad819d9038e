import type english from '../en/ar';

export default {
  title: 'Realidad aumentada',
  exit: 'Salir de la RA',
  introduction: {
    title: 'Míralo en tu terreno',
    message:
      'Coloca tu proyecto sobre el suelo a tamaño real, rodéalo y entra en él. En interiores, pon una maqueta a 1:50 sobre una mesa.',
    privacy: 'La cámara solo se usa para detectar el suelo. Atrio no graba ni envía nada.',
    action: 'Continuar',
  },
  preview: {
    title: 'Busca un lugar llano y despejado',
    message:
      'Funciona mejor de día. Mientras miras la pantalla, ten cuidado con el tráfico y con dónde pisas.',
    googleNotice:
      'La RA usa Servicios de Google Play para RA, que envía sus propios diagnósticos a Google según la Política de Privacidad de Google.',
    action: 'Empezar',
  },
  preparing: 'Preparando el modelo',
  scale: { label: 'Escala', fullSize: 'Tamaño real', tabletop: 'Maqueta', badge: 'Escala {{ratio}}' },
  scanning: {
    fullSize: 'Buscando el suelo',
    tabletop: 'Buscando una mesa',
    message: 'Apunta el teléfono hacia abajo y muévelo despacio de un lado a otro.',
  },
  hints: {
    fullSize: 'Apunta a donde irá la entrada y toca',
    tabletop: 'Apunta al centro de la mesa y toca',
    noTarget: 'Apunta más abajo, a un punto más cercano',
    moving: 'Apunta al nuevo lugar y toca',
    placed: 'Muévelo con un dedo y gíralo con dos.',
    omitsFurniture: 'El proyecto es muy grande y se muestra sin mobiliario',
  },
  tools: {
    place: 'Colocar aquí',
    rotateLeft: 'Girar a la izquierda',
    rotateRight: 'Girar a la derecha',
    move: 'Mover',
    reset: 'Reiniciar',
  },
  shortToolLabels: { rotateLeft: 'Izquierda', rotateRight: 'Derecha', move: 'Mover', reset: 'Reiniciar' },
  tracking: {
    lost: {
      title: 'Seguimiento perdido',
      message: 'Apunta a un suelo con algo de textura y muévete despacio.',
    },
    excessiveMotion: {
      title: 'Más despacio',
      message: 'El teléfono se mueve demasiado rápido para seguir el suelo.',
    },
    insufficientLight: {
      title: 'Hay muy poca luz',
      message: 'Enciende una luz o ve a un lugar más iluminado.',
    },
  },
  empty: {
    title: 'Aún no hay nada que colocar',
    message: 'La RA muestra lo construido sobre rasante. Dibuja antes unos muros o añade una estancia.',
    action: 'Volver al plano',
  },
  unsupported: {
    title: 'Este dispositivo no es compatible con la RA',
    message: 'Aun así, puedes recorrer tu proyecto en la vista 3D.',
  },
  permissionDenied: {
    title: 'Sin acceso a la cámara',
    message:
      'La RA necesita la cámara para detectar el suelo. Dale permiso a Atrio en los ajustes del sistema y vuelve aquí.',
  },
  interrupted: {
    title: 'La RA se ha interrumpido',
    message: 'La cámara está apagada. Reanuda para detectar el suelo y colocar tu proyecto de nuevo.',
    action: 'Reanudar',
  },
  sessionFailed: {
    title: 'La RA ha dejado de funcionar',
    message: 'Tu proyecto está a salvo. Cierra otras aplicaciones que usen la cámara e inténtalo de nuevo.',
  },
  modelTooLarge: {
    title: 'El proyecto es demasiado grande para la RA',
    message: 'Duplícalo y conserva solo la parte que quieras ver en el terreno.',
  },
} satisfies typeof english;
