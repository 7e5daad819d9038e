import type english from '../en/templates';

export default {
  readOnlyNotice: 'Explora a tu aire. Al primer cambio se guarda una copia en tus proyectos.',
  copyCreated: 'Ahora editas tu propia copia',
  gardenHouse: { name: 'Casa con jardín', description: '1 planta · 2 dormitorios' },
} satisfies typeof english;
