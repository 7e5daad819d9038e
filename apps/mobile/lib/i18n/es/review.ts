import type english from '../en/review';

export default {
  title: 'Revisión',
  loading: 'Revisando tu plano',
  failure: { title: 'No se pudo terminar la revisión', message: 'Tu proyecto no ha cambiado.' },
  empty: {
    title: 'Aún no hay nada que revisar',
    message: 'Dibuja unos muros y Atrio irá comprobando estancias, puertas, ventanas y escaleras.',
    action: 'Empezar a dibujar',
  },
  success: {
    title: 'Todo en orden',
    message: 'No hay ningún problema en este plano.',
    partialTitle: 'Sin problemas a la vista',
    partialMessage: 'Quedan puntos sin comprobar.',
    checklist: 'Qué se ha comprobado',
    skippedList: 'Sin comprobar',
    disclaimer: 'Estas comprobaciones son orientativas y no sustituyen a la normativa local.',
  },
  checks: {
    access: 'Acceso a todas las estancias interiores',
    walls: 'Muros sin holguras ni solapes',
    openings: 'Huecos que caben en sus muros',
    windows: 'Estancias habitables con luz natural',
    stairs: 'Escaleras cómodas y despejadas',
    ramps: 'Rampas despejadas y con suelo en ambos extremos',
    elevators: 'Ascensores despejados y con suelo en cada parada',
    roofs: 'Ninguna cubierta incompleta',
    objects: 'Puertas, escaleras y muros libres de objetos',
    plot: 'La edificación respeta los linderos y los retranqueos',
  },
  skippedChecks: {
    windows_one: 'Luz natural en {{count}} estancia. Dale un tipo o un nombre como Dormitorio',
    windows_other: 'Luz natural en {{count}} estancias. Dales un tipo o un nombre como Dormitorio',
    roofs: 'Cubiertas. El plano aún no tiene ninguna',
  },
  issueCount_one: '{{count}} punto por revisar',
  issueCount_other: '{{count}} puntos por revisar',
  errorCount_one: '{{count}} error',
  errorCount_other: '{{count}} errores',
  warningCount_one: '{{count}} aviso',
  warningCount_other: '{{count}} avisos',
  severities: { error: 'Error', warning: 'Aviso' },
  floorMap: 'Plano de {{floor}} con los problemas señalados',
  openingKinds: { door: 'La puerta', window: 'La ventana' },
  issues: {
    floorWithoutAccess: {
      title: '{{floor}} sin acceso',
      detail: 'Añade una escalera, una rampa o un ascensor hasta esta planta',
    },
    roomWithoutAccess: {
      title: '{{element}} sin acceso',
      detail: 'Necesita una puerta desde un lugar al que se pueda llegar',
    },
    roomWithUnreachableDoor: {
      title: '{{element}} sin acceso',
      detail: 'Ningún recorrido desde el exterior lleva a su puerta',
    },
    roomWithDeadEndDoor: {
      title: '{{element}} sin acceso',
      detail: 'Su puerta exterior no está a nivel del terreno. Añade peldaños o una rampa',
    },
    roomOnUnreachableFloor: {
      title: '{{element}} sin acceso',
      detail: 'Primero da acceso a esta planta',
    },
    beyondSetback: {
      title: 'La edificación invade el retranqueo',
      detail: 'Debe alejarse {{length}} más del lindero',
    },
    beyondBoundary: {
      title: 'La edificación se sale de la parcela',
      detail: 'Quedan {{area}} fuera de los linderos',
    },
    overlappingWalls: {
      title: 'Dos muros se solapan',
      detail: 'Coinciden a lo largo de {{length}}',
    },
    openingExceedsWallLength: {
      title: '{{element}} no cabe en su muro',
      detail: 'Sobresale {{size}} por el extremo',
    },
    openingExceedsWallHeight: {
      title: '{{element}} no cabe en su muro',
      detail: 'Sobresale {{size}} por arriba',
    },
    overlappingOpenings: {
      title: '{{element}} se solapa con otro hueco',
      detail: 'Ocupan el mismo tramo de muro',
    },
    wallGap: { title: 'Un muro no llega a tocar otro', detail: 'Queda una holgura de {{size}}' },
    riserExceedsLimit: {
      title: 'Escalera demasiado empinada',
      detail: 'La tabica mide {{size}}. El máximo es {{maxRiser}}',
    },
    insufficientHeadroom: {
      title: 'Escalera con poca altura libre',
      detail: 'En el punto más bajo hay {{length}}. Necesita {{minHeadroom}}',
    },
    blockedStair: { title: 'Un muro corta la escalera', detail: 'Mueve la escalera o el muro' },
    blockedStairBottom: {
      title: 'La escalera arranca contra un muro',
      detail: 'Deja espacio antes del primer peldaño',
    },
    blockedStairTop: {
      title: 'La escalera acaba contra un muro',
      detail: 'Deja espacio tras el último peldaño',
    },
    stairWithoutLanding: {
      title: 'La escalera no lleva a ninguna parte',
      detail: 'En uno de sus extremos no hay suelo',
    },
    blockedRamp: { title: 'Un muro corta la rampa', detail: 'Mueve la rampa o añade una puerta' },
    insufficientRampHeadroom: {
      title: 'Rampa con poca altura libre',
      detail: 'En el punto más bajo hay {{length}}. Necesita {{minHeadroom}}',
    },
    rampWithoutLanding: {
      title: 'La rampa no lleva a ninguna parte',
      detail: 'En uno de sus extremos no hay suelo. Muévela o cambia su pendiente',
    },
    blockedElevator: {
      title: 'El hueco del ascensor no está libre',
      detail: 'Lo atraviesa un muro, una escalera o una rampa',
    },
    blockedElevatorDoor: {
      title: 'Un muro tapa la puerta del ascensor',
      detail: 'Gira el ascensor o muévelo',
    },
    elevatorWithoutLanding: {
      title: 'El ascensor para donde no hay suelo',
      detail: 'Muévelo o quita esta parada',
    },
    missingWindow: {
      title: '{{element}} sin ventana',
      detail: 'No tiene un muro exterior libre donde abrirla',
    },
    roomWithoutDaylight: {
      title: '{{element}} sin luz natural',
      detail: 'Ninguna de sus ventanas da al aire libre',
    },
    unbuiltRoofOpening: {
      title: 'Una ventana de tejado o buhardilla no cabe en su cubierta',
      detail: 'No se construye ni se presupuesta. Muévela, redúcela o aumenta la pendiente',
    },
    selfIntersectingRoof: {
      title: 'El contorno de una cubierta se cruza',
      detail:
        'Su forma y su superficie pueden ser erróneas. Mueve sus esquinas, o elimínala y dibújala de nuevo',
    },
    roomOpenToOutside: {
      title: '{{element}} sin cerrar al exterior',
      detail: 'Hay {{length}} sin muro. Dibuja uno o marca la estancia como exterior',
    },
    uncoveredRoom: {
      title: '{{element}} sin cubrir',
      detail: 'Hay {{area}} sin cubierta. Cúbrelos o marca la estancia como exterior',
    },
    uncoveredRooms: {
      title: 'Varias estancias sin cubrir',
      detail: 'Hay {{area}} sin cubierta. Cúbrelos o marca las estancias como exteriores',
    },
    blockedWindow: { title: 'Un muro corta una ventana', detail: 'Tapa parte del cristal' },
    buriedWindow: { title: 'Una ventana queda bajo tierra', detail: 'Súbela o añade una excavación delante' },
    roofAcrossWindow: {
      title: 'Una cubierta tapa una ventana',
      detail: 'Reduce la pendiente, cambia el tipo de cubierta o mueve la ventana',
    },
    doorBlockedByStair: {
      title: 'Una escalera bloquea una puerta',
      detail: 'Aparta la puerta de los peldaños',
    },
    doorAboveStairwell: {
      title: 'Una puerta da al hueco de la escalera',
      detail: 'Llévala adonde haya suelo a ambos lados',
    },
    objectThroughRoof: {
      title: '{{element}}: atraviesa la cubierta',
      detail: 'Aquí le sobran {{size}} de altura. Acerca el objeto a la cumbrera',
    },
    lowDoor: {
      title: 'Puerta con poca altura libre',
      detail: 'Delante de ella, la cubierta está a {{length}}',
    },
    lowRoom: {
      title: '{{element}}: no se cabe de pie',
      detail: 'En ningún punto llega a {{minHeadroom}} de altura',
    },
    stairEndsInVoid: {
      title: 'La escalera acaba en el vacío',
      detail: 'Lleva el último peldaño al borde del altillo',
    },
    objectAboveVoid: {
      title: '{{element}}: sin suelo debajo',
      detail: 'Lleva el objeto a otra estancia o a la planta de abajo',
    },
    doorAboveVoid: {
      title: 'Una puerta da a la doble altura',
      detail: 'Al otro lado no hay suelo. Muévela o pon una ventana',
    },
    doorAboveDrop: {
      title: 'Una puerta da al vacío',
      detail: 'Está a {{length}} del terreno. Añade un balcón o peldaños, o pon una ventana',
    },
    blockedDoor: {
      title: 'Un muro bloquea una puerta',
      detail: 'Mueve la puerta o cambia su sentido de apertura',
    },
    doorBlockedByObject: {
      title: '{{element}}: bloquea una puerta',
      detail: 'Deja libres el paso y el giro de la hoja',
    },
    doorBlockedByGround: { title: 'Puerta enterrada', detail: 'Necesita una rampa o un vaciado' },
    objectThroughWall: { title: '{{element}}: atraviesa un muro', detail: 'Mueve, gira o reduce el objeto' },
    objectOnStair: {
      title: '{{element}}: bloquea una escalera',
      detail: 'Deja libres los peldaños, el arranque y la llegada',
    },
    floatingObject: { title: '{{element}}: en el aire', detail: 'Arrima el objeto a un muro' },
    objectOnRamp: {
      title: '{{element}}: bloquea una rampa',
      detail: 'Aparta el objeto de la rampa y de sus extremos',
    },
    objectInElevator: {
      title: '{{element}}: bloquea un ascensor',
      detail: 'Aparta el objeto del hueco y de la puerta',
    },
    objectWithoutFloor: {
      title: '{{element}}: sin suelo debajo',
      detail: 'Lleva el objeto a una estancia o cierra los muros que lo rodean',
    },
    objectWithoutCeiling: {
      title: '{{element}}: sin techo del que colgar',
      detail: 'Lleva el objeto al interior o bajo una cubierta',
    },
    buriedObject: { title: '{{element}}: bajo tierra', detail: 'Lleva el objeto a una estancia o súbelo' },
    overlappingObjects: {
      title: '{{element}}: dentro de otro objeto',
      detail: 'Ocupa el mismo sitio que {{relatedElement}}',
    },
  },
  fix: {
    action: 'Corregir',
    actionLabel: 'Corregir: {{issue}}',
  },
  fixAll: {
    action: 'Corregir todo',
    result: 'Todo corregido',
    partialResult_one: 'Corregido todo salvo {{count}} punto',
    partialResult_other: 'Corregido todo salvo {{count}} puntos',
  },
  fixes: {
    addDoor: { preview: 'Se añadirá una puerta desde {{fromRoom}}', result: 'Puerta añadida en {{room}}' },
    addConnectingDoor: {
      preview: 'Se añadirá una puerta entre {{fromRoom}} y {{room}}',
      result: 'Puerta añadida en {{room}}',
    },
    addOutsideDoor: { preview: 'Se añadirá una puerta al exterior', result: 'Puerta añadida en {{room}}' },
    addEntranceDoor: {
      preview: 'Se añadirá una puerta exterior en {{room}}',
      result: 'Puerta añadida en {{room}}',
    },
    addWindow: {
      preview: 'Se abrirá una ventana en el muro {{direction}}',
      result: 'Ventana añadida en {{room}}',
    },
    addAccessRamp: { preview: 'Se excavará la rampa', result: 'Rampa de acceso añadida' },
    addStair: {
      preview: 'Se añadirá una escalera desde {{fromRoom}}',
      result: 'Escalera añadida hasta {{room}}',
    },
    addRoof: { preview: 'Se añadirá una cubierta', result: 'Cubierta añadida' },
    mergeWalls: { preview: 'Se unirán y conservarán sus puertas y ventanas', result: 'Muros unidos' },
    fitOpening: { preview: 'Se moverá o reducirá para que quepa', result: 'Hueco ajustado a su muro' },
    lowerRiser: { preview: 'Se añadirán peldaños', result: 'Tabica reducida' },
    closeGap: { preview: 'Se unirán los dos muros', result: 'Holgura cerrada' },
    closeGapWithDoor: {
      preview: 'Se unirán y se añadirá una puerta a la nueva estancia',
      result: 'Holgura cerrada y puerta añadida',
    },
  },
} satisfies typeof english;
