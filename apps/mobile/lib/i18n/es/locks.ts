import type english from '../en/locks';

export default {
  release: 'Desbloquear {{field}}',
  lengths: 'Medidas interiores',
  lengthsHint: 'Escríbelas una a una o toca una en el plano',
  lockedCount: 'Bloqueadas: {{lockedCount}} de {{totalCount}}',
  position: '{{position}} de {{totalCount}}',
  conflict_one: 'No cuadra por {{disagreement}} con una medida bloqueada: {{locks}}.',
  conflict_other: 'No cuadra por {{disagreement}} con {{count}} medidas bloqueadas: {{locks}}.',
  conflictingLock: '{{length}} en {{room}}',
  releaseAndApply_one: 'Desbloquearla y aplicar',
  releaseAndApply_other: 'Desbloquearlas y aplicar',
} satisfies typeof english;
