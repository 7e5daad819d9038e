import type english from '../en/walls';

export default {
  divider: {
    title: 'Separador',
    description: 'Delimita estancias sin levantar un muro. Deja pasar a las personas y la luz.',
  },
} satisfies typeof english;
